import { Tab } from '@/navigation/navigators';
import { AdminHomeScreen } from '@/screens/admin/AdminHomeScreen';

export const adminScreens = <></>;

export const adminTab = <Tab.Screen name="Admin" component={AdminHomeScreen} />;
