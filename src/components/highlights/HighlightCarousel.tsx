import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { Column } from '@/components/ui/Layout';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAutoAdvance } from '@/hooks/useAutoAdvance';
import type { Highlight } from '@/types/api';

import { HighlightButton } from './HighlightButton';
import { PageDots } from './PageDots';

const SLIDE_GAP = SPACING.sm;
/** How much narrower than the screen's content a slide is, so that the next one shows. */
const PEEK_WIDTH = SPACING.xl;
/** Scrolling back over more slides than this would only flicker, so the carousel jumps to the first. */
const MAX_ANIMATED_SLIDES = 4;

interface HighlightCarouselProps {
  highlights: Highlight[];
  /** False while the screen is scrolled past the carousel. */
  isVisible: boolean;
  onOpen(highlight: Highlight): void;
}

/** Advances by itself until the member touches it. Its parent has the screen margin as padding. */
export function HighlightCarousel({ highlights, isVisible, onOpen }: HighlightCarouselProps): ReactNode {
  const listRef = useRef<FlatList<Highlight>>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const slideCount = highlights.length;
  const isPaged = slideCount > 1;
  const slideWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN - (isPaged ? PEEK_WIDTH : 0);
  const pageWidth = slideWidth + SLIDE_GAP;

  useAutoAdvance(isPaged && isVisible && !isTouched, () => {
    const nextIndex = (currentIndex + 1) % slideCount;
    const animated = currentIndex - nextIndex <= MAX_ANIMATED_SLIDES;
    listRef.current?.scrollToOffset({ offset: nextIndex * pageWidth, animated });
  });

  // Unfolding the phone or splitting its screen changes pageWidth, which would leave the list between two slides.
  const alignCurrentSlide = useEffectEvent((width: number) =>
    listRef.current?.scrollToOffset({ offset: currentIndex * width, animated: false }),
  );
  useEffect(() => {
    alignCurrentSlide(pageWidth);
  }, [pageWidth]);

  const updateCurrentIndex = (offset: number) =>
    setCurrentIndex(Math.max(0, Math.min(Math.round(offset / pageWidth), slideCount - 1)));

  return (
    <Column gap="sm">
      <FlatList
        ref={listRef}
        aria-label="Chapter highlights"
        horizontal
        data={highlights}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <HighlightButton
            highlight={item}
            label={`${item.title}, highlight ${index + 1} of ${slideCount}`}
            width={slideWidth}
            onPress={() => onOpen(item)}
          />
        )}
        ItemSeparatorComponent={SlideGap}
        getItemLayout={(_, index) => ({ index, length: pageWidth, offset: SCREEN_MARGIN + index * pageWidth })}
        initialNumToRender={2}
        windowSize={5}
        scrollEnabled={isPaged}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateCurrentIndex(nativeEvent.contentOffset.x)}
        onTouchStart={() => setIsTouched(true)}
        onScrollBeginDrag={() => setIsTouched(true)}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {isPaged && <PageDots pageCount={slideCount} currentIndex={currentIndex} />}
    </Column>
  );
}

function SlideGap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN },
  gap: { width: SLIDE_GAP },
});
