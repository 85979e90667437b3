import { createOnce } from '../../database/createOnce.js';
import { runAsSystem, type RequestContext, type SystemTransaction } from '../../database/transactions.js';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { toActivityPage } from '../activity/pagination.js';
import {
  isRecordDeleted,
  lockRecord,
  markRecordDeleted,
  markRecordVoided,
  type VoidDetails,
} from '../activity/records.js';
import { assertEditable, clampOccurredOn } from '../activity/rules.js';
import { getSelectableMember } from '../members/service.js';
import { notifyMembers } from '../notifications/service.js';
import type { Referral } from '../referrals/schemas.js';
import { closeReferralAsWon, getReferralForUpdate, reopenReferral } from '../referrals/service.js';
import { awardPoints, recalculatePoints, reversePoints } from '../scoring/service.js';
import * as repository from './repository.js';
import type { CreateThankYouNote, ThankYouNote, ThankYouNoteListQuery, UpdateThankYouNote } from './schemas.js';

export async function getThankYouNote({ transaction }: RequestContext, id: string): Promise<ThankYouNote> {
  const note = await repository.findNote(transaction, id);
  if (!note) throw createNotFoundError('thank-you');
  return note;
}

export async function listThankYouNotes(
  context: RequestContext,
  query: ThankYouNoteListQuery,
): Promise<Page<ThankYouNote>> {
  return toActivityPage(await repository.listNotes(context, query));
}

export function createThankYouNote(context: RequestContext, input: CreateThankYouNote): Promise<ThankYouNote> {
  const { transaction, caller } = context;
  const { id, toMemberId, referralId, amountInr } = input;
  return createOnce(context, {
    id,
    findOwn: () => repository.findOwnNote(context, id),
    create: async () => {
      const referral = referralId ? await getReferralForUpdate(context, referralId) : undefined;
      if (referral) assertLinkable(referral, caller.id, toMemberId);
      await validateRecipient(context, input);

      const occurredOn = clampOccurredOn(caller.today, input.occurredOn);
      const hasClosedReferral = referral !== undefined && referral.status !== 'closedWon';
      await repository.insertNote(transaction, { ...input, fromMemberId: caller.id, hasClosedReferral, occurredOn });
      if (hasClosedReferral) await closeReferralAsWon(context, referral.id);
      if (toMemberId === caller.id) return;

      await runAsSystem(context, async (system) => {
        const recipients = [{ memberId: toMemberId, counterpartId: caller.id }];
        await awardPoints(system, { kind: 'thankYouReceived', sourceId: id, occurredOn, recipients, amountInr });
        const title = '{actor} thanked you for business closed';
        await notifyMembers(system, [
          { memberId: toMemberId, kind: 'thankYouReceived', actorId: caller.id, targetId: id, title },
        ]);
      });
    },
  });
}

export async function updateThankYouNote(
  context: RequestContext,
  id: string,
  changes: UpdateThankYouNote,
): Promise<ThankYouNote> {
  await lockRecord(context.transaction, 'thankYouNotes', id);
  const current = await getEditableNote(context, id);
  const { amountInr, note } = { ...current, ...changes };

  await repository.updateNote(context.transaction, id, { amountInr, note });
  if (amountInr !== current.amountInr) {
    await runAsSystem(context, (system) =>
      recalculatePoints(system, { kind: 'thankYouReceived', sourceId: id }, amountInr),
    );
  }
  return getThankYouNote(context, id);
}

export async function deleteThankYouNote(context: RequestContext, id: string): Promise<void> {
  const { transaction } = context;
  await lockRecord(transaction, 'thankYouNotes', id);
  if (await isRecordDeleted(transaction, 'thankYouNotes', id)) return;
  await getEditableNote(context, id);

  await markRecordDeleted(transaction, 'thankYouNotes', id);
  await runAsSystem(context, (system) => reverseThankYouNote(system, id));
}

export async function voidThankYouNote(system: SystemTransaction, id: string, details: VoidDetails): Promise<void> {
  const isNewlyVoided = await markRecordVoided(system, 'thankYouNotes', id, details);
  if (isNewlyVoided) await reverseThankYouNote(system, id);
}

/** Undoes the effects of a note that has just been deleted or voided: the referral that it closed, and its points. */
async function reverseThankYouNote(system: SystemTransaction, id: string): Promise<void> {
  const referralId = await repository.findClosedReferralId(system, id);
  if (referralId) await reopenReferral(system, referralId);
  await reversePoints(system, { kind: 'thankYouReceived', sourceId: id });
}

async function getEditableNote(context: RequestContext, id: string): Promise<ThankYouNote> {
  const note = await getThankYouNote(context, id);
  assertEditable(context.caller, note.fromMemberId, note.editableUntil);
  return note;
}

async function validateRecipient(
  context: RequestContext,
  { toMemberId, referralId }: CreateThankYouNote,
): Promise<void> {
  if (toMemberId !== context.caller.id) await getSelectableMember(context, toMemberId, 'toMemberId');
  else if (!referralId) throw createFieldError('toMemberId', 'Choose another member, or link your own self referral');
}

function assertLinkable(referral: Referral, fromMemberId: string, toMemberId: string): void {
  if (referral.receiverId !== fromMemberId) {
    throw createForbiddenError('Only the member who received a referral can write its thank-you');
  }
  if (referral.giverId !== toMemberId) {
    throw createFieldError('referralId', `This referral came from ${referral.giver.fullName}`);
  }
  if (referral.status === 'closedLost') {
    throw createConflictError('referralLost', 'This referral is marked as lost, so it can’t be linked', 'referralId');
  }
  if (referral.thankYouNote) {
    throw createConflictError('referralHasNote', 'This referral already has a thank-you', 'referralId');
  }
}
