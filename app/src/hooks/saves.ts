import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '~/lib/http/api';
import { errorMessage } from '~/lib/http/api-error';
import { showToast } from '~/lib/toast';
import { updateTopic } from '~/lib/topics/cache';

export function useSetSaved(topicId: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (saved) => api(saved ? 'POST /saves' : 'DELETE /saves/:topicId', { topicId }),
    onSuccess: (_, saved) => updateTopic(topicId, (topic) => ({ ...topic, saved })),
    onError: (error) => showToast(errorMessage(error)),
  });
}
