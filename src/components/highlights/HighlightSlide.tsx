import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { RingMark } from '@/components/ui/RingMark';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const HEIGHT_TO_WINDOW_WIDTH = 0.44;
const MAX_SLIDE_HEIGHT = 280;
const SCRIM_FADE_HEIGHT = 56;
const IMAGE_FADE_MS = 150;

interface HighlightSlideProps {
  title: string;
  caption: string;
  imageUri: string | undefined;
}

export function useSlideHeight(): number {
  return Math.min(MAX_SLIDE_HEIGHT, Math.round(useWindowDimensions().width * HEIGHT_TO_WINDOW_WIDTH));
}

/** The brand's colours show without an image, while it loads and if it fails. Large text makes the slide taller. */
export function HighlightSlide({ title, caption, imageUri }: HighlightSlideProps): ReactNode {
  return (
    <View style={[styles.slide, { minHeight: useSlideHeight() }]}>
      <HeroBackground />
      <View style={styles.mark}>
        <RingMark size={36} color="onHero" />
      </View>
      {imageUri && (
        <Image source={imageUri} cachePolicy="memory-disk" transition={IMAGE_FADE_MS} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.text}>
        {imageUri && <Scrim />}
        <AppText variant="heading" color="onHero" numberOfLines={2}>
          {title}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="onHero" numberOfLines={1}>
            {caption.split('\n')[0]}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Fills the text's box and fades out above it, so white text of any height stays readable on a white photo. */
function Scrim(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <LinearGradient colors={[colors.scrimStart, colors.scrimMiddle]} style={styles.scrimFade} />
      <LinearGradient colors={[colors.scrimMiddle, colors.scrimEnd]} style={StyleSheet.absoluteFill} />
    </>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, justifyContent: 'space-between', overflow: 'hidden', borderRadius: RADII.hero },
  mark: { paddingTop: SPACING.lg, paddingLeft: SPACING.lg, paddingBottom: SPACING.sm },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: 14 },
  scrimFade: { position: 'absolute', top: -SCRIM_FADE_HEIGHT, left: 0, right: 0, height: SCRIM_FADE_HEIGHT },
});
