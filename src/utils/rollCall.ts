import type { AttendanceMark, MarkAttendance, RollCallMeeting, RollCallMember } from '@/types/api';

/** Today's meeting, or else the latest one before it. `meetings` is in date order. */
export function findCurrentMeeting(meetings: RollCallMeeting[], today: string): RollCallMeeting | undefined {
  return meetings.filter(({ date, kind }) => date <= today && kind !== 'cancelled').at(-1);
}

/** Whether "Rest are present" includes the member. The server decides; this draws the result before it answers. */
export function isExpectedOn({ joinedOn, membershipExpiry }: RollCallMember, date: string): boolean {
  return joinedOn <= date && date <= membershipExpiry;
}

/** Combines two requests into one. Where both mark a member, `later` wins. */
export function mergeMarkChanges(earlier: MarkAttendance | undefined, later: MarkAttendance): MarkAttendance {
  const laterMemberIds = later.marks.map(({ memberId }) => memberId);
  const keptMarks = earlier?.marks.filter(({ memberId }) => !laterMemberIds.includes(memberId)) ?? [];
  return { ...earlier, ...later, marks: [...keptMarks, ...later.marks] };
}

/** The mark that the member has once `changes` is applied over `savedMark`. */
export function resolveMark(
  member: RollCallMember,
  meetingDate: string,
  savedMark: AttendanceMark | undefined,
  changes: MarkAttendance | undefined,
): AttendanceMark | undefined {
  const change = changes?.marks.find(({ memberId }) => memberId === member.id);
  const defaultMark = changes?.markRestPresent && isExpectedOn(member, meetingDate) ? 'present' : undefined;
  return (change ? change.mark : savedMark) ?? defaultMark;
}

export function resolveMarks(
  members: RollCallMember[],
  meeting: RollCallMeeting,
  changes: MarkAttendance | undefined,
): RollCallMeeting['marks'] {
  const marks: RollCallMeeting['marks'] = {};
  for (const member of members) {
    const mark = resolveMark(member, meeting.date, meeting.marks[member.id], changes);
    if (mark) marks[member.id] = mark;
  }
  return marks;
}
