import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** A form is pushed, not presented as a modal: on iOS every screen opened from a modal would be one too. */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 250 };

/** For a screen framed by `Sheet`. To open another screen from it, close or replace it first. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
