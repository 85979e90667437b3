import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { NEXT_REFERRAL_STEPS, REFERRAL_HEATS, REFERRAL_STATUSES } from '@/constants/referrals';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { useReferralStatusAction, type ListedReferral } from '@/hooks/useReferrals';
import { formatDay } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { isReferralOpen } from '@/utils/referrals';

export function ReferralCard({ referral }: { referral: ListedReferral }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isReceiver = referral.receiverId === useCurrentMember().id;
  const statusAction = useReferralStatusAction(referral);
  const counterpart = isReceiver ? referral.giver : referral.receiver;
  const nextStep = isReceiver ? NEXT_REFERRAL_STEPS[referral.status] : undefined;
  const openDetail = () => navigation.navigate('ReferralDetail', { id: referral.id });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <Row justify="space-between" wrap>
          <AppText variant="bodyStrong" style={styles.shrinkable}>
            {referral.contactName}
          </AppText>
          <Row>
            {isReferralOpen(referral) && <Pill {...REFERRAL_HEATS[referral.heat]} />}
            <OutboxPill entry={referral.outboxEntry} fallback={<Pill {...REFERRAL_STATUSES[referral.status]} />} />
          </Row>
        </Row>
        <AppText color="textSecondary" numberOfLines={2}>
          {referral.need}
        </AppText>
      </Touchable>
      <Divider />
      <Row>
        <Touchable onPress={openDetail} style={styles.counterpart}>
          <Avatar member={counterpart} size={30} />
          <AppText variant="caption" color="textTertiary" numberOfLines={2} style={styles.shrinkable}>
            {`${referral.type === 'self' ? 'Self referral' : counterpart.fullName} · ${formatDay(referral.occurredOn, today)}`}
          </AppText>
        </Touchable>
        {nextStep && (
          <Button
            label={nextStep.label}
            variant="secondary"
            size="small"
            onPress={() => statusAction.run(nextStep.status)}
          />
        )}
        {isReceiver && referral.status === 'inProgress' && (
          <Button
            label="Close"
            accessibilityLabel="Close as won or lost"
            variant="secondary"
            size="small"
            onPress={openDetail}
          />
        )}
        {referral.thankYouNote && (
          <AppText variant="bodyStrong" isTabular>
            {formatRupees(referral.thankYouNote.amountInr)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.sm },
  summary: { gap: 6, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  counterpart: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
});
