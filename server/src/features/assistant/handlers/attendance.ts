import type { AttendanceSummary } from '../../attendance/schemas.js';
import { getAttendanceReport, getOwnAttendance } from '../../attendance/service.js';
import { formatMeetingDate } from '../../meetings/announcements.js';
import type { Period } from '../entities/periodRules.js';
import { createFiguresCard, type Answer, type HandlerInput } from './answer.js';
import { canReadFiguresOf, createRefusal, resolveSubject } from './privateFigures.js';
import { answerForPeriods, toBoundedRange } from './resolvePeriods.js';
import { capitalize, formatCount, formatList } from './wording.js';

/** `owner` is "your" or a name with its apostrophe. */
function describeAttendance(owner: string, summary: AttendanceSummary | undefined, { label }: Period): Answer {
  if (!summary || summary.percentage === null) {
    return {
      reply: `No meeting counts towards ${owner} attendance ${label}. A meeting counts once attendance is taken.`,
    };
  }
  const { percentage, presentCount, heldMeetingCount } = summary;
  const otherCounts = {
    'absent from': summary.absentCount,
    'sent a substitute to': summary.substituteCount,
    'excused from': summary.excusedCount,
    'not marked at': summary.unmarkedCount,
  };
  const otherMarks = Object.entries(otherCounts).flatMap(([mark, count]) => (count > 0 ? `${mark} ${count}` : []));
  const marks = [`present at ${presentCount} of ${formatCount(heldMeetingCount, 'meeting')}`, ...otherMarks];
  return {
    reply: `${capitalize(label)}, ${owner} attendance is ${percentage}%: ${formatList(marks)}.`,
    cards: [createFiguresCard({ Attendance: `${percentage}%`, Present: `${presentCount} of ${heldMeetingCount}` })],
  };
}

export async function answerAttendance(input: HandlerInput): Promise<Answer> {
  const { context } = input;
  const member = await resolveSubject(input);
  if (member && !canReadFiguresOf(input, member)) return createRefusal(member);

  return answerForPeriods(input, async (period) => {
    const range = toBoundedRange(period, context.caller.today);
    if (member) {
      const { rows } = await getAttendanceReport(context, { chapterId: member.chapterId, ...range });
      return describeAttendance(
        `${member.fullName}’s`,
        rows.find(({ memberId }) => memberId === member.id),
        period,
      );
    }
    const { meetings, ...summary } = await getOwnAttendance(context, range);
    const answer = describeAttendance('your', summary, period);
    const [latest] = meetings;
    return latest?.mark
      ? { ...answer, reply: `${answer.reply} On ${formatMeetingDate(latest.date)} you were marked ${latest.mark}.` }
      : answer;
  });
}
