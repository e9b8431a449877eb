export const pulseKeys = {
  line: ['pulse', 'line'] as const,
  answered: ['pulse', 'answered'] as const,
  schedule: ['pulse', 'schedule'] as const,
};
