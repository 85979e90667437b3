import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertAccess, assertChapterAccess } from '../../http/access.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { toCsv } from '../../utils/csv.js';
import { addToDate } from '../../utils/dates.js';
import { sumInr } from '../../utils/money.js';
import type { ReportQuery } from '../attendance/schemas.js';
import { getAttendanceReport } from '../attendance/service.js';
import { calculatePercentage } from '../attendance/summary.js';
import { findLatestMeeting } from '../meetings/service.js';
import * as repository from './repository.js';
import type { ActivityFigures, ChapterReport, ChapterReportQuery } from './schemas.js';

interface ChapterActivity {
  totals: ActivityFigures;
  rows: (repository.MemberFigures & { fullName: string; photoUrl: string | null })[];
}

const NO_ACTIVITY = {
  referralsGivenCount: 0,
  referralsWonCount: 0,
  referralsReceivedCount: 0,
  oneToOneCount: 0,
  chapterOneToOneCount: 0,
  businessGeneratedInr: '0.00',
  businessClosedInr: '0.00',
  inductionCount: 0,
};

const CSV_COLUMNS = [
  ['Referrals given', 'referralsGivenCount'],
  ['Referrals won', 'referralsWonCount'],
  ['Referrals received', 'referralsReceivedCount'],
  ['1-to-1s', 'oneToOneCount'],
  ['Business generated (₹)', 'businessGeneratedInr'],
  ['Business closed (₹)', 'businessClosedInr'],
  ['Inductions', 'inductionCount'],
  ['Attendance %', 'attendancePercentage'],
  ['Points', 'points'],
] as const;

/** Each member's activity, by name, with the chapter's totals. A former member has a row only if they have activity. */
export async function getChapterActivity(
  { transaction, caller }: RequestContext,
  query: ReportQuery,
): Promise<ChapterActivity> {
  assertAccess(caller, 'leader');
  assertChapterAccess(caller, query.chapterId);
  const [members, activity] = await runPipelined([
    repository.listReportMembers(transaction, query),
    repository.listActivityByMember(transaction, query),
  ]);
  const activityByMember = new Map(activity.map((figures) => [figures.memberId, figures]));
  const rows = members
    .filter(({ id, hasMembershipInRange }) => hasMembershipInRange || activityByMember.has(id))
    .map(({ id, fullName, photoUrl }) => ({
      memberId: id,
      fullName,
      photoUrl,
      ...(activityByMember.get(id) ?? NO_ACTIVITY),
    }));
  const totals = {
    referralsGivenCount: sumCounts(rows, 'referralsGivenCount'),
    referralsWonCount: sumCounts(rows, 'referralsWonCount'),
    referralsReceivedCount: sumCounts(rows, 'referralsReceivedCount'),
    oneToOneCount: sumCounts(rows, 'chapterOneToOneCount'),
    businessGeneratedInr: sumInr(rows.map(({ businessGeneratedInr }) => businessGeneratedInr)),
    businessClosedInr: sumInr(rows.map(({ businessClosedInr }) => businessClosedInr)),
    inductionCount: sumCounts(rows, 'inductionCount'),
  };
  return { totals, rows };
}

export async function getChapterTotals(
  context: RequestContext,
  query: ReportQuery,
): Promise<repository.HeadlineFigures & { attendancePercentage: number | null }> {
  assertChapterAccess(context.caller, query.chapterId);
  const [{ averagePercentage }, figures] = await runPipelined([
    getAttendanceReport(context, query),
    repository.getHeadlineFigures(context.transaction, query),
  ]);
  return { ...figures, attendancePercentage: averagePercentage };
}

export async function getChapterReport(context: RequestContext, query: ChapterReportQuery): Promise<ChapterReport> {
  const { chapterId, to = context.caller.today } = query;
  assertChapterAccess(context.caller, chapterId);
  const from = query.from ?? (await getLastMeetingDate(context, chapterId));
  const [attendance, activity, pointSums] = await runPipelined([
    getAttendanceReport(context, { chapterId, from, to }),
    getChapterActivity(context, { chapterId, from, to }),
    // Leaders may see each member's total, but not the score events behind it.
    repository.sumPointsByMember(getSystemTransaction(context), { chapterId, from, to }),
  ]);

  const pointsByMember = new Map(pointSums.map(({ memberId, points }) => [memberId, points]));
  const percentageByMember = new Map(attendance.rows.map(({ memberId, percentage }) => [memberId, percentage]));
  const rows = activity.rows.map(({ chapterOneToOneCount, ...row }) => ({
    attendancePercentage: percentageByMember.get(row.memberId) ?? null,
    points: pointsByMember.get(row.memberId) ?? 0,
    ...row,
  }));
  const totals = {
    ...activity.totals,
    referralsWonPercentage: calculatePercentage(activity.totals.referralsWonCount, activity.totals.referralsGivenCount),
    attendancePercentage: attendance.averagePercentage,
    points: sumCounts(rows, 'points'),
  };
  return { from, to, totals, rows };
}

export async function exportChapterReport(context: RequestContext, query: ChapterReportQuery): Promise<FileResponse> {
  const { from, to, rows, totals } = await getChapterReport(context, query);
  const csvRows = [...rows, { ...totals, fullName: 'Chapter total' }];
  return {
    fileName: `chapter-report-${from}-to-${to}.csv`,
    content: toCsv([
      ['Member', ...CSV_COLUMNS.map(([heading]) => heading)],
      ...csvRows.map((row) => [row.fullName, ...CSV_COLUMNS.map(([, key]) => row[key])]),
    ]),
  };
}

async function getLastMeetingDate({ transaction, caller }: RequestContext, chapterId: string): Promise<string> {
  const meeting = await findLatestMeeting(transaction, chapterId, { includeToday: false });
  return meeting?.date ?? addToDate(caller.today, { weeks: -1 });
}

function sumCounts<Key extends string>(rows: Record<Key, number>[], key: Key): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}
