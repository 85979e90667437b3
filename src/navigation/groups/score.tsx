import { Stack, Tab } from '@/navigation/navigators';
import { HowPointsWorkScreen } from '@/screens/score/HowPointsWorkScreen';
import { ScoreScreen } from '@/screens/score/ScoreScreen';

export const scoreScreens = <Stack.Screen name="HowPointsWork" component={HowPointsWorkScreen} />;

export const scoreTab = <Tab.Screen name="Score" component={ScoreScreen} />;

export const scoreOverlays = <></>;
