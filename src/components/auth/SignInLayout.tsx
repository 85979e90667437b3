import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Column, Row } from '@/components/ui/Layout';
import { RingMark } from '@/components/ui/RingMark';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

/** Room for an error and the main button between the focused field and the keyboard. */
const KEYBOARD_OFFSET = 140;

export function SignInLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: top }}>
      <HeroBackground />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="xxl" justify="space-between" style={styles.hero}>
          <Row gap="md">
            <RingMark size={42} color="onHero" />
            <AppText variant="heading" color="onHero" style={styles.wordmark}>
              MANDALI
            </AppText>
          </Row>
          <Column gap="md">
            <AppText variant="headline" color="onHero" isFixedSize>
              {'Good business\ngoes around.'}
            </AppText>
            <AppText color="onHeroSecondary">
              Pass referrals, thank your givers and see what your chapter earns together.
            </AppText>
          </Column>
        </Column>
        <View style={[styles.panel, { paddingBottom: bottom + SPACING.xxl }]}>{children}</View>
      </KeyboardAwareScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  wordmark: { letterSpacing: 3 },
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
