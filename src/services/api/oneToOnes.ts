import type { CreateOneToOne, MemberSummary, OneToOne, Page, QueryOf, UpdateOneToOne } from '@/types/api';
import type { OutboxWrite } from '@/types/outbox';

import { sendRequest } from './client';

export type OneToOneWrite = OutboxWrite<'createOneToOne', CreateOneToOne, { withMember: MemberSummary }>;

export function listOneToOnes(params: QueryOf<'listOneToOnes'>): Promise<Page<OneToOne>> {
  return sendRequest({ url: '/one-to-ones', params });
}

export function getOneToOne(id: string): Promise<OneToOne> {
  return sendRequest({ url: `/one-to-ones/${id}` });
}

export function updateOneToOne(id: string, changes: UpdateOneToOne): Promise<OneToOne> {
  return sendRequest({ method: 'patch', url: `/one-to-ones/${id}`, data: changes });
}

export function deleteOneToOne(id: string): Promise<void> {
  return sendRequest({ method: 'delete', url: `/one-to-ones/${id}` });
}

export function buildOneToOneWrite(body: CreateOneToOne, withMember: MemberSummary): OneToOneWrite {
  return {
    id: body.id,
    kind: 'createOneToOne',
    method: 'post',
    path: '/one-to-ones',
    body,
    preview: { withMember },
    title: `1-to-1 with ${withMember.fullName}`,
  };
}
