import type { RequestContext } from '../../database/transactions.js';
import { addToDate } from '../../utils/dates.js';
import { getPeriodStart } from '../activity/rules.js';
import type { Period } from '../activity/schemas.js';
import type { DateRange } from '../meetings/schemas.js';
import { buildPointsSeries, sumPoints } from './pointsSeries.js';
import { getActivitySummary } from './repository.js';
import type { MemberTotals, Metrics } from './schemas.js';

/** Keeps a newcomer's lifetime series from being a single bucket. */
const MIN_LIFETIME_SERIES_MONTHS = 6;

/** The caller's own counts, amounts and points, by each activity's own date. */
export async function getMemberTotals(context: RequestContext, range: Partial<DateRange>): Promise<MemberTotals> {
  const { monthlyPoints, ...totals } = await getActivitySummary(context, range);
  return { ...totals, points: sumPoints(monthlyPoints) };
}

export async function getMetrics(context: RequestContext, period?: Period): Promise<Metrics> {
  const { today } = context.caller;
  // The range has no end, because a partner in a later time zone can date a record after the caller's today.
  const from = getPeriodStart(today, period);
  const { monthlyPoints, ...totals } = await getActivitySummary(context, { from });
  const seriesStart = from ?? addToDate(today, { months: -MIN_LIFETIME_SERIES_MONTHS });
  return {
    ...totals,
    points: sumPoints(monthlyPoints),
    pointsSeries: buildPointsSeries(monthlyPoints, seriesStart, today),
  };
}
