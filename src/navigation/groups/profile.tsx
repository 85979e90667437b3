import { Stack } from '@/navigation/navigators';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

export const profileScreens = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
  </>
);

export const directoryTab = <></>;

export const profileOverlays = <></>;
