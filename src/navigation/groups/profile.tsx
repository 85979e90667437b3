import { CompleteProfilePrompt } from '@/components/profile/CompleteProfilePrompt';
import { FORM_OPTIONS, Stack, Tab } from '@/navigation/navigators';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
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

export const directoryTab = <Tab.Screen name="Directory" component={DirectoryScreen} />;

export const profileOverlays = <CompleteProfilePrompt />;
