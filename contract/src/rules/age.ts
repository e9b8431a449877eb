import { limits } from '../limits';

/** Whether someone may join. In the year they turn 13, it depends on their birthday. */
export function ageVerdict(
  { birthYear, hadBirthday }: { birthYear: number; hadBirthday?: boolean | undefined },
  thisYear: number,
): 'old-enough' | 'too-young' | 'ask-birthday' | 'not-born' {
  const turns = thisYear - birthYear;
  if (turns < 0) return 'not-born';
  if (turns !== limits.minimumAge) return turns > limits.minimumAge ? 'old-enough' : 'too-young';
  if (hadBirthday === undefined) return 'ask-birthday';
  return hadBirthday ? 'old-enough' : 'too-young';
}
