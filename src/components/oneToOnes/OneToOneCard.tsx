import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PointsPill } from '@/components/activity/PointsPill';
import { TextPreview } from '@/components/activity/TextPreview';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ONE_TO_ONE_MODES } from '@/constants/oneToOnes';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import type { ListedOneToOne } from '@/hooks/useOneToOnes';
import { getPartner } from '@/utils/activity';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function OneToOneCard({ oneToOne }: { oneToOne: ListedOneToOne }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const partner = getPartner(oneToOne, useCurrentMember().id);
  const mode = ONE_TO_ONE_MODES[oneToOne.mode];
  return (
    <Card onPress={() => navigation.navigate('OneToOneDetail', { id: oneToOne.id })}>
      <Row gap="md">
        <Avatar member={partner} size={40} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {partner.fullName}
          </AppText>
          {partner.businessName !== '' && (
            <AppText variant="caption" color="textTertiary" numberOfLines={1}>
              {partner.businessName}
            </AppText>
          )}
        </Column>
      </Row>
      <TextPreview text={oneToOne.topics} />
      <Divider />
      <Row>
        <Icon name={mode.icon} size={16} color="textTertiary" />
        <Column fill>
          <AppText variant="caption" color="textTertiary">
            {joinDetails(mode.label, formatDay(oneToOne.date, today))}
          </AppText>
        </Column>
        <OutboxPill entry={oneToOne.outboxEntry} fallback={<PointsPill points={oneToOne.points} />} />
      </Row>
    </Card>
  );
}
