import type { Database } from '../../database/connection.js';
import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import type { ReferralStatus } from '../../database/schema.generated.js';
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
import { getSelectableMember, hasMemberWithContact } from '../members/service.js';
import { markAsRead, notifyMembers } from '../notifications/service.js';
import { awardPoints, getScoringRule, reversePoints } from '../scoring/service.js';
import * as repository from './repository.js';
import {
  referralStatusSchema,
  type CreateReferral,
  type Referral,
  type ReferralListQuery,
  type UpdateReferral,
} from './schemas.js';

export { listOpenReferrals } from './repository.js';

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
export async function getReferralForUpdate({ transaction }: RequestContext, id: string): Promise<Referral> {
  const referral = await findReferralForUpdate(transaction, id);
  if (!referral) throw createNotFoundError('referral');
  return referral;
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
    prepare: () =>
      runPipelined([
        getScoringRule(transaction, 'referralGiven'),
        validateReceiver(context, input),
        validateContact(context, input),
      ]),
    create: async ([rule]) => {
      const system = getSystemTransaction(context);
      const occurredOn = clampOccurredOn(caller.today, input.occurredOn);
      const recipients = [{ memberId: caller.id, counterpartId: receiverId }];
      const title = '{actor} gave you a referral';
      await runPipelined([
        repository.insertReferral(transaction, { ...input, giverId: caller.id, occurredOn }),
        awardPoints(system, rule, { sourceId: id, occurredOn, recipients }),
        notifyMembers(system, [
          { memberId: receiverId, kind: 'referralReceived', actorId: caller.id, targetId: id, title },
        ]),
      ]);
    },
  });
}

export async function updateReferral(context: RequestContext, id: string, changes: UpdateReferral): Promise<Referral> {
  const referral = await getReferralForUpdate(context, id);
  assertEditable(context.caller, referral.giverId, referral.editableUntil);
  const { contactName, contactInfo, need, heat } = { ...referral, ...changes };
  if (contactInfo !== referral.contactInfo) await validateContact(context, { type: referral.type, contactInfo });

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

  const title = `{actor} marked your referral as ${STATUS_LABELS[status]}`;
  const [statusLog] = await runPipelined([
    repository.appendStatus(transaction, id, status),
    notifyMembers(getSystemTransaction(context), [
      { memberId: referral.giverId, kind: 'referralStatusChanged', actorId: caller.id, targetId: id, title },
    ]),
    markAsRead(context, { targetId: id }),
  ]);
  return { ...referral, status, statusLog };
}

/** Closes an open referral for the note that links it. The note's own notification tells the giver. */
export async function closeReferralAsWon(context: RequestContext, id: string): Promise<void> {
  await runPipelined([
    repository.appendStatus(context.transaction, id, 'closedWon'),
    markAsRead(context, { targetId: id }),
  ]);
}

/** Undoes `closeReferralAsWon`. */
export function reopenReferral(system: SystemTransaction, id: string): Promise<void> {
  return repository.removeLastStatus(system, id);
}

export async function deleteReferral(context: RequestContext, id: string): Promise<void> {
  const { transaction } = context;
  const referral = await findReferralForUpdate(transaction, id);
  if (!referral) {
    if (await isRecordDeleted(transaction, 'referrals', id)) return;
    throw createNotFoundError('referral');
  }
  assertEditable(context.caller, referral.giverId, referral.editableUntil);
  if (referral.thankYouNote) {
    throw createConflictError('referralHasNote', 'This referral has a thank-you note, so it can’t be deleted');
  }

  await runPipelined([
    markRecordDeleted(transaction, 'referrals', id),
    reversePoints(getSystemTransaction(context), { kind: 'referralGiven', sourceId: id }),
  ]);
}

export async function voidReferral(system: SystemTransaction, id: string, details: VoidDetails): Promise<void> {
  const referral = await findReferralForUpdate(system, id);
  if (!referral) return;
  if (referral.thankYouNote) {
    throw createConflictError('referralHasNote', 'This referral has a thank-you note. Void that note first.');
  }

  await runPipelined([
    markRecordVoided(system, 'referrals', id, details),
    reversePoints(system, { kind: 'referralGiven', sourceId: id }),
  ]);
}

function findReferralForUpdate(transaction: Database, id: string): Promise<Referral | undefined> {
  return readWithLock(transaction, 'referrals', id, repository.findReferral);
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

async function validateContact(
  { transaction }: RequestContext,
  { type, contactInfo }: Pick<Referral, 'type' | 'contactInfo'>,
): Promise<void> {
  if (type === 'outside' && (await hasMemberWithContact(transaction, contactInfo))) {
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
