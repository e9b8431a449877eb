import { randomToken } from '~/lib/secrets';
import { ticketOf } from './tickets';

/** The token carries the address and only its digest is stored, so a refused child leaves no trace. */
export const newSignupToken = (email: string): string =>
  `${randomToken()}.${Buffer.from(email).toString('base64url')}`;

export const signupTicket = (token: string): string => ticketOf('sign-up', token);

/** To be believed only once the token's ticket has been found. */
export const emailInSignupToken = (token: string): string =>
  Buffer.from(token.split('.')[1] ?? '', 'base64url').toString();
