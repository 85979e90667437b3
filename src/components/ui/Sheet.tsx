import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 180 };

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The main button, which stays visible while the content scrolls. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

/** The frame of a route with `SHEET_OPTIONS`. A tap outside, a swipe down or Android's back button closes it. */
export function Sheet({ title, subtitle, footer, scrollViewRef, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    // On Android, an input on the screen behind a transparent modal keeps its focus.
    Keyboard.dismiss();
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) navigation.goBack();
      // A form that asks before discarding stays open, so the sheet always slides back.
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.backdrop, { paddingTop: top + SPACING.xl }]}
    >
      <Pressable role="button" aria-label="Close" onPress={() => navigation.goBack()} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.panel, { paddingBottom: bottom + SPACING.md }, slideStyle]}>
        <GestureDetector gesture={swipeDown}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textTertiary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
}));
