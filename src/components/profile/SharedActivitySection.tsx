import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import type { MemberSummary, SharedActivity } from '@/types/api';
import { formatDayDistance } from '@/utils/dates';
import { toMemberSummary } from '@/utils/memberSummary';
import { formatRupees } from '@/utils/money';
import { formatCount, getFirstName } from '@/utils/text';

/** What has passed between the signed-in member and `member`. */
export function SharedActivitySection({
  member,
  activity,
}: {
  member: MemberSummary;
  activity: SharedActivity;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const runIfActive = useRunIfActive();
  const firstName = getFirstName(member.fullName);
  const { referralsGivenCount, referralsReceivedCount, lastOneToOneDate } = activity;
  const referralCount = referralsGivenCount + referralsReceivedCount;
  const businessTotals = [
    { amountInr: activity.businessGeneratedInr, label: `Business you generated for ${firstName}` },
    { amountInr: activity.businessClosedInr, label: `Business you closed through ${firstName}` },
  ].filter(({ amountInr }) => Number(amountInr) > 0);
  const openOneToOneForm = () => navigation.navigate('OneToOneForm', { withMember: toMemberSummary(member) });

  return (
    <>
      <SectionLabel
        trailing={<TextButton label="Log a 1-to-1" isInline onPress={() => runIfActive(openOneToOneForm)} />}
      >
        Between you
      </SectionLabel>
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
          title={lastOneToOneDate ? formatCount(activity.oneToOneCount, '1-to-1') : 'No 1-to-1 yet'}
          subtitle={
            lastOneToOneDate
              ? `Last met ${formatDayDistance(lastOneToOneDate, today)}`
              : `Meet ${firstName} to learn who to refer`
          }
        />
      </RowGroup>
    </>
  );
}
