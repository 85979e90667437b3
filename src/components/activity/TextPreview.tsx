import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

/** The first two lines of a record's free text, for a card in a list. */
export function TextPreview({ text }: { text: string }): ReactNode {
  if (text === '') return null;
  return (
    <AppText color="textSecondary" numberOfLines={2}>
      {text}
    </AppText>
  );
}
