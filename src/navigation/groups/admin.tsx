import { Stack, Tab } from '@/navigation/navigators';
import { AdminHomeScreen } from '@/screens/admin/AdminHomeScreen';
import { ChapterPickerScreen } from '@/screens/pickers/ChapterPickerScreen';

export const adminScreens = <Stack.Screen name="ChapterPicker" component={ChapterPickerScreen} />;

export const adminTab = <Tab.Screen name="Admin" component={AdminHomeScreen} />;
