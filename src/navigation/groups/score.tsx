import { SHEET_OPTIONS, Stack } from '@/navigation/navigators';
import { HowPointsWorkScreen } from '@/screens/score/HowPointsWorkScreen';
import { TierCelebrationScreen } from '@/screens/score/TierCelebrationScreen';

export const scoreScreens = (
  <>
    <Stack.Screen name="HowPointsWork" component={HowPointsWorkScreen} />
    <Stack.Screen name="TierCelebration" component={TierCelebrationScreen} options={SHEET_OPTIONS} />
  </>
);
