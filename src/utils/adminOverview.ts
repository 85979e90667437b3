import type { AdminArea } from '@/constants/adminAreas';
import { WEEKDAY_NAMES } from '@/constants/meetings';
import type { AdminOverview } from '@/types/api';

import { formatDay, formatDayDistance, formatTime } from './dates';
import { joinDetails } from './text';

export type AdminAreaSubtitles = Partial<Record<AdminArea['screen'], string>>;

/** The current state of each admin area that has one. */
export function describeAdminAreas(overview: AdminOverview, today: string): AdminAreaSubtitles {
  const { active, invited, expired } = overview.memberCounts;
  const { live, scheduled } = overview.highlightCounts;
  const { openCount, nextDueOn } = overview.deletionRequests;
  return {
    AdminMembers: joinDetails(
      `${active} active`,
      invited > 0 && `${invited} invited`,
      expired > 0 && `${expired} expired`,
    ),
    RollCall: describeRollCall(overview.unmarkedMeeting, today),
    Highlights: joinDetails(`${live || 'None'} live`, scheduled > 0 && `${scheduled} scheduled`),
    MeetingSettings: `${WEEKDAY_NAMES[overview.defaultWeekday]}s, ${formatTime(overview.defaultTime)}`,
    DeletionRequests: joinDetails(
      `${openCount || 'None'} open`,
      nextDueOn && `due ${formatDayDistance(nextDueOn, today)}`,
    ),
  };
}

function describeRollCall(meeting: AdminOverview['unmarkedMeeting'], today: string): string | undefined {
  if (!meeting) return undefined;
  const day = formatDay(meeting.date, today);
  return meeting.hasAttendance ? `${day} · ${meeting.unmarkedCount} still to mark` : `${day} is not marked yet`;
}
