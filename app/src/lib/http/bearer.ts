import type { Stop } from '~/lib/listeners';

/** The token that calls and the socket are sent with. */
export interface Bearer {
  token: string;
  /** The server no longer accepts it. */
  onRefused: () => void;
}

let current: Bearer | undefined;

/** Undefined for a guest. */
export function currentBearer(): Bearer | undefined {
  return current;
}

export function authorize(token: string, onRefused: () => void): Stop {
  const bearer: Bearer = {
    token,
    // A refusal can arrive after the member has signed in again.
    onRefused: () => current === bearer && onRefused(),
  };
  current = bearer;
  return () => {
    if (current === bearer) current = undefined;
  };
}
