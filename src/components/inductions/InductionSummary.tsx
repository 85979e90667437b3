import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MemberLinkRow } from '@/components/members/MemberLinkRow';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { DetailRow } from '@/components/ui/DetailRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { INDUCTION_STATUSES } from '@/constants/inductions';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import type { ListedInduction } from '@/hooks/useInductions';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function InductionSummary({ induction }: { induction: ListedInduction }): ReactNode {
  const { newMember, inductedBy, email, date, points, status, outboxEntry } = induction;
  const isOwnInduction = inductedBy.id === useCurrentMember().id;
  return (
    <>
      <HeroCard>
        <Column align="center" gap="sm">
          <Avatar member={newMember} size={64} />
          <Column style={styles.identity}>
            <AppText variant="heading" color="onHero" align="center" selectable>
              {newMember.fullName}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary" align="center" selectable>
              {email}
            </AppText>
          </Column>
          <OutboxPill entry={outboxEntry} fallback={<Pill {...INDUCTION_STATUSES[status]} />} />
          {!outboxEntry && (
            <AppText variant="caption" color="onHeroSecondary" align="center">
              {INDUCTION_STATUSES[status].message}
            </AppText>
          )}
        </Column>
      </HeroCard>
      <RowGroup>
        {status === 'joined' && <MemberLinkRow member={newMember} title="View profile" />}
        <MemberLinkRow member={inductedBy} title={`Inducted by ${isOwnInduction ? 'you' : inductedBy.fullName}`} />
      </RowGroup>
      <RowGroup>
        <DetailRow label="Date" value={formatDate(date)} />
        {points > 0 && <DetailRow label="Earned" value={formatCount(points, 'point')} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ identity: { alignSelf: 'stretch' } });
