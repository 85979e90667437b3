import type { ReactNode } from 'react';

import { ChapterSearch } from '@/components/chapters/ChapterSearch';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePickerResult } from '@/hooks/usePickerResult';
import type { Chapter } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function ChapterPickerScreen({ route }: ScreenProps<'ChapterPicker'>): ReactNode {
  const selectChapter = usePickerResult<Chapter>(route.params.callbackId);
  return (
    <ChapterSearch
      header={<ScreenHeader title={route.params.title} />}
      currentChapterId={route.params.currentChapterId}
      onSelect={selectChapter}
    />
  );
}
