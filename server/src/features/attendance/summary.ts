import type { AttendanceMark } from '../../database/schema.generated.js';
import type { AttendanceReport, AttendanceSummary } from './schemas.js';

const FREQUENT_ABSENCE_COUNT = 3;

export interface Attendee {
  id: string;
  fullName: string;
  photoUrl: string | null;
  joinedOn: string;
  membershipExpiry: string;
  /** False for a member who has moved away, lost access or is not approved yet. */
  isOnRoster: boolean;
}

/** By member id, the member's mark at each index of a list of meetings. */
export type MarksByMember = Map<string, (AttendanceMark | undefined)[]>;

/** Whether a meeting on `date` counts for `attendee` even without a mark. */
export function isExpectedOn({ isOnRoster, joinedOn, membershipExpiry }: Attendee, date: string): boolean {
  return isOnRoster && joinedOn <= date && date <= membershipExpiry;
}

export function calculatePercentage(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.round((100 * count) / totalCount);
}

/** Those of `heldMeetings` that count for `attendee`, each with their mark. */
export function listCountedMeetings<Meeting extends { date: string }>(
  attendee: Attendee,
  heldMeetings: Meeting[],
  marksByMember: MarksByMember,
): { meeting: Meeting; mark: AttendanceMark | null }[] {
  const marks = marksByMember.get(attendee.id) ?? [];
  return heldMeetings
    .map((meeting, index) => ({ meeting, mark: marks[index] ?? null }))
    .filter(({ meeting, mark }) => mark !== null || isExpectedOn(attendee, meeting.date));
}

export function summarizeMarks(countedMeetings: { mark: AttendanceMark | null }[]): AttendanceSummary {
  const counts = { present: 0, absent: 0, substitute: 0, excused: 0, unmarked: 0 };
  for (const { mark } of countedMeetings) counts[mark ?? 'unmarked'] += 1;
  return {
    presentCount: counts.present,
    absentCount: counts.absent,
    substituteCount: counts.substitute,
    excusedCount: counts.excused,
    unmarkedCount: counts.unmarked,
    heldMeetingCount: countedMeetings.length,
    percentage: calculatePercentage(counts.present, countedMeetings.length),
  };
}

/** One row for each of `attendees`, the turnout of each of `meetings`, and the average over both. */
export function summarizeAttendance(
  attendees: Attendee[],
  meetings: { id: string; date: string }[],
  marksByMember: MarksByMember,
): Pick<AttendanceReport, 'averagePercentage' | 'rows' | 'heldMeetings'> {
  const heldMeetings = meetings.map(({ id, date }) => ({ id, date, presentCount: 0, expectedCount: 0 }));
  const rows: AttendanceReport['rows'] = [];
  for (const attendee of attendees) {
    const countedMeetings = listCountedMeetings(attendee, heldMeetings, marksByMember);
    for (const { meeting, mark } of countedMeetings) {
      meeting.expectedCount += 1;
      if (mark === 'present') meeting.presentCount += 1;
    }
    const { id: memberId, fullName, photoUrl } = attendee;
    const summary = summarizeMarks(countedMeetings);
    const hasFrequentAbsences = summary.absentCount >= FREQUENT_ABSENCE_COUNT;
    rows.push({ memberId, fullName, photoUrl, ...summary, hasFrequentAbsences });
  }

  const presentCount = rows.reduce((sum, row) => sum + row.presentCount, 0);
  const expectedCount = rows.reduce((sum, row) => sum + row.heldMeetingCount, 0);
  return { averagePercentage: calculatePercentage(presentCount, expectedCount), rows, heldMeetings };
}
