import type { DeletionRequest, Page, QueryOf } from '@/types/api';

import { sendRequest } from './client';

export function getOwnDeletionRequest(): Promise<{ request: DeletionRequest | null }> {
  return sendRequest({ url: '/deletion-requests/me' });
}

export function listDeletionRequests(params: QueryOf<'listDeletionRequests'>): Promise<Page<DeletionRequest>> {
  return sendRequest({ url: '/deletion-requests', params });
}

export function createDeletionRequest(id: string): Promise<DeletionRequest> {
  return sendRequest({ method: 'post', url: '/deletion-requests', data: { id } });
}

export function cancelDeletionRequest(id: string): Promise<void> {
  return sendRequest({ method: 'delete', url: `/deletion-requests/${id}` });
}

export function completeDeletionRequest(id: string): Promise<DeletionRequest> {
  return sendRequest({ method: 'post', url: `/deletion-requests/${id}/complete` });
}
