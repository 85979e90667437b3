import { runAsSystem, type RequestContext } from '../../database/transactions.js';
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

  await writeMemberRows(transaction, [
    { id, role: 'member', isPendingApproval: false, accessRevokedAt: new Date().toISOString() },
  ]);
  const changes = toAuditChanges(member, pickChangedFields(member, { role: 'member' }));
  await runAsSystem(context, async (system) => {
    await revokeCredentials(system, id);
    await recordAuditEvents(system, [{ memberId: id, actorId: caller.id, action: 'accessRevoked', changes }]);
  });
  await reverseInductionOf(context, id);
}

export async function restoreAccess(context: RequestContext, id: string): Promise<void> {
  const { transaction, caller } = context;
  const member = await getMemberForUpdate(transaction, id);
  assertActionAllowed(caller, member, 'restore');
  if (!member.accessRevokedAt) return;

  await writeMemberRows(transaction, [{ id, accessRevokedAt: null }]);
  await runAsSystem(context, (system) =>
    recordAuditEvents(system, [{ memberId: id, actorId: caller.id, action: 'accessRestored' }]),
  );
}
