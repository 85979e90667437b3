import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { recordAuditEvents, toAuditChanges } from '../audit/service.js';
import { revokeCredentials } from '../auth/sessionService.js';
import { reverseInductionOf } from '../inductions/reversalService.js';
import { getMemberForUpdate, writeMemberRows } from './changeService.js';
import { assertActionAllowed, pickChangedFields } from './permissions.js';

export async function revokeAccess(context: RequestContext, id: string): Promise<void> {
  const { transaction, caller } = context;
  const member = await getMemberForUpdate(transaction, id);
  assertActionAllowed(caller, member, 'revoke');
  if (member.accessRevokedAt) return;

  const system = getSystemTransaction(context);
  const revocation = { role: 'member', isPendingApproval: false, accessRevokedAt: new Date().toISOString() } as const;
  const changes = toAuditChanges(member, pickChangedFields(member, { role: 'member' }));
  await runPipelined([
    writeMemberRows(transaction, [{ id, ...revocation }]),
    revokeCredentials(system, id),
    recordAuditEvents(system, [{ memberId: id, actorId: caller.id, action: 'accessRevoked', changes }]),
    reverseInductionOf(context, id),
  ]);
}

export async function restoreAccess(context: RequestContext, id: string): Promise<void> {
  const { transaction, caller } = context;
  const member = await getMemberForUpdate(transaction, id);
  assertActionAllowed(caller, member, 'restore');
  if (!member.accessRevokedAt) return;

  await runPipelined([
    writeMemberRows(transaction, [{ id, accessRevokedAt: null }]),
    recordAuditEvents(getSystemTransaction(context), [{ memberId: id, actorId: caller.id, action: 'accessRestored' }]),
  ]);
}
