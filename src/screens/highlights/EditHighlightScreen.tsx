import type { ReactNode } from 'react';

import { HighlightForm } from '@/components/highlights/HighlightForm';
import { useUpdateHighlight } from '@/hooks/useHighlights';
import type { ScreenProps } from '@/types/navigation';

export function EditHighlightScreen({ route }: ScreenProps<'EditHighlight'>): ReactNode {
  const { id, title, caption, imageUrl, startsOn, endsOn, active } = route.params.highlight;
  const { mutateAsync: updateHighlight } = useUpdateHighlight(id);
  return (
    <HighlightForm
      title="Edit highlight"
      submitLabel="Save changes"
      defaultValues={{ title, caption, imageUrl, startsOn, endsOn, active }}
      save={updateHighlight}
    />
  );
}
