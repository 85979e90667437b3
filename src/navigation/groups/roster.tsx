import { Stack } from '@/navigation/navigators';
import { RosterImportScreen } from '@/screens/roster/RosterImportScreen';

export const rosterScreens = <Stack.Screen name="RosterImport" component={RosterImportScreen} />;
