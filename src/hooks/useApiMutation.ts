import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { refetchAllQueries } from '@/config/queryClient';
import { hasStatus, isTransientError } from '@/services/api/errors';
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
 * A write that needs a connection. Afterwards it refetches the queries on screen.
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
    onError: (error) => {
      // Invalid input aside, a refusal means that the screen is out of date, and an unanswered write may have been saved.
      if (!hasStatus(error, 400)) void refetchAllQueries(queryClient);
    },
  });
}

interface CreateMutationOptions<Result, Input> extends Omit<ApiMutationOptions<Result, Input>, 'mutationFn'> {
  create(input: Input): Promise<Result>;
  /** Changes the `created` record to match `input`. */
  update(input: Input, created: Result): Promise<Result>;
}

/**
 * A form's create that needs a connection. The server answers a repeated id with the record that it saved first,
 * so after an unanswered attempt the input, which may have been edited since, is also sent as an update.
 */
export function useCreateMutation<Result, Input>({
  create,
  update,
  ...options
}: CreateMutationOptions<Result, Input>): ApiMutation<Result, Input> {
  const hasUnansweredAttemptRef = useRef(false);
  return useApiMutation({
    ...options,
    mutationFn: async (input: Input) => {
      const created = await create(input).catch((error: unknown) => {
        if (isTransientError(error)) hasUnansweredAttemptRef.current = true;
        throw error;
      });
      return hasUnansweredAttemptRef.current ? update(input, created) : created;
    },
  });
}
