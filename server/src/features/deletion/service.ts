import { mapConstraintViolation } from '../../database/constraints.js';
import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import {
  getSystemTransaction,
  type Caller,
  type RequestContext,
  type SystemTransaction,
} from '../../database/transactions.js';
import { assertChapterAccess, isSuperAdmin } from '../../http/access.js';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { erasePersonalAuditValues } from '../audit/service.js';
import { revokeCredentials } from '../auth/sessionService.js';
import { deleteUnusedUploads } from '../images/service.js';
import { guardLastSuperAdmin } from '../memberAdmin/changeService.js';
import { listLeaderIds } from '../members/service.js';
import { markAsRead, notifyMembers } from '../notifications/service.js';
import * as erasure from './erasureRepository.js';
import { eraseMentions } from './mentionRepository.js';
import * as repository from './repository.js';
import type { DeletionQueueQuery, DeletionRequest } from './schemas.js';

export { getQueueSummary } from './repository.js';

export async function findOwnDeletionRequest({ transaction, caller }: RequestContext): Promise<DeletionRequest | null> {
  const row = await repository.findOpenRequest(transaction, caller.id);
  return row ? toDeletionRequest(caller, row) : null;
}

export async function listDeletionRequests(
  { transaction, caller }: RequestContext,
  { chapterId = caller.chapterId, cursor }: DeletionQueueQuery,
): Promise<Page<DeletionRequest>> {
  assertChapterAccess(caller, chapterId);
  const rows = await repository.listOpenRequests(transaction, chapterId, cursor);
  return toPage(
    rows.map((row) => toDeletionRequest(caller, row)),
    ({ requestedAt, id }) => ({ requestedAt, id }),
  );
}

export function createDeletionRequest(context: RequestContext, id: string): Promise<DeletionRequest> {
  const { transaction, caller } = context;
  return createOnce(context, {
    id,
    findOwn: async () => {
      const row = await repository.findRequest(transaction, id);
      return row?.memberId === caller.id ? toDeletionRequest(caller, row) : undefined;
    },
    create: async () => {
      if (isSuperAdmin(caller) && !(await repository.hasRemainingSuperAdmin(transaction, caller.id))) {
        throw createConflictError('lastSuperAdmin', 'You are the last Super Admin. Make someone else one first.');
      }
      const [, leaderIds] = await runPipelined([
        mapConstraintViolation(
          repository.insertRequest(transaction, id, caller.id),
          'deletion_requests_one_open_per_member',
          () => createConflictError('deletionAlreadyRequested', 'You have already asked for your data to be deleted'),
        ),
        listLeaderIds(transaction, caller.chapterId),
      ]);
      const title = '{actor} asked for their data to be deleted';
      await notifyMembers(
        getSystemTransaction(context),
        leaderIds.map((memberId) => ({ memberId, kind: 'deletionRequested', actorId: caller.id, targetId: id, title })),
      );
    },
  });
}

export async function cancelDeletionRequest({ transaction, caller }: RequestContext, id: string): Promise<void> {
  const row = await repository.findRequest(transaction, id);
  if (!row) throw createNotFoundError('request');
  if (row.memberId !== caller.id) throw createForbiddenError('Only the member who made this request can cancel it');
  await repository.closeRequest(transaction, id, 'cancelled');
}

export async function completeDeletionRequest(context: RequestContext, id: string): Promise<DeletionRequest> {
  const { caller } = context;
  const system = getSystemTransaction(context);
  const row = await getUncancelledRequest(system, id);
  assertChapterAccess(caller, row.chapterId);
  const blockedReason = getCompletionBlockedReason(caller, row);
  if (blockedReason) throw createForbiddenError(blockedReason);

  await runPipelined([markAsRead(context, { targetId: id }), eraseRequester(system, row)]);
  return toDeletionRequest(caller, await getUncancelledRequest(system, id));
}

/** Closes the request and anonymises its member. It does nothing when the request is no longer open. */
export async function eraseRequester(
  system: SystemTransaction,
  { id, memberId }: Pick<DeletionRequest, 'id' | 'memberId'>,
): Promise<void> {
  if (!(await repository.closeRequest(system, id, 'done'))) return;
  const member = await erasure.getMemberForErasure(system, memberId);
  await runPipelined([
    guardLastSuperAdmin(erasure.anonymiseProfile(system, member)),
    revokeCredentials(system, memberId),
    erasure.eraseOwnContent(system, memberId),
    erasePersonalAuditValues(system, memberId),
  ]);
  await runPipelined([deleteUnusedUploads(system, memberId), eraseMentions(system, member)]);
}

async function getUncancelledRequest(system: SystemTransaction, id: string): Promise<repository.DeletionRequestRow> {
  const row = await repository.findRequest(system, id);
  if (!row || row.state === 'cancelled') throw createNotFoundError('request');
  return row;
}

function getCompletionBlockedReason(caller: Caller, row: repository.DeletionRequestRow): string | null {
  if (row.memberId === caller.id) return 'Another leader must complete your request';
  return isSuperAdmin(row) && !isSuperAdmin(caller) ? 'Only a Super Admin can complete this request' : null;
}

function toDeletionRequest(caller: Caller, row: repository.DeletionRequestRow): DeletionRequest {
  const { chapterId, role, ...request } = row;
  return { ...request, completionBlockedReason: getCompletionBlockedReason(caller, row) };
}
