import type { ReactNode } from 'react';

import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { BottomInsetContext } from '@/context/BottomInsetContext';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';

import { adminTab } from './groups/admin';
import { directoryTab, profileOverlays } from './groups/profile';
import { scoreOverlays, scoreTab } from './groups/score';
import { Tab } from './navigators';
import { TabBar, useTabBarOffset } from './TabBar';

export function MainTabs(): ReactNode {
  const coveredHeight = useTabBarOffset() + TAB_BAR_HEIGHT;
  const isLeader = useAuth(({ session }) => session !== null && session.role !== 'member');
  return (
    <BottomInsetContext value={coveredHeight}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Activity" component={ActivityScreen} />
        {scoreTab}
        {directoryTab}
        {isLeader && adminTab}
      </Tab.Navigator>
      {scoreOverlays}
      {profileOverlays}
    </BottomInsetContext>
  );
}
