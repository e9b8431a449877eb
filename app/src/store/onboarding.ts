import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

export const useOnboarding = persistedStore('onboarding', z.object({ done: z.boolean() }), {
  done: false,
});

export function finishOnboarding(): void {
  useOnboarding.setState({ done: true });
}
