import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useCurrentMember';
import type { MemberSummary } from '@/types/api';
import { formatDay } from '@/utils/dates';

interface BylineProps {
  member: MemberSummary;
  date: string;
  isSelfReferral: boolean;
}

/** The other party and the date, at the foot of a card. A long name is cut, and the date moves below it. */
export function Byline({ member, date, isSelfReferral }: BylineProps): ReactNode {
  const today = useToday();
  return (
    <Row fill>
      <Avatar member={member} size={30} />
      <Row fill wrap gap="xs" style={styles.text}>
        <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.name}>
          {`${isSelfReferral ? 'Self referral' : member.fullName} ·`}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {formatDay(date, today)}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { rowGap: 0 }, name: { flexShrink: 1 } });
