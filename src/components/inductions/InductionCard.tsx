import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { INDUCTION_STATUSES } from '@/constants/inductions';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import type { ListedInduction } from '@/hooks/useInductions';
import { formatDay } from '@/utils/dates';
import { formatPointsGain, getFirstName, joinDetails } from '@/utils/text';

export function InductionCard({ induction }: { induction: ListedInduction }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { id, newMember, inductedBy, email, date, points, status, outboxEntry } = induction;
  const credit =
    inductedBy.id === useCurrentMember().id ? formatPointsGain(points) : `by ${getFirstName(inductedBy.fullName)}`;

  return (
    <Card onPress={() => navigation.navigate('InductionDetail', { id })}>
      <Row gap="md">
        <Avatar member={newMember} size={40} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {newMember.fullName}
          </AppText>
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {newMember.businessName || email}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <AppText variant="caption" color="textTertiary">
          {joinDetails(formatDay(date, today), credit)}
        </AppText>
        <OutboxPill entry={outboxEntry} fallback={<Pill {...INDUCTION_STATUSES[status]} />} />
      </Row>
    </Card>
  );
}
