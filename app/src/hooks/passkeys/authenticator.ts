import type { Passkey, SignedIn } from '@live-topic-voting/contract';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type * as Passkeys from 'react-native-passkeys';
import { api } from '~/lib/http/api';
import { ApiError, errorMessage } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';

type CreationOptions = Parameters<typeof Passkeys.create>[0];

function authenticator(): typeof Passkeys {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws in Expo Go.
  return require('react-native-passkeys') as typeof Passkeys;
}

export function passkeysSupported(): boolean {
  const linked = Platform.OS === 'web' || !!requireOptionalNativeModule('ReactNativePasskeys');
  return linked && authenticator().isSupported();
}

/** Closing the system's prompt is an error by each platform's account, and none by ours. */
function unlessDismissed(error: unknown): null {
  if (/NotAllowedError|User ?Cancelled/i.test(String(error))) return null;
  throw error;
}

/** Resolves to null if the member closes the prompt. */
export async function addPasskey(): Promise<Passkey | null> {
  const options = await api('POST /auth/passkeys/register/options', {});
  const credential = await authenticator()
    .create(options as unknown as CreationOptions)
    .catch(unlessDismissed);
  return credential && api('POST /auth/passkeys/register', { credential: { ...credential } });
}

/** Resolves to null if the member closes the prompt. */
export async function signInWithPasskey(): Promise<SignedIn | null> {
  const options = await api('POST /auth/passkeys/assert/options', {});
  const credential = await authenticator().get(options).catch(unlessDismissed);
  return credential && api('POST /auth/passkeys/assert', { credential: { ...credential } });
}

export function passkeyErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return errorMessage(error);
  return /InvalidState/.test(String(error))
    ? i18n.t('This device already has a passkey for your account')
    : i18n.t('A passkey could not be used here. A code by email still works');
}
