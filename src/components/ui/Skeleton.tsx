import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Card } from './Card';
import { Divider } from './Divider';
import { Column, Row } from './Layout';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;

/** Pulses its blocks, except under Reduce Motion, and reads as "Loading". `QueryFallback` wraps a skeleton in it. */
export function SkeletonPulse({ children }: PropsWithChildren): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible aria-label="Loading" aria-busy style={[styles.pulse, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = 6,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

export function HeroSkeleton({ height = 132 }: { height?: number }): ReactNode {
  return <SkeletonBlock height={height} radius={RADII.hero} />;
}

export function RowsSkeleton({ count = 6 }: { count?: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={42} height={42} radius={RADII.pill} />
          <Column fill gap="sm">
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="80%" />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

export function CardsSkeleton({ count = 4 }: { count?: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <SkeletonBlock width="50%" height={16} />
      <SkeletonBlock width="85%" />
      <Divider />
      <Row>
        <SkeletonBlock width={30} height={30} radius={RADII.pill} />
        <SkeletonBlock width="40%" />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({ pulse: { gap: SPACING.md }, row: { paddingVertical: SPACING.md } });
