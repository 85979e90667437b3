import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';

import type { TabParamList } from '@/types/navigation/core';

/** Returns a function that closes the screens above the tabs and shows one tab. */
export function useOpenTab(): (target: NavigatorScreenParams<TabParamList>) => void {
  const navigation = useNavigation();
  return (target) => navigation.navigate('Tabs', target, { pop: true });
}
