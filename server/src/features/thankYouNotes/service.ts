import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext, type SystemTransaction } from '../../database/transactions.js';
import { createConflictError, createFieldError, createForbiddenError, createNotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { toActivityPage } from '../activity/pagination.js';
import {
  isRecordDeleted,
  markRecordDeleted,
  markRecordVoided,
  readWithLock,
  type VoidDetails,
} from '../activity/records.js';
import { assertEditable, clampOccurredOn } from '../activity/rules.js';
import { getSelectableMember } from '../members/service.js';
import { notifyMembers } from '../notifications/service.js';
import type { Referral } from '../referrals/schemas.js';
import { closeReferralAsWon, getReferralForUpdate, reopenReferral } from '../referrals/service.js';
import { awardPoints, getScoringRule, recalculatePoints, reversePoints } from '../scoring/service.js';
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
  const { id, toMemberId, amountInr } = input;
  return createOnce(context, {
    id,
    findOwn: () => repository.findOwnNote(context, id),
    prepare: () =>
      runPipelined([
        getScoringRule(transaction, 'thankYouReceived'),
        findLinkedReferral(context, input),
        validateRecipient(context, input),
      ]),
    create: async ([rule, referral]) => {
      const system = getSystemTransaction(context);
      const occurredOn = clampOccurredOn(caller.today, input.occurredOn);
      const hasClosedReferral = referral !== undefined && referral.status !== 'closedWon';
      // A note to oneself scores nothing.
      const recipients = toMemberId === caller.id ? [] : [{ memberId: toMemberId, counterpartId: caller.id }];
      const title = '{actor} thanked you for business closed';
      await runPipelined([
        repository.insertNote(transaction, { ...input, fromMemberId: caller.id, hasClosedReferral, occurredOn }),
        hasClosedReferral && closeReferralAsWon(context, referral.id),
        awardPoints(system, rule, { sourceId: id, occurredOn, recipients, amountInr }),
        notifyMembers(system, [
          { memberId: toMemberId, kind: 'thankYouReceived', actorId: caller.id, targetId: id, title },
        ]),
      ]);
    },
  });
}

export async function updateThankYouNote(
  context: RequestContext,
  id: string,
  changes: UpdateThankYouNote,
): Promise<ThankYouNote> {
  const current = await findEditableNote(context, id);
  if (!current) throw createNotFoundError('thank-you');
  const { amountInr, note } = { ...current, ...changes };

  const [, points] = await runPipelined([
    repository.updateNote(context.transaction, id, { amountInr, note }),
    amountInr === current.amountInr
      ? current.points
      : recalculatePoints(getSystemTransaction(context), { kind: 'thankYouReceived', sourceId: id }, amountInr),
  ]);
  return { ...current, amountInr, note, points };
}

export async function deleteThankYouNote(context: RequestContext, id: string): Promise<void> {
  const { transaction } = context;
  if (!(await findEditableNote(context, id))) {
    if (await isRecordDeleted(transaction, 'thankYouNotes', id)) return;
    throw createNotFoundError('thank-you');
  }

  await runPipelined([
    markRecordDeleted(transaction, 'thankYouNotes', id),
    reverseThankYouNote(getSystemTransaction(context), id),
  ]);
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

/** Locks and returns the note, or throws if the caller may not change it. */
async function findEditableNote(
  { transaction, caller }: RequestContext,
  id: string,
): Promise<ThankYouNote | undefined> {
  const note = await readWithLock(transaction, 'thankYouNotes', id, repository.findNote);
  if (note) assertEditable(caller, note.fromMemberId, note.editableUntil);
  return note;
}

/** Locks and returns the referral that a new note names, or throws if the note cannot link it. */
async function findLinkedReferral(
  context: RequestContext,
  { toMemberId, referralId }: CreateThankYouNote,
): Promise<Referral | undefined> {
  if (!referralId) return undefined;
  const referral = await getReferralForUpdate(context, referralId);
  assertLinkable(referral, context.caller.id, toMemberId);
  return referral;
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
