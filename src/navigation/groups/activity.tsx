import { FORM_OPTIONS, Stack } from '@/navigation/navigators';
import { EditInductionScreen } from '@/screens/inductions/EditInductionScreen';
import { InductionDetailScreen } from '@/screens/inductions/InductionDetailScreen';
import { InductionFormScreen } from '@/screens/inductions/InductionFormScreen';
import { EditOneToOneScreen } from '@/screens/oneToOnes/EditOneToOneScreen';
import { OneToOneDetailScreen } from '@/screens/oneToOnes/OneToOneDetailScreen';
import { OneToOneFormScreen } from '@/screens/oneToOnes/OneToOneFormScreen';
import { EditReferralScreen } from '@/screens/referrals/EditReferralScreen';
import { ReferralDetailScreen } from '@/screens/referrals/ReferralDetailScreen';
import { ReferralFormScreen } from '@/screens/referrals/ReferralFormScreen';
import { ReferralPickerScreen } from '@/screens/referrals/ReferralPickerScreen';
import { EditThankYouNoteScreen } from '@/screens/thankYouNotes/EditThankYouNoteScreen';
import { ThankYouNoteDetailScreen } from '@/screens/thankYouNotes/ThankYouNoteDetailScreen';
import { ThankYouNoteFormScreen } from '@/screens/thankYouNotes/ThankYouNoteFormScreen';

export const activityScreens = (
  <>
    <Stack.Screen name="ReferralForm" component={ReferralFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditReferral" component={EditReferralScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="ReferralDetail" component={ReferralDetailScreen} />
    <Stack.Screen name="ReferralPicker" component={ReferralPickerScreen} />
    <Stack.Screen name="ThankYouNoteForm" component={ThankYouNoteFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditThankYouNote" component={EditThankYouNoteScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="ThankYouNoteDetail" component={ThankYouNoteDetailScreen} />
    <Stack.Screen name="OneToOneForm" component={OneToOneFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditOneToOne" component={EditOneToOneScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="OneToOneDetail" component={OneToOneDetailScreen} />
    <Stack.Screen name="InductionForm" component={InductionFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditInduction" component={EditInductionScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="InductionDetail" component={InductionDetailScreen} />
  </>
);
