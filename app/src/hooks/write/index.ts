import { hashKey, useMutationState, type QueryKey } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useSession, type Session } from '~/hooks/session';
import { openSignIn, requireConnection } from '~/hooks/session/sign-in-gate';
import { errorMessage, hasCode } from '~/lib/http/api-error';
import { isOnScreen } from '~/lib/messages-on-screen';
import { showToast } from '~/lib/toast';
import { isSignedIn } from '~/store/credentials';
import { fieldMessagesOf, whenCauseEnds } from './failure';

/** What a screen adds to a subject's write. */
export interface FormOptions<Input, Reply> {
  /** Follows a success, if the screen is still there. What must happen regardless goes in `send`. */
  onDone?: (reply: Reply, input: Input) => void;
  /** What the member has entered. An error goes as soon as one of these changes. */
  entered?: unknown[];
}

interface WriteOptions<Input, Reply> extends FormOptions<Input, Reply> {
  /** Calls the API, and then updates the subject's queries or emits an event. */
  send: (input: Input, session: Session) => Promise<Reply>;
  /** Names what is written. Hooks with one key share one run at a time. A recycled row needs one. */
  key?: QueryKey;
  /** For the calls of Sign-in itself, which need no member. */
  forGuests?: boolean;
  /** After Sign-in it is sent without another tap. Otherwise the member comes back to it unsent. */
  resumes?: boolean;
  /** It sets a state, as a like does, so a run with another input is sent too: with a `key`, in order. */
  overlaps?: boolean;
  /** Its screen closes after a success, and must not send again while it does. */
  once?: boolean;
  /** In place of the usual words for an error. */
  describe?: (error: unknown) => string;
}

export interface Write<Input = void, Reply = unknown> {
  run: (input: Input) => void;
  busy: boolean;
  /** The input of the latest run that is on its way. */
  sending: Input | undefined;
  /** From the last run, if it succeeded. */
  reply: Reply | undefined;
  error: unknown;
  /** Translated. An error that belongs to no field. */
  problem: string | undefined;
  /** Translated. */
  errorOf: (field: string) => string | undefined;
  clear: () => void;
}

type Outcome<Reply> = { hash: string } & (
  | { reply: Reply; error?: undefined }
  | { reply?: undefined; error: unknown; entered: unknown[] | undefined }
);

interface Life<Reply> {
  mounted: boolean;
  finished?: boolean;
  /** A failure that the member may not have been shown yet. */
  untold?: { outcome: Outcome<Reply>; messages: string[] };
}

function tellIfUnseen(life: Life<unknown>): void {
  const messages = life.untold?.messages ?? [];
  life.untold = undefined;
  if (messages[0] && !messages.some(isOnScreen)) showToast(messages[0]);
}

/**
 * Runs a write that a member asks for. Offline it sends nothing, a guest or an ended sign-in goes
 * through Sign-in, and a second tap is ignored. A failure that no `InlineMessage` on the screen in
 * front shows is told in a toast.
 */
export function useWrite<Input = void, Reply = unknown>(
  options: WriteOptions<Input, Reply>,
): Write<Input, Reply> {
  const { send, onDone, entered, forGuests, resumes, overlaps, once } = options;
  const describe = options.describe ?? errorMessage;
  const session = useSession();
  const ownKey = useId();
  const mutationKey = options.key ?? [ownKey];
  const hash = hashKey(mutationKey);
  const filters = { mutationKey, exact: true, status: 'pending' } as const;
  const inputs = useMutationState({ filters, select: ({ state }) => state.variables as Input });
  const [outcome, setOutcome] = useState<Outcome<Reply>>();
  const life = useRef<Life<Reply>>({ mounted: true });

  // In an effect, by when the screen's own messages have been drawn.
  useEffect(() => {
    if (life.current.untold?.outcome === outcome) tellIfUnseen(life.current);
  }, [outcome]);
  useEffect(() => {
    const now = life.current;
    now.mounted = true;
    return () => {
      now.mounted = false;
      if (!session.ended) tellIfUnseen(now);
    };
  }, [session]);
  useEffect(() => whenCauseEnds(outcome?.error, () => setOutcome(undefined)), [outcome]);

  const succeed = (reply: Reply, input: Input): void => {
    life.current.finished = once;
    setOutcome({ hash, reply });
    if (life.current.mounted && !session.ended) onDone?.(reply, input);
  };

  const fail = (error: unknown, input: Input): void => {
    if (session.ended) return;
    if (hasCode(error, 'sign_in_required')) return signInFirst(input);
    const fields = Object.values(fieldMessagesOf(error));
    if (!life.current.mounted) return showToast(fields[0] ?? describe(error));
    const failed = { hash, error, entered };
    life.current.untold = { outcome: failed, messages: [...fields, describe(error)] };
    setOutcome(failed);
  };

  const start = (input: Input): void => {
    const { queryClient } = session;
    if (session.ended || life.current.finished) return;
    const last = queryClient.getMutationCache().findAll(filters).at(-1);
    if (last && (!overlaps || shallow(last.state.variables, input))) return;
    if (!forGuests && !isSignedIn()) return signInFirst(input);
    setOutcome(undefined);
    queryClient
      .getMutationCache()
      .build<Reply, unknown, Input, unknown>(queryClient, {
        mutationKey,
        mutationFn: () => send(input, session),
        scope: overlaps && options.key ? { id: hash } : undefined,
      })
      .execute(input)
      .then(
        (reply) => succeed(reply, input),
        (error: unknown) => fail(error, input),
      );
  };

  const signInFirst = (input: Input): void => openSignIn(resumes ? () => start(input) : undefined);

  const mine = outcome?.hash === hash ? outcome : undefined;
  const error =
    mine && 'entered' in mine && shallow(mine.entered, entered) ? mine.error : undefined;
  const fields = fieldMessagesOf(error);
  return {
    run: (input) => (forGuests ? start(input) : requireConnection(() => start(input))),
    busy: inputs.length > 0 || (!!once && !!mine && !('entered' in mine)),
    sending: inputs.at(-1),
    reply: mine?.reply,
    error,
    problem: error && Object.keys(fields).length === 0 ? describe(error) : undefined,
    errorOf: (field) => fields[field],
    clear: () => setOutcome(undefined),
  };
}
