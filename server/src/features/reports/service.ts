import { runAsSystem, type RequestContext } from '../../database/transactions.js';
import { assertAccess, assertChapterAccess } from '../../http/access.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { toCsv } from '../../utils/csv.js';
import { addToDate } from '../../utils/dates.js';
import type { ReportQuery } from '../attendance/schemas.js';
import { getAttendanceReport } from '../attendance/service.js';
import { calculatePercentage } from '../attendance/summary.js';
import { findLatestMeeting } from '../meetings/service.js';
import * as repository from './repository.js';
import type { ActivityFigures, ChapterReport, ChapterReportQuery } from './schemas.js';

interface ChapterActivity {
  totals: ActivityFigures;
  rows: (Omit<repository.ReportMember, 'isOnRoster'> & ActivityFigures)[];
}

const NO_ACTIVITY: ActivityFigures = {
  referralsGivenCount: 0,
  referralsWonCount: 0,
  referralsReceivedCount: 0,
  oneToOneCount: 0,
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
  { chapterId, ...range }: ReportQuery,
): Promise<ChapterActivity> {
  assertAccess(caller, 'leader');
  assertChapterAccess(caller, chapterId);
  const members = await repository.listReportMembers(transaction, chapterId, range.from);
  const memberIds = members.map(({ memberId }) => memberId);
  const sums = await repository.sumActivity(transaction, memberIds, range);
  const figuresByMember = new Map(sums.map(({ memberId, ...figures }) => [memberId, figures]));
  return {
    totals: figuresByMember.get(null) ?? NO_ACTIVITY,
    rows: members
      .filter(({ memberId, isOnRoster }) => isOnRoster || figuresByMember.has(memberId))
      .map(({ isOnRoster, ...member }) => ({ ...member, ...(figuresByMember.get(member.memberId) ?? NO_ACTIVITY) })),
  };
}

export async function getChapterTotals(
  context: RequestContext,
  query: ReportQuery,
): Promise<ActivityFigures & { attendancePercentage: number | null }> {
  const { totals } = await getChapterActivity(context, query);
  const { averagePercentage } = await getAttendanceReport(context, query);
  return { ...totals, attendancePercentage: averagePercentage };
}

export async function getChapterReport(context: RequestContext, query: ChapterReportQuery): Promise<ChapterReport> {
  const { chapterId, to = context.caller.today } = query;
  const from = query.from ?? (await getLastMeetingDate(context, chapterId));
  const activity = await getChapterActivity(context, { chapterId, from, to });
  const attendance = await getAttendanceReport(context, { chapterId, from, to });
  const memberIds = activity.rows.map(({ memberId }) => memberId);
  // Leaders may see each member's total, but not the score events behind it.
  const pointSums = await runAsSystem(context, (system) => repository.sumPoints(system, memberIds, { from, to }));

  const pointsByMember = new Map(pointSums.map(({ memberId, points }) => [memberId, points]));
  const percentageByMember = new Map(attendance.rows.map(({ memberId, percentage }) => [memberId, percentage]));
  const { referralsWonCount, referralsGivenCount } = activity.totals;
  return {
    from,
    to,
    totals: {
      ...activity.totals,
      referralsWonPercentage: calculatePercentage(referralsWonCount, referralsGivenCount),
      attendancePercentage: attendance.averagePercentage,
      points: pointSums.reduce((sum, { points }) => sum + points, 0),
    },
    rows: activity.rows.map(({ isActive, businessName, ...row }) => ({
      ...row,
      attendancePercentage: percentageByMember.get(row.memberId) ?? null,
      points: pointsByMember.get(row.memberId) ?? 0,
    })),
  };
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
