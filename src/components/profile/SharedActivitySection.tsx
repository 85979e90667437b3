import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import type { CachedProfile } from '@/hooks/useMembers';
import type { SharedActivity } from '@/types/api';
import { formatDay } from '@/utils/dates';
import { toMemberSummary } from '@/utils/memberSummary';
import { formatRupees } from '@/utils/money';
import { formatCount, getFirstName } from '@/utils/text';

/** What has passed between the signed-in member and the member of `profile`. */
export function SharedActivitySection({
  profile,
  fallback,
}: {
  profile: CachedProfile;
  fallback: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const openForm = () => navigation.navigate('OneToOneForm', { withMember: toMemberSummary(profile) });
  return (
    <>
      <SectionHeading trailing={<TextButton label="Log a 1-to-1" isInline onPress={() => runIfActive(openForm)} />}>
        Between you
      </SectionHeading>
      {profile.sharedActivity ? (
        <ActivityRows activity={profile.sharedActivity} firstName={getFirstName(profile.fullName)} />
      ) : (
        fallback
      )}
    </>
  );
}

function ActivityRows({ activity, firstName }: { activity: SharedActivity; firstName: string }): ReactNode {
  const today = useToday();
  const { referralsGivenCount, referralsReceivedCount, lastOneToOneDate } = activity;
  const referralCount = referralsGivenCount + referralsReceivedCount;
  const meetingTotal = activity.oneToOneCount === 1 ? 'Met once' : `Met ${activity.oneToOneCount} times`;
  const businessTotals = [
    { amountInr: activity.businessGeneratedInr, label: `Business you generated for ${firstName}` },
    { amountInr: activity.businessClosedInr, label: `Business you closed through ${firstName}` },
  ].filter(({ amountInr }) => Number(amountInr) > 0);

  return (
    <RowGroup>
      {referralCount > 0 && (
        <ListRow
          leading={<IconDisc {...ACTIVITY_ICONS.referral} />}
          title={formatCount(referralCount, 'referral')}
          subtitle={`You gave ${referralsGivenCount} and received ${referralsReceivedCount}`}
        />
      )}
      {businessTotals.map(({ amountInr, label }) => (
        <ListRow
          key={label}
          leading={<IconDisc {...ACTIVITY_ICONS.thankYouNote} />}
          title={formatRupees(amountInr)}
          subtitle={label}
        />
      ))}
      <ListRow
        leading={<IconDisc {...ACTIVITY_ICONS.oneToOne} />}
        title={lastOneToOneDate ? meetingTotal : 'No 1-to-1 yet'}
        subtitle={
          lastOneToOneDate
            ? `Last 1-to-1: ${formatDay(lastOneToOneDate, today)}`
            : `Meet ${firstName} to learn who to refer`
        }
      />
    </RowGroup>
  );
}
