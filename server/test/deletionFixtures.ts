import { randomUUID } from 'node:crypto';

export function postDeletionRequest(member) {
  return member.api.post('/deletion-requests').send({ id: randomUUID() });
}

export function postCompletion(leader, request) {
  return leader.api.post(`/deletion-requests/${request.id}/complete`);
}
