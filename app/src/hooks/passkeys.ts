import type { Page, Passkey } from '@live-topic-voting/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { addPasskey } from '~/lib/account/passkeys';
import { api } from '~/lib/http/api';
import { queryClient } from '~/lib/query-client';

const queryKey = ['passkeys'];

const reload = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

export function usePasskeys(): UseQueryResult<Page<Passkey>> {
  return useQuery({ queryKey, queryFn: ({ signal }) => api('GET /me/passkeys', {}, { signal }) });
}

export function useAddPasskey(): UseMutationResult<Passkey | null, Error, void> {
  return useMutation({ mutationFn: addPasskey, onSuccess: reload });
}

export function useRemovePasskey(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api('DELETE /me/passkeys/:id', { id }),
    onSettled: reload,
  });
}
