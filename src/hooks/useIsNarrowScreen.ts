import { useWindowDimensions } from 'react-native';

const MAX_NARROW_WIDTH = 375;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width <= MAX_NARROW_WIDTH;
}
