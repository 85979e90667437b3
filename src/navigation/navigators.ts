import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/navigation';
import type { TabParamList } from '@/types/navigation/core';

export const Stack = createNativeStackNavigator<RootStackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

/** A form is pushed, not presented as a modal: on iOS every screen opened from a modal would be one too. */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 250 };

/** For a screen framed by `Sheet`. To open another screen from it, close or replace it first. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
