import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../database/connection.js';
import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext, type SystemTransaction } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
import { notifyMembers } from '../notifications/service.js';
import { awardPoints, getScoringRule, movePointsToDate, reversePoints } from '../scoring/service.js';
import { describeDefaults, describeMeeting, type Announcement } from './announcements.js';
import { resolveChanges } from './changes.js';
import { sendScheduleMailJob, type ScheduleChange } from './jobs.js';
import * as repository from './repository.js';
import * as scheduleRepository from './scheduleRepository.js';
import type {
  ChapterMeeting,
  CreateMeeting,
  MeetingDefaults,
  MeetingListQuery,
  MeetingSchedule,
  UpdateMeeting,
} from './schemas.js';

export { findLatestMeeting, findNextMeeting, listComingMeetings, listPastMeetings } from './repository.js';
export { generateRegularMeetings } from './scheduleRepository.js';

export async function getMeeting(transaction: Database, id: string): Promise<ChapterMeeting> {
  const meeting = await repository.findMeeting(transaction, id);
  if (!meeting) throw createNotFoundError('meeting');
  return meeting;
}

/** Locks a meeting of a chapter that the caller leads, and returns it with today's date in that chapter. */
export async function getMeetingForUpdate(
  context: RequestContext,
  id: string,
): Promise<{ meeting: ChapterMeeting; today: string }> {
  const [lock, meeting] = await runPipelined([
    repository.lockMeeting(context.transaction, id),
    repository.findMeeting(context.transaction, id),
  ]);
  if (lock && meeting) return { meeting, today: lock.today };

  // Row-level security hides another chapter's meeting, which is a 403 and not a 404.
  const { chapterId } = await getMeeting(getSystemTransaction(context), id);
  assertChapterAccess(context.caller, chapterId);
  throw createNotFoundError('meeting');
}

export async function listMeetings(
  { transaction, caller }: RequestContext,
  query: MeetingListQuery,
): Promise<Page<ChapterMeeting>> {
  assertChapterAccess(caller, query.chapterId);
  return toPage(await repository.listMeetings(transaction, query), ({ date, time, id }) => ({ date, time, id }));
}

export async function getSchedule(
  { transaction, caller }: RequestContext,
  chapterId: string,
): Promise<MeetingSchedule> {
  assertChapterAccess(caller, chapterId);
  const [defaults, recipientIds, meetings] = await runPipelined([
    scheduleRepository.findDefaults(transaction, chapterId),
    scheduleRepository.listRecipientIds(transaction, chapterId, caller.id),
    repository.listComingMeetings(transaction, chapterId),
  ]);
  if (!defaults) throw createNotFoundError('chapter');
  return { ...defaults, recipientCount: recipientIds.length, meetings };
}

/** Sets the default weekday, time and venue, moves the future regular meetings to them, and announces any change. */
export async function updateMeetingDefaults(
  context: RequestContext,
  chapterId: string,
  defaults: MeetingDefaults,
): Promise<void> {
  const { today, ...currentDefaults } = await getScheduleForUpdate(context, chapterId);
  const system = getSystemTransaction(context);
  const hasChanged = !isDeepStrictEqual(currentDefaults, defaults);
  const hasNewWeekday = defaults.defaultWeekday !== currentDefaults.defaultWeekday;
  await runPipelined([
    scheduleRepository.updateDefaults(context.transaction, chapterId, defaults),
    hasNewWeekday && scheduleRepository.deleteSupersededMeeting(system, chapterId),
    scheduleRepository.moveMeetingsToDefaults(system, chapterId),
    scheduleRepository.generateRegularMeetings(system, chapterId),
    hasChanged && announceChange(context, { chapterId }, describeDefaults(defaults)),
  ]);
}

export async function createMeeting(context: RequestContext, input: CreateMeeting): Promise<ChapterMeeting> {
  const { transaction } = context;
  const { today } = await getScheduleForUpdate(context, input.chapterId);
  return createOnce(context, {
    id: input.id,
    findOwn: async () => {
      const meeting = await repository.findMeeting(transaction, input.id);
      return meeting?.chapterId === input.chapterId ? meeting : undefined;
    },
    create: async () => {
      await assertStartAvailable(transaction, input);
      await repository.insertMeeting(transaction, input);
      if (input.date > today) await announceMeeting(context, await getMeeting(transaction, input.id));
    },
  });
}

