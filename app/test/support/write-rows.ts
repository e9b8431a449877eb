import type { RouteName } from '@live-topic-voting/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { press, session } from './app';

type Tap = () => void;

export interface WriteRow {
  route: RouteName;
  /** Tells apart two rows of one route. */
  from?: string;
  /** A handle, or `guest`. Left out, an ordinary member. */
  as?: string;
  /** It is sent by itself after Sign-in. */
  resumes?: boolean;
  /** A second try does not send the very same request. */
  differs?: boolean;
  /**
   * Sets the stage, launches the app and fills in the form, once. Resolves to `reach`, which takes
   * the steps that every try needs, and resolves to the last tap.
   */
  open: (stage: { me; server }) => Promise<() => Promise<Tap>>;
}

/** Resolves once the app has no write on its way. */
export const settled = () => waitFor(() => expect(session().queryClient.isMutating()).toBe(0));

/** The `reach` of a write that one control sends. Its tap keeps working if the control goes. */
export const control = (role: string, name: string | RegExp) => async (): Promise<Tap> => {
  const [element] = await screen.findAllByRole(role, { name, disabled: false });
  return () => fireEvent.press(element);
};

/** The `reach` of a write that asks first. `open` is the name of its button, or the steps to it. */
export const confirmed =
  (open: string | RegExp | (() => Promise<unknown>), action: string) => async (): Promise<Tap> => {
    const alert = jest.spyOn(Alert, 'alert').mockClear();
    await (typeof open === 'function' ? open() : press('button', open));
    await waitFor(() => expect(alert).toHaveBeenCalled());
    return alert.mock.lastCall[2].find(({ text }) => text === action).onPress;
  };
