import { FORM_OPTIONS, Stack } from '@/navigation/navigators';
import { EditInductionScreen } from '@/screens/inductions/EditInductionScreen';
import { InductionDetailScreen } from '@/screens/inductions/InductionDetailScreen';
import { InductionFormScreen } from '@/screens/inductions/InductionFormScreen';

export const inductionScreens = (
  <>
    <Stack.Screen name="InductionForm" component={InductionFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditInduction" component={EditInductionScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="InductionDetail" component={InductionDetailScreen} />
  </>
);
