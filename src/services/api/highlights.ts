import type { CreateHighlight, Highlight, Page, QueryOf, UpdateHighlight } from '@/types/api';

import { sendRequest } from './client';

export function listHighlights(params: QueryOf<'listHighlights'>): Promise<Page<Highlight>> {
  return sendRequest({ url: '/highlights', params });
}

export function createHighlight(highlight: CreateHighlight): Promise<Highlight> {
  return sendRequest({ method: 'post', url: '/highlights', data: highlight });
}

export function updateHighlight(id: string, changes: UpdateHighlight): Promise<Highlight> {
  return sendRequest({ method: 'patch', url: `/highlights/${id}`, data: changes });
}

export function deleteHighlight(id: string): Promise<void> {
  return sendRequest({ method: 'delete', url: `/highlights/${id}` });
}
