import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ROLE_LABELS } from '@/constants/members';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { AdminMember } from '@/types/api';
import { getStatusPill } from '@/utils/adminMembers';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function MembershipHero({ member }: { member: AdminMember }): ReactNode {
  const styles = useStyles();
  const { label, date } = getHeadlineDate(member);
  return (
    <HeroCard style={styles.card}>
      <Row gap="md">
        <Avatar member={member} size={56} />
        <Column fill>
          <AppText variant="heading" color="onHero" role="heading">
            {member.fullName}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {joinDetails(ROLE_LABELS[member.role], member.businessName)}
          </AppText>
        </Column>
      </Row>
      <View style={styles.divider} />
      <Row wrap justify="space-between">
        <Column accessible>
          <AppText variant="label" color="onHeroSecondary">
            {label}
          </AppText>
          <AppText variant="title" color="onHero">
            {formatDate(date)}
          </AppText>
        </Column>
        <Pill {...getStatusPill(member)} />
      </Row>
    </HeroCard>
  );
}

function getHeadlineDate({ accessRevokedAt, status, membershipExpiry }: AdminMember): { label: string; date: string } {
  if (accessRevokedAt) return { label: 'Access ended', date: accessRevokedAt };
  return { label: status === 'expired' ? 'Membership ended' : 'Membership until', date: membershipExpiry };
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.heroTrack },
}));
