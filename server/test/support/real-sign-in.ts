import { realSignInPolicy } from '~/services/accounts/sessions';
import { startTestServer } from './test-server';

/** A server with real codes and allowances, whose mail is kept in memory. */
export async function startRealSignIn(env = {}) {
  const inbox = new Map<string, string>();
  const post = { refusing: false };
  const sendCode = async (email, code) => {
    if (post.refusing) return 'refused';
    inbox.set(email, code);
    return 'accepted';
  };
  const server = await startTestServer({
    env,
    parts: { signInPolicy: realSignInPolicy, mailer: { sendCode } },
  });

  /** A visitor on one network, as a proxy on loopback would report it. */
  function from(address: string) {
    const call = (name, input = {}) =>
      server.guest.call(name, input, { 'x-forwarded-for': address });
    const ask = (email) => call('POST /auth/code', { email });
    const verify = (email, code) => call('POST /auth/verify', { email, code });
    const codeSentTo = async (email) => {
      const { status, text } = await ask(email);
      if (status !== 204) throw new Error(`No code was sent: ${text}`);
      return inbox.get(email);
    };
    const enter = async (email) => verify(email, await codeSentTo(email));
    const signUp = async (email, handle) =>
      call('POST /auth/signup', { ...(await enter(email)).body, handle, birthYear: 2000 });
    return { call, ask, verify, codeSentTo, enter, signUp };
  }
  return { ...server, post, from };
}
