import type { ReactNode } from 'react';

import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { BottomInsetContext } from '@/context/BottomInsetContext';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';

import { Tab } from './navigators';
import { TabBar, useTabBarOffset } from './TabBar';

export function MainTabs(): ReactNode {
  const coveredHeight = useTabBarOffset() + TAB_BAR_HEIGHT;
  return (
    <BottomInsetContext value={coveredHeight}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Activity" component={ActivityScreen} />
      </Tab.Navigator>
    </BottomInsetContext>
  );
}
