import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Byline } from '@/components/activity/Byline';
import { TextPreview } from '@/components/activity/TextPreview';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { NEXT_REFERRAL_STEPS, REFERRAL_HEATS, REFERRAL_STATUSES } from '@/constants/referrals';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCurrentMember, useRunIfActive } from '@/hooks/useCurrentMember';
import type { ListedReferral } from '@/hooks/useOutboxReferrals';
import { useReferralStatusAction } from '@/hooks/useReferrals';
import { formatRupees } from '@/utils/money';
import { isReferralOpen, isReferralThankable, toLinkedReferral } from '@/utils/referrals';

export function ReferralCard({ referral }: { referral: ListedReferral }): ReactNode {
  const navigation = useNavigation();
  const isReceiver = referral.receiverId === useCurrentMember().id;
  const counterpart = isReceiver ? referral.giver : referral.receiver;
  const openDetail = () => navigation.navigate('ReferralDetail', { id: referral.id });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <Row justify="space-between" wrap>
          <AppText variant="bodyStrong" style={styles.shrinkable}>
            {referral.contactName}
          </AppText>
          <Row>
            <OutboxPill
              entry={referral.outboxEntry}
              fallback={isReferralOpen(referral) && <Pill {...REFERRAL_HEATS[referral.heat]} />}
            />
            <Pill {...REFERRAL_STATUSES[referral.status]} />
          </Row>
        </Row>
        <TextPreview text={referral.need} />
      </Touchable>
      <Divider />
      <Row justify="flex-end" wrap>
        <Touchable onPress={openDetail} style={styles.counterpart}>
          <Byline member={counterpart} date={referral.occurredOn} isSelfReferral={referral.type === 'self'} />
        </Touchable>
        {isReceiver && <NextStepButton referral={referral} openDetail={openDetail} />}
        {referral.thankYouNote && (
          <AppText variant="bodyStrong" isTabular>
            {formatRupees(referral.thankYouNote.amountInr)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

function NextStepButton({ referral, openDetail }: { referral: ListedReferral; openDetail(): void }): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const statusAction = useReferralStatusAction(referral);
  const nextStep = NEXT_REFERRAL_STEPS[referral.status];
  const appearance = { variant: 'secondary', size: 'small' } as const;
  const openNoteForm = () =>
    navigation.navigate('ThankYouNoteForm', { toMember: referral.giver, referral: toLinkedReferral(referral) });

  if (nextStep)
    return <Button {...appearance} label={nextStep.label} onPress={() => statusAction.run(nextStep.status)} />;
  if (referral.status === 'inProgress') {
    return <Button {...appearance} label="Close" accessibilityLabel="Close as won or lost" onPress={openDetail} />;
  }
  if (!isReferralThankable(referral)) return null;
  return (
    <Button
      {...appearance}
      label={referral.type === 'self' ? 'Add the value' : 'Say thanks'}
      onPress={() => runIfActive(openNoteForm)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.sm },
  summary: { gap: 6, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  // With large text, the button wraps before the name loses this width.
  counterpart: { flexGrow: 1, flexBasis: 140, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  shrinkable: { flexShrink: 1 },
});
