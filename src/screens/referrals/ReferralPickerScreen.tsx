import type { ReactNode } from 'react';

import { Byline } from '@/components/activity/Byline';
import { TextPreview } from '@/components/activity/TextPreview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { REFERRAL_STATUSES } from '@/constants/referrals';
import { usePickerResult } from '@/hooks/usePickerResult';
import { useThankableReferrals } from '@/hooks/useReferrals';
import type { Referral } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

/** Lists the received referrals that a thank-you note can link. */
export function ReferralPickerScreen({ route, navigation }: ScreenProps<'ReferralPicker'>): ReactNode {
  const { giver, callbackId } = route.params;
  const selectReferral = usePickerResult<Referral>(callbackId);
  const query = useThankableReferrals();
  // Filtered on the phone, so that one cached list serves every giver offline.
  const referrals = query.data?.filter(({ giverId }) => !giver || giverId === giver.id);
  const emptyState: EmptyStateProps = {
    icon: 'link',
    title: 'No referral to link',
    message: `None${giver ? ` from ${giver.fullName}` : ''} is waiting for your thanks. You can send the note without one.`,
    action: { label: 'Back to the note', onPress: () => navigation.goBack() },
  };

  return (
    <Screen header={<ScreenHeader title="Link a referral" />}>
      <QueryList
        query={{ ...query, data: referrals }}
        getKey={({ id }) => id}
        renderItem={(referral) => (
          <Card onPress={() => selectReferral(referral)}>
            <Column gap="xs">
              <AppText variant="bodyStrong">{referral.contactName}</AppText>
              <TextPreview text={referral.need} />
            </Column>
            <Row>
              <Byline member={referral.giver} date={referral.occurredOn} isSelfReferral={referral.type === 'self'} />
              <Pill {...REFERRAL_STATUSES[referral.status]} />
            </Row>
          </Card>
        )}
        empty={query.nextPage ? null : emptyState}
      />
    </Screen>
  );
}
