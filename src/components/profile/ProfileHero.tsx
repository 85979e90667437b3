import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TierBadge } from '@/components/score/TierBadge';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { CATEGORY_LABELS, MEMBER_STATUS_PILLS, ROLE_LABELS } from '@/constants/members';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { CachedProfile } from '@/hooks/useMembers';
import { joinDetails } from '@/utils/text';

/** A longer name is set in the smaller heading type. */
const MAX_TITLE_LENGTH = 20;

export function ProfileHero({ profile }: { profile: CachedProfile }): ReactNode {
  const styles = useStyles();
  const { fullName, role, tier, tierIndex = 0 } = profile;
  return (
    <HeroCard style={styles.card}>
      <Row gap="md">
        <View style={styles.avatarRing}>
          <Avatar member={profile} size={72} />
        </View>
        <Column fill gap="xs">
          <AppText variant={fullName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} color="onHero" role="heading">
            {fullName}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {joinDetails(profile.businessName, profile.city)}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        {role !== 'member' && <Pill label={ROLE_LABELS[role]} tone="warning" icon="star" />}
        <Pill label={CATEGORY_LABELS[profile.category]} tone="primary" />
        <Pill {...MEMBER_STATUS_PILLS[profile.status]} icon={profile.status === 'active' ? 'checkmark' : undefined} />
        {tier !== undefined && <TierBadge tier={tier} tierIndex={tierIndex} />}
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  avatarRing: { padding: 3, borderRadius: RADII.pill, backgroundColor: colors.heroTrack },
}));
