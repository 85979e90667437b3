import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setFooterHeight } from '@/stores/footerHeightStore';

/** Returns the `onLayout` of a view that reaches the screen's bottom edge. Toasts show above that view. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height]),
  );

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height - bottom);
}
