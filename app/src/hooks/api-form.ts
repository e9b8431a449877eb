import {
  fieldErrors,
  routes,
  type ReplyOf,
  type RequestOf,
  type RouteName,
} from '@live-topic-voting/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '~/lib/http/api';
import { ApiError, errorMessage } from '~/lib/http/api-error';

interface ApiForm<Name extends RouteName> {
  submit: (input: RequestOf<Name>) => void;
  busy: boolean;
  /** Translated, from the contract's schema or the server's 422. */
  errorOf: (field: string) => string | undefined;
  /** Translated. A failure that belongs to no field. */
  problem: string | undefined;
  error: Error | null;
}

/** Checks a small form by its route's own schema, and sends it if it passes. */
export function useApiForm<Name extends RouteName>(
  name: Name,
  onSuccess: (reply: ReplyOf<Name>) => void,
): ApiForm<Name> {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (input: RequestOf<Name>) => {
      const invalid = routes[name].input.safeParse(input).error;
      if (invalid) throw new ApiError('invalid', invalid.message, { fields: fieldErrors(invalid) });
      return api(name, input);
    },
  });
  const fields = error instanceof ApiError ? error.fields : {};
  return {
    submit: (input) => {
      if (!isPending) mutate(input, { onSuccess: (reply) => onSuccess(reply) });
    },
    busy: isPending,
    errorOf: (field) => fields[field] && t(fields[field]),
    problem: error && Object.keys(fields).length === 0 ? errorMessage(error) : undefined,
    error,
  };
}
