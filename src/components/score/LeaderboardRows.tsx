import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { LeaderboardEntry, Standing } from '@/types/api';
import { getNameLineCount } from '@/utils/lineBreaks';
import { describeLeaderboardEntry, formatRank, formatTierGap, hasRank } from '@/utils/score';
import { formatCount, formatNumber } from '@/utils/text';

const NAME_LINE_LENGTH = 16;

export function LeaderboardRow({ entry, onPress }: { entry: LeaderboardEntry; onPress(): void }): ReactNode {
  return (
    <Touchable aria-label={describeLeaderboardEntry(entry)} onPress={onPress} style={useStyles().row}>
      <RowContent entry={entry} title={entry.fullName}>
        {entry.tier}
      </RowContent>
    </Touchable>
  );
}

export function OwnStandingRow({ standing, onPress }: { standing: Standing; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { points, tier } = standing;
  const tierGap = formatTierGap(standing);
  const rankText = formatRank(standing);
  return (
    <Touchable
      aria-label={`You, ${rankText}, ${formatCount(points, 'point')}, ${tier}, ${tierGap}`}
      onPress={onPress}
      style={[styles.row, styles.ownRow]}
    >
      <RowContent entry={standing} title={hasRank(standing) ? 'You' : `You · ${rankText}`}>
        {tier} ·{' '}
        <AppText variant="captionStrong" color="primary">
          {tierGap}
        </AppText>
      </RowContent>
    </Touchable>
  );
}

function RowContent({
  entry,
  title,
  children,
}: PropsWithChildren<{ entry: LeaderboardEntry | Standing; title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AppText variant="bodyStrong" color="textTertiary" align="center" isTabular style={styles.rank}>
        {hasRank(entry) ? entry.rank : '–'}
      </AppText>
      <Avatar member={entry} size={40} />
      <Column fill>
        <AppText variant="bodyStrong" numberOfLines={getNameLineCount(title, NAME_LINE_LENGTH)}>
          {title}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {children}
        </AppText>
      </Column>
      <AppText variant="bodyStrong" isTabular>
        {formatNumber(entry.points)}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  ownRow: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  rank: { minWidth: 22 },
}));
