import { onlineManager } from '@tanstack/react-query';
import { onForeground } from '~/lib/app-state';
import { onReconnect } from '~/lib/connectivity';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { stopAll, type Stop } from '~/lib/listeners';
import { useAbandonedTokens } from '~/store/credentials';

async function endOnServer(token: string): Promise<void> {
  try {
    await api('POST /auth/signout', {}, { token });
  } catch (error) {
    // Any other failure leaves the token for the next try.
    if (!hasCode(error, 'sign_in_required')) return;
  }
  useAbandonedTokens.setState(({ tokens }) => ({ tokens: tokens.filter((one) => one !== token) }));
}

function sendSignOuts(): void {
  if (onlineManager.isOnline())
    for (const token of useAbandonedTokens.getState().tokens) void endOnServer(token);
}

/** Tells the server of each sign-out, now or as soon as it answers again. */
export function sendAbandonedSignOuts(): Stop {
  sendSignOuts();
  return stopAll([
    useAbandonedTokens.subscribe(
      ({ tokens }, before) => tokens.some((one) => !before.tokens.includes(one)) && sendSignOuts(),
    ),
    onReconnect(sendSignOuts),
    onForeground(sendSignOuts),
  ]);
}
