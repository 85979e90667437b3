// What other features call. It is apart from service.ts, which imports member administration.
import { lockMembers } from '../../database/locks.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext, type SystemTransaction } from '../../database/transactions.js';
import { markRecordVoided, type VoidDetails } from '../activity/records.js';
import { notifyMembers } from '../notifications/service.js';
import { reversePoints } from '../scoring/service.js';
import { revokePendingInvite } from './inviteRepository.js';
import * as repository from './repository.js';

/** Reverses the induction behind an invite that the caller rejects or revokes. It stands once that member has signed in. */
export async function reverseInductionOf(context: RequestContext, newMemberId: string): Promise<void> {
  const system = getSystemTransaction(context);
  const induction = await repository.findInductionOf(system, newMemberId);
  if (!induction || induction.status === 'joined') return;

  await runPipelined([
    repository.markRejected(system, induction.id),
    reversePoints(system, { kind: 'induction', sourceId: induction.id }),
    notifyMembers(system, [
      {
        memberId: induction.inductedByMemberId,
        kind: 'inductionRejected',
        actorId: context.caller.id,
        targetId: induction.id,
        title: '{actor} rejected your induction',
        body: 'The invite was cancelled and its points were reversed.',
      },
    ]),
  ]);
}

/** Voids an induction and reverses its points. An invite that still awaits approval is revoked with it. */
export async function voidInduction(system: SystemTransaction, id: string, details: VoidDetails): Promise<void> {
  const induction = await repository.findInduction(system, id);
  if (!induction) return;
  await lockMembers(system, [induction.newMemberId]);
  const isNewlyVoided = await markRecordVoided(system, 'inductions', id, details);
  if (!isNewlyVoided) return;

  await revokePendingInvite(system, induction.newMemberId);
  await reversePoints(system, { kind: 'induction', sourceId: id });
}
