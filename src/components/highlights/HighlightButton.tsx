import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useImageUrl } from '@/hooks/useImageUrl';
import type { Highlight } from '@/types/api';
import type { Action } from '@/types/ui';

import { HighlightSlide } from './HighlightSlide';

interface HighlightButtonProps extends Action {
  highlight: Highlight;
  width?: number;
}

/** The slide of a saved highlight, as a button. `label` is for screen readers. */
export function HighlightButton({ highlight, label, onPress, width }: HighlightButtonProps): ReactNode {
  const imageUri = useImageUrl(highlight.imageUrl, 'slide');
  return (
    <Touchable aria-label={label} onPress={onPress} style={{ width }}>
      <HighlightSlide title={highlight.title} caption={highlight.caption} imageUri={imageUri} />
    </Touchable>
  );
}
