import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ROLE_LABELS } from '@/constants/members';
import { useCurrentMember, useNeedsBusinessDetails, useToday } from '@/hooks/useCurrentMember';
import { useFilteredOutboxEntries } from '@/hooks/useOutbox';
import { useWaitingGroups } from '@/hooks/useWaitingGroups';
import type { Home } from '@/types/api';
import { countDaysUntil, formatDayDistance } from '@/utils/dates';
import { formatCount, getFirstName } from '@/utils/text';

import { HomeSection } from './HomeSection';
import { WaitingGroupRow } from './WaitingGroupRow';

const EXPIRY_WARNING_DAYS = 30;

/** What the member has to act on. The outbox, membership and profile rows need no answer from the server. */
export function WaitingSection({ home }: { home: Home | undefined }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { membershipExpiry } = useCurrentMember();
  const needsBusinessDetails = useNeedsBusinessDetails();
  const failedCount = useFilteredOutboxEntries(({ status }) => status === 'failed').length;
  const daysUntilExpiry = countDaysUntil(membershipExpiry, today);
  const isActive = daysUntilExpiry >= 0;
  const waitingGroups = useWaitingGroups(home?.waitingGroups);
  const contact = home?.renewalContact;

  return (
    <HomeSection label="Waiting for you">
      {failedCount > 0 && (
        <ListRow
          title={`${formatCount(failedCount, 'item')} couldn’t be sent`}
          subtitle="Edit, retry or discard"
          leading={<IconDisc icon="alert-circle" tone="danger" />}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
      {isActive && daysUntilExpiry <= EXPIRY_WARNING_DAYS && (
        <ListRow
          title={`Membership ends ${formatDayDistance(membershipExpiry, today)}`}
          subtitle={`Ask ${contact ? `${getFirstName(contact.fullName)} (${ROLE_LABELS[contact.role]})` : 'your chapter'} to renew it`}
          leading={<IconDisc icon="hourglass" tone="warning" />}
          onPress={contact ? () => navigation.navigate('Profile', { memberId: contact.id }) : undefined}
        />
      )}
      {isActive && waitingGroups.map((group) => <WaitingGroupRow key={group.kind} group={group} />)}
      {needsBusinessDetails && (
        <ListRow
          title="Add your business"
          subtitle="So members can find you"
          leading={<IconDisc icon="briefcase" tone="info" />}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </HomeSection>
  );
}