/** Moves, cancels or restores a meeting. A request that changes nothing notifies no one. */
export async function updateMeeting(
  context: RequestContext,
  id: string,
  input: UpdateMeeting,
): Promise<ChapterMeeting> {
  const { transaction, caller } = context;
  const { meeting, today } = await getMeetingForUpdate(context, id);
  const changes = resolveChanges(meeting, input, today);
  const changedMeeting = { ...meeting, ...changes };
  if (isDeepStrictEqual(meeting, changedMeeting)) return meeting;
  if (changes.kind !== 'cancelled') await assertStartAvailable(transaction, changedMeeting);

  const system = getSystemTransaction(context);
  const [, , savedMeeting] = await runPipelined([
    repository.updateMeeting(transaction, id, { ...changes, changedBy: caller.id }),
    // The defaults may have changed while the meeting was moved or cancelled.
    changes.kind === 'regular' && scheduleRepository.moveMeetingsToDefaults(system, meeting.chapterId),
    getMeeting(transaction, id),
    meeting.hasAttendance && updateAttendancePoints(system, changedMeeting),
  ]);
  if (meeting.date >= today || changes.date >= today) await announceMeeting(context, savedMeeting);
  return savedMeeting;
}

/** A member who already has this meeting's points is skipped. */
export async function awardAttendancePoints(
  system: SystemTransaction,
  { id, date }: ChapterMeeting,
  memberIds: string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const rule = await getScoringRule(system, 'attendance');
  const recipients = memberIds.map((memberId) => ({ memberId, counterpartId: null }));
  await awardPoints(system, rule, { sourceId: id, occurredOn: date, recipients });
}

async function updateAttendancePoints(system: SystemTransaction, meeting: ChapterMeeting): Promise<void> {
  const source = { kind: 'attendance', sourceId: meeting.id } as const;
  if (meeting.kind === 'cancelled') return reversePoints(system, source);
  await movePointsToDate(system, source, meeting.date);
  await awardAttendancePoints(system, meeting, await repository.listPresentMemberIds(system, meeting.id));
}

async function getScheduleForUpdate({ transaction, caller }: RequestContext, chapterId: string) {
  assertChapterAccess(caller, chapterId);
  const schedule = await scheduleRepository.lockSchedule(transaction, chapterId);
  if (!schedule) throw createNotFoundError('chapter');
  return schedule;
}

async function assertStartAvailable(
  transaction: Database,
  { id, chapterId, date, time }: CreateMeeting,
): Promise<void> {
  const meetings = await repository.listMeetings(transaction, { chapterId, from: date, to: date, order: 'asc' });
  if (meetings.some((other) => other.id !== id && other.time === time && other.kind !== 'cancelled')) {
    throw createConflictError('duplicateMeeting', 'The chapter already has a meeting at this date and time', 'date');
  }
}

function announceMeeting(context: RequestContext, meeting: ChapterMeeting): Promise<void> {
  return announceChange(context, { chapterId: meeting.chapterId, meetingId: meeting.id }, describeMeeting(meeting));
}

async function announceChange(
  context: RequestContext,
  change: ScheduleChange,
  announcement: Announcement,
): Promise<void> {
  const system = getSystemTransaction(context);
  const actorId = context.caller.id;
  const memberIds = await scheduleRepository.listRecipientIds(system, change.chapterId, actorId);
  const notification = { ...announcement, kind: 'chapterMeetingChanged', actorId, targetId: change.meetingId } as const;
  const notifications = memberIds.map((memberId) => ({ memberId, ...notification }));
  const mailPayloads = memberIds.map((memberId) => ({ memberId, ...change }));
  await runPipelined([notifyMembers(system, notifications), enqueueJobs(system, sendScheduleMailJob, mailPayloads)]);
}
