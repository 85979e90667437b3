import { createOnce } from '../../database/createOnce.js';
import type { ReferralStatus } from '../../database/schema.generated.js';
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
import { getSelectableMember, hasMemberWithContact } from '../members/service.js';
import { notifyMembers } from '../notifications/service.js';
import { awardPoints, reversePoints } from '../scoring/service.js';
import * as repository from './repository.js';
import {
  referralStatusSchema,
  type CreateReferral,
  type Referral,
  type ReferralListQuery,
  type UpdateReferral,
} from './schemas.js';

const STATUS_LABELS: Record<ReferralStatus, string> = {
  given: 'given',
  contacted: 'contacted',
  inProgress: 'in progress',
  closedWon: 'won',
  closedLost: 'lost',
};

export async function getReferral({ transaction }: RequestContext, id: string): Promise<Referral> {
  const referral = await repository.findReferral(transaction, id);
  if (!referral) throw createNotFoundError('referral');
  return referral;
}

/** Locks the referral until the transaction ends, then reads it, so that its status and note are current. */
export async function getReferralForUpdate(context: RequestContext, id: string): Promise<Referral> {
  await lockRecord(context.transaction, 'referrals', id);
  return getReferral(context, id);
}

export async function listReferrals(context: RequestContext, query: ReferralListQuery): Promise<Page<Referral>> {
  return toActivityPage(await repository.listReferrals(context, query));
}

export function createReferral(context: RequestContext, input: CreateReferral): Promise<Referral> {
  const { transaction, caller } = context;
  const { id, receiverId } = input;
  return createOnce(context, {
    id,
    findOwn: () => repository.findOwnReferral(context, id),
    create: async () => {
      await validateReceiver(context, input);
      if (input.type === 'outside') await validateOutsideContact(context, input.contactInfo);

      const occurredOn = clampOccurredOn(caller.today, input.occurredOn);
      await repository.insertReferral(transaction, { ...input, giverId: caller.id, occurredOn });
      await runAsSystem(context, async (system) => {
        const recipients = [{ memberId: caller.id, counterpartId: receiverId }];
        await awardPoints(system, { kind: 'referralGiven', sourceId: id, occurredOn, recipients });
        await notifyMembers(system, [
          {
            memberId: receiverId,
            kind: 'referralReceived',
            actorId: caller.id,
            targetId: id,
            title: '{actor} gave you a referral',
          },
        ]);
      });
    },
  });
}

export async function updateReferral(context: RequestContext, id: string, changes: UpdateReferral): Promise<Referral> {
  const referral = await getReferralForUpdate(context, id);
  assertEditable(context.caller, referral.giverId, referral.editableUntil);
  const { contactName, contactInfo, need, heat } = { ...referral, ...changes };
  if (referral.type === 'outside' && contactInfo !== referral.contactInfo) {
    await validateOutsideContact(context, contactInfo);
  }

  await repository.updateReferral(context.transaction, id, { contactName, contactInfo, need, heat });
  return { ...referral, ...changes };
}

export async function updateReferralStatus(
  context: RequestContext,
  id: string,
  status: ReferralStatus,
): Promise<Referral> {
  const { transaction, caller } = context;
  const referral = await getReferralForUpdate(context, id);
  if (referral.receiverId !== caller.id) {
    throw createForbiddenError('Only the member who received a referral can update it');
  }
  if (referral.status === status) return referral;
  assertForwardTransition(referral.status, status);

  await repository.appendStatus(transaction, id, status);
  const title = `{actor} marked your referral as ${STATUS_LABELS[status]}`;
  await runAsSystem(context, (system) =>
    notifyMembers(system, [
      { memberId: referral.giverId, kind: 'referralStatusChanged', actorId: caller.id, targetId: id, title },
    ]),
  );
  return getReferral(context, id);
}

/** Closes an open referral for the note that links it. The note's own notification tells the giver. */
export function closeReferralAsWon({ transaction }: RequestContext, id: string): Promise<void> {
  return repository.appendStatus(transaction, id, 'closedWon');
}

/** Undoes `closeReferralAsWon`. */
export function reopenReferral(system: SystemTransaction, id: string): Promise<void> {
  return repository.removeLastStatus(system, id);
}

export async function deleteReferral(context: RequestContext, id: string): Promise<void> {
  const { transaction } = context;
  await lockRecord(transaction, 'referrals', id);
  if (await isRecordDeleted(transaction, 'referrals', id)) return;
  const referral = await getReferral(context, id);
  assertEditable(context.caller, referral.giverId, referral.editableUntil);
  if (referral.thankYouNote) {
    throw createConflictError('referralHasNote', 'This referral has a thank-you note, so it can’t be deleted');
  }

  await markRecordDeleted(transaction, 'referrals', id);
  await runAsSystem(context, (system) => reversePoints(system, { kind: 'referralGiven', sourceId: id }));
}

export async function voidReferral(system: SystemTransaction, id: string, details: VoidDetails): Promise<void> {
  await lockRecord(system, 'referrals', id);
  const referral = await repository.findReferral(system, id);
  if (!referral) return;
  if (referral.thankYouNote) {
    throw createConflictError('referralHasNote', 'This referral has a thank-you note. Void that note first.');
  }

  await markRecordVoided(system, 'referrals', id, details);
  await reversePoints(system, { kind: 'referralGiven', sourceId: id });
}

async function validateReceiver(context: RequestContext, { type, receiverId }: CreateReferral): Promise<void> {
  const isCaller = receiverId === context.caller.id;
  if (type === 'self') {
    if (!isCaller) throw createFieldError('receiverId', 'A self referral is one that you give to yourself');
    return;
  }
  if (isCaller) throw createFieldError('receiverId', 'Choose another member, or make this a self referral');
  const receiver = await getSelectableMember(context, receiverId, 'receiverId');
  if (receiver.status === 'expired') {
    throw createFieldError(
      'receiverId',
      `${receiver.fullName}’s membership has expired, so they can’t receive referrals`,
    );
  }
}

async function validateOutsideContact({ transaction }: RequestContext, contactInfo: string): Promise<void> {
  if (await hasMemberWithContact(transaction, contactInfo)) {
    throw createFieldError('contactInfo', 'This contact is a member. Make it an inside referral instead.');
  }
}

function assertForwardTransition(current: ReferralStatus, next: ReferralStatus): void {
  const isClosed = current === 'closedWon' || current === 'closedLost';
  const { options: statuses } = referralStatusSchema;
  if (isClosed || statuses.indexOf(next) < statuses.indexOf(current)) {
    throw createConflictError('statusNotForward', `This referral is already marked as ${STATUS_LABELS[current]}`);
  }
}
