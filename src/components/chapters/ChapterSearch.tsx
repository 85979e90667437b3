import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useChapters } from '@/hooks/useChapters';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Chapter } from '@/types/api';
import { formatCount, joinDetails } from '@/utils/text';

const currentChapterIcon = (
  <View role="img" aria-label="Current chapter">
    <Icon name="checkmark-circle" color="primary" />
  </View>
);

interface ChapterSearchProps {
  header: ReactNode;
  currentChapterId?: string;
  onSelect(chapter: Chapter): void;
}

/** The frame of a screen that lists and searches every chapter. */
export function ChapterSearch({ header, currentChapterId, onSelect }: ChapterSearchProps): ReactNode {
  const [search, setSearch] = useState('');
  const chapters = useChapters(useDebouncedValue(search.trim()));
  return (
    <Screen
      header={header}
      controls={<SearchField placeholder="Chapter or city" value={search} onChange={setSearch} />}
    >
      <QueryList
        isGrouped
        query={chapters}
        getKey={({ id }) => id}
        renderItem={(chapter) => (
          <ListRow
            title={chapter.name}
            subtitle={joinDetails(chapter.city, formatCount(chapter.memberCount, 'member'))}
            leading={<IconDisc icon="business" tone="info" />}
            trailing={chapter.id === currentChapterId ? currentChapterIcon : undefined}
            onPress={() => onSelect(chapter)}
          />
        )}
        empty={{
          icon: 'search',
          title: 'No chapter matches',
          message: 'Check the spelling, or try its city.',
          action: { label: 'Show all chapters', onPress: () => setSearch('') },
        }}
      />
    </Screen>
  );
}
