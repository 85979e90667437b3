import { eachMonthOfInterval, eachYearOfInterval, max, min, parseISO } from 'date-fns';

import { toDateString } from '../../utils/dates.js';
import type { PointsBucket, PointsSeries } from './schemas.js';

/** Twelve months back from today touch thirteen calendar months. */
const MAX_MONTH_BUCKETS = 13;

const UNITS = {
  month: { listStarts: eachMonthOfInterval, prefixLength: 'YYYY-MM'.length },
  year: { listStarts: eachYearOfInterval, prefixLength: 'YYYY'.length },
};

export function sumPoints(buckets: PointsBucket[]): number {
  return buckets.reduce((sum, { points }) => sum + points, 0);
}

/** Spreads `monthlyPoints` over consecutive months or years that cover `from`, `to` and every month with points. */
export function buildPointsSeries(monthlyPoints: PointsBucket[], from: string, to: string): PointsSeries {
  const dates = [from, to, ...monthlyPoints.map(({ startsOn }) => startsOn)].map((date) => parseISO(date));
  const interval = { start: min(dates), end: max(dates) };
  const unit = eachMonthOfInterval(interval).length <= MAX_MONTH_BUCKETS ? 'month' : 'year';
  const { listStarts, prefixLength } = UNITS[unit];

  const buckets = listStarts(interval).map((start) => {
    const startsOn = toDateString(start);
    const prefix = startsOn.slice(0, prefixLength);
    return { startsOn, points: sumPoints(monthlyPoints.filter((month) => month.startsOn.startsWith(prefix))) };
  });
  return { unit, buckets };
}
