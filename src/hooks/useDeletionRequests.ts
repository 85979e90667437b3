import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  cancelDeletionRequest,
  completeDeletionRequest,
  createDeletionRequest,
  getOwnDeletionRequest,
  listDeletionRequests,
} from '@/services/api/deletionRequests';
import type { DeletionRequest } from '@/types/api';
import type { ListQuery } from '@/types/query';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const deletionKeys = {
  own: ['deletionRequests', 'own'] as const,
  queue: (chapterId: string) => ['deletionRequests', 'queue', chapterId] as const,
};

export function useOwnDeletionRequest(): UseQueryResult<{ request: DeletionRequest | null }> {
  return useQuery({ queryKey: deletionKeys.own, queryFn: getOwnDeletionRequest });
}

export function useDeletionQueue(chapterId: string): ListQuery<DeletionRequest> {
  return usePagedQuery({
    queryKey: deletionKeys.queue(chapterId),
    fetchPage: (cursor) => listDeletionRequests({ chapterId, cursor }),
  });
}

export function useRequestDeletion(): ApiMutation<DeletionRequest> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => createDeletionRequest(randomUUID()),
    updateCache: (request) => queryClient.setQueryData(deletionKeys.own, { request }),
    successMessage: 'Deletion requested',
  });
}

export function useCancelDeletion(): ApiMutation<void, string> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: cancelDeletionRequest,
    updateCache: () => queryClient.setQueryData(deletionKeys.own, { request: null }),
    successMessage: 'Request cancelled · your data stays',
  });
}

export function useCompleteDeletion(): ApiMutation<DeletionRequest, string> {
  return useApiMutation({ mutationFn: completeDeletionRequest, successMessage: 'Their data has been deleted' });
}
