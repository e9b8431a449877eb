import { createAuthenticator } from '../../../server/test/support/authenticator';
import { launch, press, type } from '../support/app';
import { confirmed, control, type WriteRow } from '../support/write-rows';

let authenticator: ReturnType<typeof createAuthenticator>;

jest.doMock('react-native-passkeys', () => ({
  isSupported: () => true,
  create: async (options) => authenticator.register(options).credential,
  get: async (options) => authenticator.assert(options).credential,
}));

/** Gives the phone a passkey module, which answers for the server's own address. */
function fitAuthenticator(server) {
  globalThis.expo.modules.ReactNativePasskeys = {};
  authenticator = createAuthenticator(server.url().replace('127.0.0.1', 'localhost'));
}

async function givePasskey(member, server) {
  fitAuthenticator(server);
  const options = await member.ok('POST /auth/passkeys/register/options');
  await member.ok('POST /auth/passkeys/register', authenticator.register(options));
}

async function typeEmail() {
  await launch({ path: 'sign-in' });
  await type('Email', 'new@example.com');
  return control('button', 'Send code');
}

async function typeCode() {
  await typeEmail();
  await press('button', 'Send code');
  await type('Code', '000000');
  return control('button', 'Continue');
}

async function typeAccount() {
  await typeCode();
  await press('button', 'Continue');
  await type('Handle', 'newcomer');
  await type('Birth year', '2000');
  return control('button', 'Create account');
}

async function offerPasskey({ server }) {
  await givePasskey(await server.member(), server);
  await launch({ path: 'sign-in' });
  return control('button', 'Sign in with a passkey');
}

async function openPasskeys({ me, server }) {
  fitAuthenticator(server);
  await launch({ as: me, path: 'passkeys' });
  return control('button', 'Add a passkey');
}

export const rows: WriteRow[] = [
  { route: 'POST /auth/code', as: 'guest', open: typeEmail },
  { route: 'POST /auth/verify', as: 'guest', open: typeCode },
  { route: 'POST /auth/signup', as: 'guest', open: typeAccount },
  { route: 'POST /auth/passkeys/assert/options', as: 'guest', open: offerPasskey },
  { route: 'POST /auth/passkeys/assert', as: 'guest', open: offerPasskey },
  { route: 'POST /auth/passkeys/register/options', open: openPasskeys },
  { route: 'POST /auth/passkeys/register', differs: true, open: openPasskeys },
  {
    route: 'DELETE /me/passkeys/:id',
    async open({ me, server }) {
      await givePasskey(me, server);
      await launch({ as: me, path: 'passkeys' });
      return confirmed(/^Remove the passkey/, 'Remove passkey');
    },
  },
];
