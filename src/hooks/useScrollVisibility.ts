import { useRef, useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

interface ScrollVisibility {
  isVisible: boolean;
  /** For the direct child of the scroll view that is watched. */
  onLayout: ViewProps['onLayout'];
  onScroll: ScrollViewProps['onScroll'];
}

/** Tracks whether a view near the top of a scroll view has been scrolled out of sight. */
export function useScrollVisibility(): ScrollVisibility {
  const bottomEdgeRef = useRef(Infinity);
  const [isVisible, setIsVisible] = useState(true);
  return {
    isVisible,
    onLayout: ({ nativeEvent: { layout } }) => {
      bottomEdgeRef.current = layout.y + layout.height;
    },
    onScroll: ({ nativeEvent }) => setIsVisible(nativeEvent.contentOffset.y < bottomEdgeRef.current),
  };
}
