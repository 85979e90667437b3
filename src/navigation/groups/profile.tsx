import { FORM_OPTIONS, Stack } from '@/navigation/navigators';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { MemberTestimonialsScreen } from '@/screens/testimonials/MemberTestimonialsScreen';
import { TestimonialFormScreen } from '@/screens/testimonials/TestimonialFormScreen';

export const profileScreens = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="MemberTestimonials" component={MemberTestimonialsScreen} />
    <Stack.Screen name="TestimonialForm" component={TestimonialFormScreen} options={FORM_OPTIONS} />
  </>
);
