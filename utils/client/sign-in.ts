import { ApiClient } from './api-client';

/** Signs in as `handle@example.com`, and up if need be. `readCode` gives the code that was sent. */
export async function signIn(
  url: string,
  handle: string,
  readCode: (email: string) => string | Promise<string>,
): Promise<ApiClient> {
  const guest = new ApiClient(url);
  const email = `${handle}@example.com`;
  await guest.call('POST /auth/code', { email });
  const verified = await guest.call('POST /auth/verify', { email, code: await readCode(email) });
  const { token } =
    'token' in verified
      ? verified
      : await guest.call('POST /auth/signup', { ...verified, handle, birthYear: 2000 });
  return new ApiClient(url, token);
}
