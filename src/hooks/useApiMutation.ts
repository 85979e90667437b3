import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { refetchAllQueries } from '@/config/queryClient';
import { showSuccess } from '@/services/feedback';

interface ApiMutationOptions<Result, Input> {
  mutationFn(input: Input): Promise<Result>;
  /** The toast that says what happened. */
  successMessage?: string | ((result: Result, input: Input) => string);
  /** Puts the result in the cache, so that it shows before the refetch returns. */
  updateCache?(result: Result, input: Input): void;
}

export type ApiMutation<Result = void, Input = void> = UseMutationResult<Result, Error, Input>;

/**
 * A write that needs a connection. On success it refetches the queries on screen.
 * The caller shows a failure: `useFormSubmit` for a form, `useAsyncAction` for a button.
 */
export function useApiMutation<Result = void, Input = void>({
  mutationFn,
  successMessage,
  updateCache,
}: ApiMutationOptions<Result, Input>): ApiMutation<Result, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(input),
    onSuccess: (result, input) => {
      updateCache?.(result, input);
      void refetchAllQueries(queryClient);
      if (successMessage)
        showSuccess(typeof successMessage === 'string' ? successMessage : successMessage(result, input));
    },
  });
}
