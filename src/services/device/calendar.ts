// Unlike the current API, the legacy entry point opens the system's editor without calendar access, and in Expo Go.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '@/types/dependencies';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const calendar: Calendar = {
  async presentEvent(event) {
    const needsPermission =
      Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync(event);
    return 'presented';
  },
};
