import type { CreateInduction, Induction, MemberSummary, Page, QueryOf, UpdateInduction } from '@/types/api';
import type { OutboxWrite } from '@/types/outbox';
import { toMemberSummary } from '@/utils/memberSummary';

import { sendRequest } from './client';

export type InductionWrite = OutboxWrite<'createInduction', CreateInduction, { inductedBy: MemberSummary }>;

export function listInductions(params: QueryOf<'listInductions'>): Promise<Page<Induction>> {
  return sendRequest({ url: '/inductions', params });
}

export function getInduction(id: string): Promise<Induction> {
  return sendRequest({ url: `/inductions/${id}` });
}

export function listPendingInductions(chapterId: string): Promise<{ inductions: Induction[] }> {
  return sendRequest({ url: '/inductions/pending', params: { chapterId } });
}

export function updateInduction(id: string, changes: UpdateInduction): Promise<Induction> {
  return sendRequest({ method: 'patch', url: `/inductions/${id}`, data: changes });
}

export function deleteInduction(id: string): Promise<void> {
  return sendRequest({ method: 'delete', url: `/inductions/${id}` });
}

export function approveInduction(id: string): Promise<Induction> {
  return sendRequest({ method: 'post', url: `/inductions/${id}/approve` });
}

export function rejectInduction(id: string): Promise<Induction> {
  return sendRequest({ method: 'post', url: `/inductions/${id}/reject` });
}

export function buildInductionWrite(body: CreateInduction, inductedBy: MemberSummary): InductionWrite {
  return {
    id: body.id,
    kind: 'createInduction',
    method: 'post',
    path: '/inductions',
    body,
    preview: { inductedBy: toMemberSummary(inductedBy) },
    title: `Induction of ${body.fullName}`,
  };
}
