import { Stack } from '@/navigation/navigators';
import { AssistantScreen } from '@/screens/assistant/AssistantScreen';

export const assistantScreens = <Stack.Screen name="Assistant" component={AssistantScreen} />;
