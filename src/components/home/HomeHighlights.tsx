import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HighlightCarousel } from '@/components/highlights/HighlightCarousel';
import { ImagePrefetcher } from '@/components/highlights/ImagePrefetcher';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentMember, useRunIfActive } from '@/hooks/useCurrentMember';
import { useShuffledHighlights } from '@/hooks/useShuffledHighlights';
import type { Highlight } from '@/types/api';

interface HomeHighlightsProps {
  highlights: Highlight[];
  /** A new value shuffles the slides. */
  refreshCount: number;
  isVisible: boolean;
}

export function HomeHighlights({ highlights, refreshCount, isVisible }: HomeHighlightsProps): ReactNode {
  const navigation = useNavigation();
  const slides = useShuffledHighlights(highlights, refreshCount);
  if (slides.length === 0) return <NoHighlightsRow />;
  return (
    <>
      <HighlightCarousel
        // A new order starts again from its first slide.
        key={slides.map(({ id }) => id).join()}
        highlights={slides}
        isVisible={isVisible}
        onOpen={(highlight) => navigation.navigate('HighlightDetail', { highlight })}
      />
      {slides.map(({ id, imageUrl }) => (
        <ImagePrefetcher key={id} imageUrl={imageUrl} />
      ))}
    </>
  );
}

function NoHighlightsRow(): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive('admin');
  const { role, chapterId } = useCurrentMember();
  const isLeader = role !== 'member';
  return (
    <RowGroup>
      <ListRow
        title="No chapter updates yet"
        subtitle={isLeader ? 'Add a highlight for your chapter' : 'Events and news will show here'}
        leading={<IconDisc icon="megaphone" tone={isLeader ? 'primary' : 'neutral'} />}
        onPress={isLeader ? () => runIfActive(() => navigation.navigate('NewHighlight', { chapterId })) : undefined}
      />
    </RowGroup>
  );
}
