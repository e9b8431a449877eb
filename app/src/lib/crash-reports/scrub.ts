import type { ErrorEvent } from '@sentry/react-native';

const personal = [
  // An email address.
  /[^\s@]+@[^\s@]+/g,
  // An id, such as an option's, or a token.
  /[\w-]{32,}/g,
  // Data that an engine or a library quotes in its message, such as an option's label.
  /"[^"]*"/g,
];

const removed = '[removed]';

function scrubText(text: string, token: string | null): string {
  const withoutToken = token ? text.split(token).join(removed) : text;
  return personal.reduce((rest, pattern) => rest.replace(pattern, removed), withoutToken);
}

/** Leaves what went wrong and where in the code, and nothing of who it was or what they chose. */
export function scrubEvent(event: ErrorEvent, token: string | null): ErrorEvent {
  const { user, request, breadcrumbs, extra, ...kept } = event;
  const scrub = (text: string | undefined): string | undefined => text && scrubText(text, token);
  return {
    ...kept,
    message: scrub(kept.message),
    exception: kept.exception && {
      values: kept.exception.values?.map((thrown) => ({ ...thrown, value: scrub(thrown.value) })),
    },
  };
}
