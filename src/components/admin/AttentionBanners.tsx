import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import type { AdminOverview } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function AttentionBanners({ overview }: { overview: AdminOverview }): ReactNode {
  const navigation = useNavigation();
  const { unmarkedMeeting } = overview;
  const { expiring, pendingApproval } = overview.memberCounts;
  if (!unmarkedMeeting && expiring + pendingApproval === 0) return null;

  return (
    <Column gap="sm">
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
