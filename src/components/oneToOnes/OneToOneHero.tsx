import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ONE_TO_ONE_MODES } from '@/constants/oneToOnes';
import { SPACING } from '@/constants/theme';
import type { OneToOne } from '@/types/api';
import { formatDate } from '@/utils/dates';

const AVATAR_SIZE = 64;

export function OneToOneHero({ oneToOne }: { oneToOne: OneToOne }): ReactNode {
  const mode = ONE_TO_ONE_MODES[oneToOne.mode];
  return (
    <HeroCard style={styles.card}>
      <Row gap="lg">
        <Avatar member={oneToOne.fromMember} size={AVATAR_SIZE} />
        <Icon name={mode.icon} size={26} color="accent" />
        <Avatar member={oneToOne.withMember} size={AVATAR_SIZE} />
      </Row>
      <Column>
        <AppText variant="heading" color="onHero" align="center">
          {formatDate(oneToOne.date, 'EEEE, d MMM yyyy')}
        </AppText>
        <AppText color="onHeroSecondary" align="center">
          {mode.label}
        </AppText>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl } });
