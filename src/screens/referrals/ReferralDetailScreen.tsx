import type { ReactNode } from 'react';

import { EditActions } from '@/components/activity/EditActions';
import { MemberLinkRow } from '@/components/members/MemberLinkRow';
import { OutboxEntryBanner } from '@/components/outbox/OutboxEntryBanner';
import { ReferralStatusFooter } from '@/components/referrals/ReferralStatusFooter';
import { ReferralSummaryCard } from '@/components/referrals/ReferralSummaryCard';
import { ReferralTimeline } from '@/components/referrals/ReferralTimeline';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useDeleteReferral, useReferral } from '@/hooks/useReferrals';
import type { ScreenProps } from '@/types/navigation';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';

export function ReferralDetailScreen({ route, navigation }: ScreenProps<'ReferralDetail'>): ReactNode {
  const { id: memberId } = useCurrentMember();
  const query = useReferral(route.params.id);
  const { mutateAsync: deleteReferral } = useDeleteReferral(route.params.id);

  return (
    <Screen header={<ScreenHeader title="Referral" />} hasConnectionBanner={!query.data?.outboxEntry}>
      <QueryContent query={query} skeleton={<CardsSkeleton count={3} />}>
        {(referral) => {
          const { thankYouNote } = referral;
          const isGiver = referral.giverId === memberId;
          const counterpart = isGiver ? referral.receiver : referral.giver;
          return (
            <>
              <OutboxEntryBanner entry={referral.outboxEntry} />
              <ReferralSummaryCard referral={referral} />
              <RowGroup>
                {referral.type !== 'self' && (
                  <MemberLinkRow member={counterpart} title={`${isGiver ? 'To' : 'From'} ${counterpart.fullName}`} />
                )}
                {thankYouNote && (
                  <ListRow
                    title={`${formatRupees(thankYouNote.amountInr)} closed`}
                    subtitle="Read the thank-you note"
                    leading={<IconDisc {...ACTIVITY_ICONS.thankYouNote} size={44} />}
                    onPress={() => navigation.navigate('ThankYouNoteDetail', { id: thankYouNote.id })}
                  />
                )}
              </RowGroup>
              <ReferralTimeline referral={referral} />
              {isGiver && !referral.outboxEntry && (
                <EditActions
                  recordName="referral"
                  editableUntil={referral.editableUntil}
                  deleteConsequence={`It will be removed for good, and you will lose the ${formatCount(referral.points, 'point')} it earned.`}
                  deleteBlockedReason={thankYouNote ? 'It has a thank-you note, so it can’t be deleted.' : undefined}
                  onEdit={() => navigation.navigate('EditReferral', { referral })}
                  deleteRecord={deleteReferral}
                />
              )}
            </>
          );
        }}
      </QueryContent>
      {query.data?.receiverId === memberId && <ReferralStatusFooter referral={query.data} />}
    </Screen>
  );
}
