import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ATTENDANCE_SEND_DELAY_MS } from '@/constants/timings';
import { useOutboxContext } from '@/context/OutboxContext';
import { buildAttendanceWrite, type AttendanceWrite } from '@/services/api/attendance';
import { playSelectionHaptic, showError, showSuccess } from '@/services/feedback';
import { findAttendanceEntry, mergeAttendanceWrite } from '@/services/outbox/attendanceEntries';
import type { AttendanceMark, MarkAttendance, RollCall, RollCallMeeting, RollCallMember } from '@/types/api';
import type { OutboxEntry } from '@/types/outbox';
import { isExpectedOn, resolveMark, resolveMarks } from '@/utils/rollCall';

import { attendanceKeys } from './useAttendance';
import { useRunIfActive } from './useCurrentMember';
import { useSubmitWrite } from './useOutbox';

const SAVED_MESSAGE = 'Attendance saved';

export interface MemberMarkOptions {
  member: RollCallMember;
  meetingId: string;
  meetingDate: string;
  savedMark: AttendanceMark | undefined;
}

/** One member's mark, unsent changes included. Its component re-renders only when that mark changes. */
export function useMemberMark({
  member,
  meetingId,
  meetingDate,
  savedMark,
}: MemberMarkOptions): AttendanceMark | undefined {
  return useStore(useOutboxContext().store, ({ entries }) =>
    resolveMark(member, meetingDate, savedMark, findAttendanceEntry(entries, meetingId)?.body),
  );
}

/** The running totals of a roll call, unsent changes included. */
export function useRollCallProgress(
  members: RollCallMember[],
  meeting: RollCallMeeting,
): { marks: AttendanceMark[]; unmarkedCount: number; entry: OutboxEntry | undefined } {
  const entry = useStore(useOutboxContext().store, ({ entries }) => findAttendanceEntry(entries, meeting.id));
  const marks = resolveMarks(members, meeting, entry?.body);
  const unmarkedMembers = members.filter((member) => !marks[member.id] && isExpectedOn(member, meeting.date));
  return { marks: Object.values(marks), unmarkedCount: unmarkedMembers.length, entry };
}

/** Returns a function that stores a change in the outbox at once. `useAttendanceSync` sends it. */
export function useMarkAttendance(meetingId: string, meetingDate: string): (changes: MarkAttendance) => void {
  const { store } = useOutboxContext();
  const runIfActive = useRunIfActive('admin');
  return (changes) =>
    runIfActive(() => {
      playSelectionHaptic();
      const write = buildAttendanceWrite(meetingId, meetingDate, changes);
      const { updateEntries } = store.getState();
      // Merged inside the update, so that a tap made during the previous tap's disk write builds on it.
      updateEntries((entries) => mergeAttendanceWrite(entries, write)).catch(showError);
    });
}

/** Sends the meeting's marks after a pause in the taps, and on leaving the screen. */
export function useAttendanceSync(meetingId: string): void {
  const { outbox, store } = useOutboxContext();
  useEffect(() => {
    let sendTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ entries }, previous) => {
      const entry = findAttendanceEntry(entries, meetingId);
      if (entry?.status !== 'pending' || previous.entries.includes(entry)) return;
      clearTimeout(sendTimer);
      sendTimer = setTimeout(outbox.replay, ATTENDANCE_SEND_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(sendTimer);
      void outbox.replay();
    };
  }, [meetingId, outbox, store]);
}

/** Copies marks into the cached roll calls once the server confirms them, because the next tap replaces their entry. */
export function useCacheSentMarks(): void {
  const { store } = useOutboxContext();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      store.subscribe(({ entries }, previous) => {
        for (const { id, kind, status } of previous.entries) {
          const entry = findAttendanceEntry(entries, id);
          if (kind !== 'markAttendance' || status !== 'pending' || entry?.status !== 'sent') continue;
          queryClient.setQueriesData<RollCall>(
            { queryKey: attendanceKeys.rollCalls },
            (rollCall) => rollCall && applyWrite(rollCall, entry),
          );
        }
      }),
    [queryClient, store],
  );
}

/** Returns a function that sends the meeting's unsent marks now, and shows the outcome. */
export function useSaveAttendance(meetingId: string, members: RollCallMember[]): () => Promise<void> {
  const { store } = useOutboxContext();
  const submitWrite = useSubmitWrite();
  return async () => {
    // An update that changes nothing waits for the taps that are still being stored.
    await store.getState().updateEntries((entries) => entries);
    const entry = findAttendanceEntry(store.getState().entries, meetingId);
    if (!entry || entry.status === 'sent') return showSuccess(SAVED_MESSAGE);

    // A mark for someone who has since left the chapter would fail the whole entry.
    const marks = entry.body.marks.filter(({ memberId }) => members.some(({ id }) => id === memberId));
    await submitWrite({ ...entry, body: { ...entry.body, marks } }, () => SAVED_MESSAGE);
  };
}

function applyWrite({ members, meetings }: RollCall, { id, body }: AttendanceWrite): RollCall {
  const applyMarks = (meeting: RollCallMeeting) => ({ ...meeting, marks: resolveMarks(members, meeting, body) });
  return { members, meetings: meetings.map((meeting) => (meeting.id === id ? applyMarks(meeting) : meeting)) };
}
