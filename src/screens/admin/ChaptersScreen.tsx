import type { ReactNode } from 'react';

import { ChapterSearch } from '@/components/chapters/ChapterSearch';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function ChaptersScreen({ navigation }: ScreenProps<'Chapters'>): ReactNode {
  const addButton = (
    <IconButton icon="add" variant="filled" label="New chapter" onPress={() => navigation.navigate('ChapterForm')} />
  );
  return (
    <ChapterSearch
      header={<ScreenHeader title="Chapters" trailing={addButton} />}
      onSelect={(chapter) => navigation.navigate('ChapterForm', { chapter })}
    />
  );
}
