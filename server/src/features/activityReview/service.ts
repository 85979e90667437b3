import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess, isSuperAdmin } from '../../http/access.js';
import { createForbiddenError, createNotFoundError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { formatDate } from '../../utils/dates.js';
import { toActivityPage } from '../activity/pagination.js';
import { voidInduction } from '../inductions/reversalService.js';
import { notifyMembers } from '../notifications/service.js';
import { voidOneToOne } from '../oneToOnes/service.js';
import { voidReferral } from '../referrals/service.js';
import { voidThankYouNote } from '../thankYouNotes/service.js';
import * as repository from './repository.js';
import type { ActivityRecord, ActivityRecordListQuery } from './schemas.js';

const RECORD_KINDS = {
  referral: { label: 'referral', markVoided: voidReferral },
  thankYouNote: { label: 'thank-you note', markVoided: voidThankYouNote },
  oneToOne: { label: '1-to-1', markVoided: voidOneToOne },
  induction: { label: 'induction', markVoided: voidInduction },
};

export async function listActivityRecords(
  context: RequestContext,
  query: ActivityRecordListQuery,
): Promise<Page<ActivityRecord>> {
  assertChapterAccess(context.caller, query.chapterId);
  return toActivityPage(await repository.listRecords(context.transaction, query));
}

/** Voiding a voided record changes nothing and keeps the first reason. */
export async function voidActivityRecord(context: RequestContext, id: string, reason: string): Promise<ActivityRecord> {
  const { caller } = context;
  const record = await getActivityRecord(context, id);
  const partyIds = [record.author.id, record.counterpart.id];
  if (partyIds.includes(caller.id) && !isSuperAdmin(caller)) {
    throw createForbiddenError('You’re part of this record, so another leader has to void it');
  }
  if (record.voidedByName !== null) return record;

  const { label, markVoided } = RECORD_KINDS[record.kind];
  const system = getSystemTransaction(context);
  await runPipelined([
    markVoided(system, id, { voidedBy: caller.id, voidReason: reason }),
    notifyMembers(
      system,
      partyIds.map((memberId) => ({
        memberId,
        kind: 'recordVoided',
        actorId: caller.id,
        title: `{actor} voided your ${label} of ${formatDate(record.occurredOn)}`,
        body: reason,
        deduplicationKey: `recordVoided.${id}`,
      })),
    ),
  ]);
  return getActivityRecord(context, id);
}

async function getActivityRecord({ transaction }: RequestContext, id: string): Promise<ActivityRecord> {
  const record = await repository.findRecord(transaction, id);
  if (!record) throw createNotFoundError('record');
  return record;
}
