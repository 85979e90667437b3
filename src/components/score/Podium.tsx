import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { LeaderboardEntry } from '@/types/api';
import { getNameLineCount } from '@/utils/lineBreaks';
import { describeLeaderboardEntry } from '@/utils/score';
import { formatNumber } from '@/utils/text';

export const PODIUM_SIZE = 3;
const FIRST_AVATAR_SIZE = 72;
const NAME_LINE_LENGTH = 12;
const AVATAR_SIZE = 54;

interface PodiumProps {
  /** Up to PODIUM_SIZE members who have points, in rank order. */
  entries: LeaderboardEntry[];
  onSelect(memberId: string): void;
}

export function Podium({ entries, onSelect }: PodiumProps): ReactNode {
  const styles = useStyles();
  if (entries.length === 0) return <EmptyPodium />;

  const [first, second, third] = entries;
  const leftToRight = first && second && third ? [second, first, third] : entries;
  return (
    <HeroCard style={styles.podium}>
      {leftToRight.map((entry) => (
        <PodiumEntry key={entry.memberId} entry={entry} onPress={() => onSelect(entry.memberId)} />
      ))}
    </HeroCard>
  );
}

/** Size and colour follow the rank, not the position, so tied members look alike. */
function PodiumEntry({ entry, onPress }: { entry: LeaderboardEntry; onPress(): void }): ReactNode {
  const styles = useStyles();
  const isFirst = entry.rank === 1;
  return (
    <Touchable aria-label={describeLeaderboardEntry(entry)} onPress={onPress} style={styles.entry}>
      <View style={[styles.ring, isFirst && styles.firstRing]}>
        <Avatar member={entry} size={isFirst ? FIRST_AVATAR_SIZE : AVATAR_SIZE} />
      </View>
      <View style={[styles.rank, isFirst && styles.firstRank]}>
        <AppText variant="badge" color="onAccent" isFixedSize>
          {entry.rank}
        </AppText>
      </View>
      <AppText
        variant="captionStrong"
        color="onHero"
        align="center"
        numberOfLines={getNameLineCount(entry.fullName, NAME_LINE_LENGTH)}
        style={[styles.line, styles.name]}
      >
        {entry.fullName}
      </AppText>
      <AppText variant="heading" color="onHero">
        {formatNumber(entry.points)}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary" numberOfLines={1} style={styles.line}>
        {entry.tier}
      </AppText>
    </Touchable>
  );
}

function EmptyPodium(): ReactNode {
  return (
    <HeroCard style={useStyles().empty}>
      <Icon name="trophy" size={36} color="accent" />
      <AppText variant="heading" color="onHero" align="center">
        The podium is open
      </AppText>
      <AppText variant="caption" color="onHeroSecondary" align="center">
        No one has scored yet. Give a referral to take the lead.
      </AppText>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  podium: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  empty: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
  entry: { flex: 1, alignItems: 'center', gap: 2 },
  line: { maxWidth: '100%' },
  name: { flexGrow: 1 },
  ring: {
    marginTop: FIRST_AVATAR_SIZE - AVATAR_SIZE,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.heroTrack,
  },
  firstRing: { marginTop: 0, borderColor: colors.accent },
  rank: {
    width: 22,
    height: 22,
    marginTop: -16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onHero,
  },
  firstRank: { backgroundColor: colors.accent },
}));
