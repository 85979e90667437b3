import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { RADII, SPACING } from '@/constants/theme';

import { AccentBackground } from './AccentBackground';
import { RingMarkDisc } from './RingMarkDisc';
import { Scrim } from './Scrim';

const HEIGHT_TO_WINDOW_WIDTH = 0.44;
const MAX_SLIDE_HEIGHT = 280;
const IMAGE_FADE_MS = 150;

interface HighlightSlideProps {
  title: string;
  caption: string;
  imageUri: string | undefined;
}

export function useSlideHeight(): number {
  return Math.min(MAX_SLIDE_HEIGHT, Math.round(useWindowDimensions().width * HEIGHT_TO_WINDOW_WIDTH));
}

/**
 * The brand's green shows until the image has loaded. A slide without an image is the brand's gold, which sets it
 * apart from the green score card below it. Large text makes the slide taller.
 */
export function HighlightSlide({ title, caption, imageUri }: HighlightSlideProps): ReactNode {
  const minHeight = useSlideHeight();
  const textColor = imageUri ? 'onHero' : 'onAccent';
  return (
    <View style={[styles.slide, { minHeight }]}>
      {imageUri ? <HeroBackground /> : <AccentBackground />}
      <View style={styles.mark}>
        <RingMarkDisc size={42} />
      </View>
      {imageUri && (
        <Image source={imageUri} cachePolicy="memory-disk" transition={IMAGE_FADE_MS} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.text}>
        {imageUri && <Scrim />}
        <AppText variant="heading" color={textColor} numberOfLines={2}>
          {title}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color={textColor} numberOfLines={1}>
            {caption.split('\n')[0]}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, justifyContent: 'space-between', overflow: 'hidden', borderRadius: RADII.hero },
  mark: { margin: SPACING.lg, marginBottom: SPACING.sm },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: 14 },
});
