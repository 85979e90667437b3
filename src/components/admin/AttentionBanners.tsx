import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useCurrentMember';
import type { AdminOverview } from '@/types/api';
import { countDaysUntil, formatDate, formatDayDistance } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const DELETION_WARNING_DAYS = 7;

export function AttentionBanners({ overview }: { overview: AdminOverview }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { unmarkedMeeting } = overview;
  const { expiring, pendingApproval } = overview.memberCounts;
  const { nextDueOn } = overview.deletionRequests;
  const isDeletionDue = nextDueOn !== null && countDaysUntil(nextDueOn, today) <= DELETION_WARNING_DAYS;
  if (!isDeletionDue && !unmarkedMeeting && expiring + pendingApproval === 0) return null;

  return (
    <Column gap="sm">
      {isDeletionDue && (
        <Banner
          tone="danger"
          icon="trash-outline"
          message={`A deletion request is due ${formatDayDistance(nextDueOn, today)}`}
          onPress={() => navigation.navigate('DeletionRequests')}
        />
      )}
      {expiring > 0 && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={`${formatCount(expiring, 'membership expires', 'memberships expire')} in the next 30 days`}
          onPress={() => navigation.navigate('AdminMembers', { filter: 'expiring' })}
        />
      )}
      {pendingApproval > 0 && (
        <Banner
          tone="warning"
          icon="person-add-outline"
          message={`${formatCount(pendingApproval, 'induction needs', 'inductions need')} approval`}
          onPress={() => navigation.navigate('AdminMembers', { filter: 'invited' })}
        />
      )}
      {unmarkedMeeting && (
        <Banner
          tone="warning"
          icon="checkbox-outline"
          message={`${unmarkedMeeting.hasAttendance ? 'Finish' : 'Take'} the roll call for ${formatDate(unmarkedMeeting.date, 'd MMM')}`}
          onPress={() => navigation.navigate('RollCall', { meetingId: unmarkedMeeting.id })}
        />
      )}
    </Column>
  );
}
