import type pg from 'pg';

import { runSystemTransaction } from '../../database/transactions.js';
import { formatDate } from '../../utils/dates.js';
import { notifyMembers, type NewNotification } from '../notifications/service.js';
import { listDueExpiryNotices, markExpiredMembers, type DueExpiryNotice } from './renewalRepository.js';

const BATCH_SIZE = 2000;

/** Records expired statuses and sends the notices that are due at `now`. Repeated or concurrent runs add nothing. */
export async function processExpiries(pool: pg.Pool, now: Date): Promise<void> {
  await runSystemTransaction(pool, (system) => markExpiredMembers(system, now));
  const notices = await runSystemTransaction(pool, (system) => listDueExpiryNotices(system, now));
  for (let offset = 0; offset < notices.length; offset += BATCH_SIZE) {
    const notifications = notices.slice(offset, offset + BATCH_SIZE).map(toNotification);
    await runSystemTransaction(pool, (system) => notifyMembers(system, notifications));
  }
}

function toNotification({
  memberId,
  membershipExpiry,
  daysUntilExpiry,
  deduplicationKey,
}: DueExpiryNotice): NewNotification {
  const recipient = { memberId, targetId: memberId, deduplicationKey };
  const date = formatDate(membershipExpiry);
  if (daysUntilExpiry < 0) {
    const body = `It ended on ${date}. Contact your chapter to renew; your points are kept.`;
    return { ...recipient, kind: 'membershipExpired', title: 'Your membership has expired', body };
  }
  const title = `Your membership expires ${formatDaysAhead(daysUntilExpiry)}`;
  return { ...recipient, kind: 'membershipExpiring', title, body: `Contact your chapter to renew by ${date}.` };
}

function formatDaysAhead(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
