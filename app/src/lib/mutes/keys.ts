export const muteKeys = {
  mine: ['mutes'] as const,
};
