import { FORM_OPTIONS, Stack } from '@/navigation/navigators';
import { EditReferralScreen } from '@/screens/referrals/EditReferralScreen';
import { ReferralDetailScreen } from '@/screens/referrals/ReferralDetailScreen';
import { ReferralFormScreen } from '@/screens/referrals/ReferralFormScreen';

export const activityScreens = (
  <>
    <Stack.Screen name="ReferralForm" component={ReferralFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditReferral" component={EditReferralScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="ReferralDetail" component={ReferralDetailScreen} />
  </>
);
