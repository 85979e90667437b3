import type { ReactNode } from 'react';

import { HighlightForm } from '@/components/highlights/HighlightForm';
import { useToday } from '@/hooks/useCurrentMember';
import { useCreateHighlight } from '@/hooks/useHighlights';
import { useRecordId } from '@/hooks/useRecordId';
import type { ScreenProps } from '@/types/navigation';
import { addToDate } from '@/utils/dates';

const DEFAULT_DURATION = { days: 14 };

export function NewHighlightScreen({ route }: ScreenProps<'NewHighlight'>): ReactNode {
  const { chapterId, original } = route.params;
  const { title = '', caption = '', imageUrl = null } = original ?? {};
  const id = useRecordId();
  const today = useToday();
  const { mutateAsync: createHighlight } = useCreateHighlight();
  const schedule = { startsOn: today, endsOn: addToDate(today, DEFAULT_DURATION), active: true };
  return (
    <HighlightForm
      title={original ? 'Duplicate highlight' : 'New highlight'}
      submitLabel="Save highlight"
      defaultValues={{ title, caption, imageUrl, ...schedule }}
      save={(values) => createHighlight({ ...values, id, chapterId })}
    />
  );
}
