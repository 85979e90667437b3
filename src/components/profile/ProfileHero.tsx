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

/** A longer name takes the card's full width, below the photo. */
const MAX_INLINE_NAME_LENGTH = 24;
/** In the title type, a word of this length would break across lines. */
const LONG_WORD = /\S{11,}/;

export function ProfileHero({ profile }: { profile: CachedProfile }): ReactNode {
  const styles = useStyles();
  const { fullName, role, tier, tierIndex = 0 } = profile;
  const isLongName = fullName.length > MAX_INLINE_NAME_LENGTH;
  const NameLayout = isLongName ? Column : Row;
  return (
    <HeroCard style={styles.card}>
      <NameLayout gap="md">
        <View style={styles.avatarRing}>
          <Avatar member={profile} size={72} />
        </View>
        <Column fill={!isLongName}>
          {role !== 'member' && (
            <AppText variant="label" color="onHeroSecondary">
              {ROLE_LABELS[role]}
            </AppText>
          )}
          <AppText variant={isLongName || LONG_WORD.test(fullName) ? 'heading' : 'title'} color="onHero" role="heading">
            {fullName}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {joinDetails(profile.businessName, profile.city)}
          </AppText>
        </Column>
      </NameLayout>
      <Row wrap>
        <Pill label={CATEGORY_LABELS[profile.category]} tone="primary" />
        <Pill {...MEMBER_STATUS_PILLS[profile.status]} icon={profile.status === 'active' ? 'checkmark' : undefined} />
        {tier !== undefined && <TierBadge tier={tier} tierIndex={tierIndex} />}
      </Row>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  avatarRing: { alignSelf: 'flex-start', padding: 3, borderRadius: RADII.pill, backgroundColor: colors.heroTrack },
}));
