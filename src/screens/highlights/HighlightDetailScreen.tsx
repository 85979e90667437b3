import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentBackground } from '@/components/highlights/AccentBackground';
import { RingMarkDisc } from '@/components/highlights/RingMarkDisc';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { RADII, SPACING } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentMember, useRunIfActive } from '@/hooks/useCurrentMember';
import { useImageUrl } from '@/hooks/useImageUrl';
import type { ScreenProps } from '@/types/navigation';

const PLACEHOLDER_ASPECT_RATIO = 16 / 9;
/** A taller image is fitted inside this shape, so that its caption stays within reach. */
const MIN_ASPECT_RATIO = 9 / 20;

export function HighlightDetailScreen({ route, navigation }: ScreenProps<'HighlightDetail'>): ReactNode {
  const { highlight } = route.params;
  const { title, caption } = highlight;
  const { sharing } = useDependencies();
  const { role, chapterName } = useCurrentMember();
  const runIfActive = useRunIfActive('admin');
  const imageUri = useImageUrl(highlight.imageUrl, 'slide');
  const shareImage = useAsyncAction((uri: string) => sharing.shareImage(uri));
  const shareText = useAsyncAction(() => sharing.shareText([title, caption, chapterName].filter(Boolean).join('\n\n')));

  // The form replaces this screen, whose copy of the highlight an edit would make stale.
  const openForm = () => runIfActive(() => navigation.replace('EditHighlight', { highlight }));
  const editButton = role !== 'member' && <IconButton icon="create-outline" label="Edit" onPress={openForm} />;

  return (
    <Screen header={<ScreenHeader title="Highlight" trailing={editButton} />}>
      <ScrollContent>
        <FullImage imageUri={imageUri} title={title} />
        <Column gap="xs">
          <SectionLabel>{chapterName}</SectionLabel>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </Column>
        {caption !== '' && (
          <AppText color="textSecondary" selectable>
            {caption}
          </AppText>
        )}
      </ScrollContent>
      <ScreenFooter>
        {imageUri ? (
          <Row>
            <Button label="Share text" variant="secondary" fill onPress={shareText.run} />
            <Button
              label="Share photo"
              fill
              isLoading={shareImage.isRunning}
              onPress={() => shareImage.run(imageUri)}
            />
          </Row>
        ) : (
          <Button label="Share" icon="share-outline" onPress={shareText.run} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

/** The uncropped image, over the brand's colours and mark. */
function FullImage({ imageUri, title }: { imageUri: string | undefined; title: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <View style={[styles.image, { aspectRatio }]}>
      {imageUri ? <HeroBackground /> : <AccentBackground />}
      <RingMarkDisc size={104} />
      {imageUri && (
        <Image
          source={imageUri}
          alt={title}
          cachePolicy="memory-disk"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: SPACING.sm,
    borderRadius: RADII.hero,
  },
});
