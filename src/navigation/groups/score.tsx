import { TierWatcher } from '@/components/score/TierWatcher';
import { SHEET_OPTIONS, Stack, Tab } from '@/navigation/navigators';
import { HowPointsWorkScreen } from '@/screens/score/HowPointsWorkScreen';
import { ScoreScreen } from '@/screens/score/ScoreScreen';
import { TierCelebrationScreen } from '@/screens/score/TierCelebrationScreen';

export const scoreScreens = (
  <>
    <Stack.Screen name="HowPointsWork" component={HowPointsWorkScreen} />
    <Stack.Screen name="TierCelebration" component={TierCelebrationScreen} options={SHEET_OPTIONS} />
  </>
);

export const scoreTab = <Tab.Screen name="Score" component={ScoreScreen} />;

export const scoreOverlays = <TierWatcher />;
