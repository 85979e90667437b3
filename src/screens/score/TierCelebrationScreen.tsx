import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Layout';
import { RingMark } from '@/components/ui/RingMark';
import { Sheet } from '@/components/ui/Sheet';
import { TIER_TONES } from '@/constants/scoring';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/types/navigation';
import { formatTierGap } from '@/utils/score';
import { formatCount, getFirstName } from '@/utils/text';

const ENTRY_SPRING = { duration: 900, dampingRatio: 0.55, reduceMotion: ReduceMotion.System };

export function TierCelebrationScreen({ route, navigation }: ScreenProps<'TierCelebration'>): ReactNode {
  const { standing } = route.params;
  const progress = useSharedValue(0);
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 90}deg` }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, ENTRY_SPRING));
  }, [progress]);

  return (
    <Sheet
      title={`You’ve reached ${standing.tier}`}
      subtitle={`Well done, ${getFirstName(standing.fullName)}. Your chapter is stronger for it.`}
      footer={<Button label="Keep going" onPress={navigation.goBack} />}
    >
      <HeroCard style={styles.card}>
        <Animated.View style={medalStyle}>
          <RingMark size={168} color="onHeroSecondary" dotRadius={4.5} />
          <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
            <IconDisc icon="medal" tone={TIER_TONES[standing.tierIndex]} size={96} />
          </Column>
        </Animated.View>
        <Column align="center">
          <AppText variant="title" color="onHero">
            {formatCount(standing.lifetimePoints, 'point')}
          </AppText>
          <AppText color="onHeroSecondary">{formatTierGap(standing)}</AppText>
        </Column>
      </HeroCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl } });
