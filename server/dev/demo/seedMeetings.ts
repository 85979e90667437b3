import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { AttendanceMark } from '../../src/database/schema.generated.js';
import { getSystemTransaction, type RequestContext } from '../../src/database/transactions.js';
import { markAttendance } from '../../src/features/attendance/rollCallService.js';
import type { ChapterMeeting } from '../../src/features/meetings/schemas.js';
import * as meetingService from '../../src/features/meetings/service.js';
import { addToDate } from '../../src/utils/dates.js';
import { pickRandom, runAsMember, type DemoContext, type DemoMember } from './context.js';
import { DEMO_LOGINS } from './logins.js';

/** Fourteen months. The other chapters have a quarter, which keeps seeding quick. */
const MAIN_CHAPTER_WEEK_COUNT = 61;
const OTHER_CHAPTER_WEEK_COUNT = 13;
const UNMARKED_WEEKS_AGO = 9;
const CANCELLED_WEEKS_AGO = 12;
/** The President sent a substitute before this, which keeps her demo score short of Silver. */
const PRESIDENT_PRESENT_WEEK_COUNT = 38;
/** Members take these in turn, so that a few miss enough meetings to be flagged. */
const PRESENCE_RATES = [0.97, 0.95, 0.92, 0.96, 0.9, 0.7, 0.94, 0.84, 0.93];
const MISSED_MARKS: AttendanceMark[] = ['absent', 'absent', 'substitute', 'excused'];

export async function seedMeetings(demo: DemoContext): Promise<void> {
  for (const president of demo.members.filter(({ role }) => role === 'president')) {
    const isMainChapter = president.email === DEMO_LOGINS.president;
    await runAsMember(demo, president, demo.today, async (context) => {
      await meetingService.generateRegularMeetings(getSystemTransaction(context), president.chapterId);
      const [next, second, third] = await meetingService.listComingMeetings(context.transaction, president.chapterId);
      if (!next || !second || !third) throw new Error(`Chapter ${president.chapterId} has under three meetings`);

      const weekCount = isMainChapter ? MAIN_CHAPTER_WEEK_COUNT : OTHER_CHAPTER_WEEK_COUNT;
      for (let weeksAgo = weekCount; weeksAgo > 0; weeksAgo -= 1) await seedPastMeeting(demo, context, next, weeksAgo);
      if (!isMainChapter) return;
      await meetingService.updateMeeting(context, second.id, {
        kind: 'override',
        date: addToDate(second.date, { days: 1 }),
        reason: 'The hall is booked for a wedding',
      });
      await meetingService.updateMeeting(context, third.id, { kind: 'cancelled', reason: 'Regional conference' });
    });
  }
  await sql`update score_events set created_at = occurred_on where kind = 'attendance'`.execute(demo.transaction);
}

async function seedPastMeeting(
  demo: DemoContext,
  context: RequestContext,
  { chapterId, time, date: nextDate }: ChapterMeeting,
  weeksAgo: number,
): Promise<void> {
  const date = addToDate(nextDate, { weeks: -weeksAgo });
  const { id } = await meetingService.createMeeting(context, { id: randomUUID(), chapterId, date, time });
  if (weeksAgo === UNMARKED_WEEKS_AGO) return;
  if (weeksAgo === CANCELLED_WEEKS_AGO) {
    await meetingService.updateMeeting(context, id, { kind: 'cancelled', reason: 'Public holiday' });
    return;
  }

  const members = demo.members.filter(
    (member) => member.chapterId === chapterId && member.joinedOn <= date && date <= member.finalExpiry,
  );
  const markedMembers = weeksAgo === 1 ? members.filter((_member, index) => index % 9 !== 8) : members;
  const marks = markedMembers.map((member) => ({ memberId: member.id, mark: chooseMark(demo, member, weeksAgo) }));
  await markAttendance(context, id, { marks });
}

function chooseMark(demo: DemoContext, member: DemoMember, weeksAgo: number): AttendanceMark {
  if (member.email === DEMO_LOGINS.president) {
    return weeksAgo <= PRESIDENT_PRESENT_WEEK_COUNT ? 'present' : 'substitute';
  }
  const presenceRate = PRESENCE_RATES[demo.members.indexOf(member) % PRESENCE_RATES.length] ?? 1;
  return demo.getRandom() < presenceRate ? 'present' : pickRandom(demo, MISSED_MARKS);
}
