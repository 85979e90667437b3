import type { ScoreKind } from '../../../database/schema.generated.js';
import { formatRupees } from '../../../utils/money.js';
import { getAttendanceReport } from '../../attendance/service.js';
import { formatMeetingDate } from '../../meetings/announcements.js';
import { findLatestMeeting } from '../../meetings/service.js';
import type { ActivityFigures } from '../../reports/schemas.js';
import { getChapterActivity } from '../../reports/service.js';
import { findActivityKind } from '../entities/activityKinds.js';
import { hasAnyWord } from '../entities/parseMessage.js';
import type { Period } from '../entities/periodRules.js';
import { createWordSet } from '../entities/words.js';
import { describeTotals } from './activityFigures.js';
import {
  createFiguresCard,
  createLinkCard,
  createListReply,
  MAX_LIST_LENGTH,
  type Answer,
  type HandlerInput,
} from './answer.js';
import { answerForPeriods, toBoundedRange } from './resolvePeriods.js';
import { capitalize, formatCount } from './wording.js';

const SUPERLATIVES = createWordSet('most top highest maximum best sabse');
const RANKED_FIGURES: Partial<Record<ScoreKind, { key: keyof ActivityFigures; title: string }>> = {
  referralGiven: { key: 'referralsGivenCount', title: 'referrals given' },
  meeting: { key: 'oneToOneCount', title: '1-to-1s' },
  thankYouReceived: { key: 'businessGeneratedInr', title: 'business generated' },
  induction: { key: 'inductionCount', title: 'inductions' },
};

function listTopMembers(rows: (ActivityFigures & { fullName: string })[], key: keyof ActivityFigures): string[] {
  return rows
    .filter((row) => Number(row[key]) > 0)
    .sort((first, second) => Number(second[key]) - Number(first[key]))
    .slice(0, MAX_LIST_LENGTH)
    .map(({ fullName, [key]: value }) => `${fullName}: ${typeof value === 'string' ? formatRupees(value) : value}`);
}

export function answerChapterTotals(input: HandlerInput): Promise<Answer> {
  const { context, message } = input;
  const { chapterId, today } = context.caller;
  const kind = hasAnyWord(message, SUPERLATIVES) ? findActivityKind(message.words) : undefined;
  const rankedFigure = kind && RANKED_FIGURES[kind];
  return answerForPeriods(input, async (period) => {
    const { totals, rows } = await getChapterActivity(context, { chapterId, ...toBoundedRange(period, today) });
    const topMembers = rankedFigure ? listTopMembers(rows, rankedFigure.key) : [];
    const answer: Answer =
      rankedFigure && topMembers.length > 0
        ? { reply: createListReply(`Most ${rankedFigure.title} ${period.label}:`, topMembers).reply }
        : describeTotals('your chapter', totals, period);
    return { ...answer, cards: [...(answer.cards ?? []), createLinkCard('chapterReport')] };
  });
}

async function findLastMeetingPeriod({
  context: { transaction, caller },
  message,
}: HandlerInput): Promise<Period | undefined> {
  if (!/\b(?:last|previous|latest) (?:chapter )?meeting\b/.test(message.template.join(' '))) return undefined;
  const meeting = await findLatestMeeting(transaction, caller.chapterId, { includeToday: true });
  return meeting && { range: { from: meeting.date, to: meeting.date }, label: `on ${formatMeetingDate(meeting.date)}` };
}

export async function answerChapterAttendance(input: HandlerInput): Promise<Answer> {
  const { chapterId, today } = input.context.caller;
  const getAnswer = async (period: Period): Promise<Answer> => {
    const range = toBoundedRange(period, today);
    const { averagePercentage, heldMeetings, rows } = await getAttendanceReport(input.context, { chapterId, ...range });
    if (averagePercentage === null)
      return { reply: `No attendance was taken ${period.label}.`, cards: [createLinkCard('rollCall')] };

    const absentees = rows
      .filter(({ absentCount }) => absentCount > 0)
      .sort((first, second) => second.absentCount - first.absentCount);
    const items = absentees
      .slice(0, MAX_LIST_LENGTH)
      .map(({ fullName, absentCount }) =>
        heldMeetings.length === 1 ? fullName : `${fullName}: ${formatCount(absentCount, 'absence')}`,
      );
    const summary = `${capitalize(period.label)}, your chapter’s attendance is ${averagePercentage}% across ${formatCount(heldMeetings.length, 'meeting')}.`;
    const absences =
      items.length === 0
        ? 'No one was marked absent.'
        : `${formatCount(absentees.length, 'member')} had an absence${absentees.length > items.length ? ', these most often' : ''}:`;
    return {
      reply: createListReply(`${summary} ${absences}`, items).reply,
      cards: [
        createFiguresCard({ Attendance: `${averagePercentage}%`, 'Meetings held': heldMeetings.length }),
        createLinkCard('attendanceReport'),
      ],
    };
  };
  return answerForPeriods(input, getAnswer, await findLastMeetingPeriod(input));
}
