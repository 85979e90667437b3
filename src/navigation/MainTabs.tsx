import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FirstSignInPrompts } from '@/components/auth/FirstSignInPrompts';
import { TierWatcher } from '@/components/score/TierWatcher';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useAuth } from '@/context/AuthContext';
import { BottomInsetContext } from '@/context/BottomInsetContext';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { AdminHomeScreen } from '@/screens/admin/AdminHomeScreen';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ScoreScreen } from '@/screens/score/ScoreScreen';
import type { TabParamList } from '@/types/navigation/core';

import { TabBar, useTabBarOffset } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactNode {
  const coveredHeight = useTabBarOffset() + TAB_BAR_HEIGHT;
  const isLeader = useAuth(({ session }) => session !== null && session.role !== 'member');
  return (
    <BottomInsetContext value={coveredHeight}>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Activity" component={ActivityScreen} />
        <Tab.Screen name="Score" component={ScoreScreen} />
        <Tab.Screen name="Directory" component={DirectoryScreen} />
        {isLeader && <Tab.Screen name="Admin" component={AdminHomeScreen} />}
      </Tab.Navigator>
      <FirstSignInPrompts />
      <TierWatcher />
    </BottomInsetContext>
  );
}
