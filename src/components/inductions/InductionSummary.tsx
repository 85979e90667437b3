import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MemberLinkRow } from '@/components/members/MemberLinkRow';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { INDUCTION_STATUSES } from '@/constants/inductions';
import type { ListedInduction } from '@/hooks/useInductions';
import { formatDate } from '@/utils/dates';
import { formatPointsGain } from '@/utils/text';

export function InductionSummary({ induction }: { induction: ListedInduction }): ReactNode {
  const navigation = useNavigation();
  const { newMember, inductedBy, email, date, status, outboxEntry } = induction;
  const pointsGain = formatPointsGain(induction.points);
  return (
    <>
      <Card>
        <Column align="center" gap="sm">
          <Avatar member={newMember} size={72} />
          <AppText variant="heading" align="center" selectable>
            {newMember.fullName}
          </AppText>
          <OutboxPill entry={outboxEntry} fallback={<Pill {...INDUCTION_STATUSES[status]} />} />
          {!outboxEntry && (
            <AppText variant="caption" color="textSecondary" align="center">
              {INDUCTION_STATUSES[status].message}
            </AppText>
          )}
        </Column>
        {status === 'joined' && (
          <Button
            label="View profile"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Profile', { memberId: newMember.id })}
          />
        )}
      </Card>
      <RowGroup>
        <MemberLinkRow member={inductedBy} title={`Inducted by ${inductedBy.fullName}`} />
        {email && <DetailRow label="Email" value={email} />}
        <DetailRow label="Date" value={formatDate(date, 'EEE d MMM yyyy')} />
        {pointsGain && <DetailRow label="Earned" value={pointsGain} />}
      </RowGroup>
    </>
  );
}
