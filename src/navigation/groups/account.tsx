import { Stack } from '@/navigation/navigators';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { DataDeletionScreen } from '@/screens/settings/DataDeletionScreen';
import { DeletionRequestsScreen } from '@/screens/settings/DeletionRequestsScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const accountScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
  </>
);
