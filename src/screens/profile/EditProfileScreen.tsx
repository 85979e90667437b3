import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { MemberDetailsFields } from '@/components/profile/MemberDetailsFields';
import { ProfilePhotoField } from '@/components/profile/ProfilePhotoField';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateProfile } from '@/hooks/useMembers';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import { MAX_PROFILE_TEXT_LENGTH, profileSchema, type ProfileValues } from '@/schemas/profile';
import type { ScreenProps } from '@/types/navigation';
import { formatPhone } from '@/utils/contactLinks';

export function EditProfileScreen({ route, navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const isFirstSignIn = route.params?.isFirstSignIn ?? false;
  const { photoUrl, fullName, phone, businessName, speciality, category, city, website, chapterName } =
    useCurrentMember();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm<ProfileValues>({
    resolver: yupResolver(profileSchema),
    defaultValues: {
      photoUrl,
      fullName,
      phone: formatPhone(phone ?? ''),
      businessName,
      speciality,
      category,
      city,
      website: website ?? '',
    },
  });
  const { field: photoField, fieldState: photoState } = useController({ control: form.control, name: 'photoUrl' });
  const upload = usePhotoUpload({ size: 'thumbnail', imageUrl: photoField.value, onChange: photoField.onChange });
  const formSubmit = useFormSubmit(form, {
    save: async (values) => updateProfile({ ...values, photoUrl: await upload.waitForImageUrl() }),
    hasPendingInput: upload.isPending,
  });

  return (
    <FormScreen
      {...formSubmit}
      title={isFirstSignIn ? 'Complete your profile' : 'Edit profile'}
      submitLabel="Save profile"
      headerTrailing={isFirstSignIn && <TextButton label="Later" onPress={() => navigation.goBack()} />}
    >
      {isFirstSignIn && (
        <Banner
          icon="people-outline"
          message={`Welcome to ${chapterName}. Tell members what you do, so they know who to refer to you.`}
        />
      )}
      <ProfilePhotoField upload={upload} fullName={fullName} error={photoState.error?.message} />
      <TextField
        control={form.control}
        name="fullName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        characterLimit={MAX_PROFILE_TEXT_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormProvider {...form}>
        <MemberDetailsFields />
      </FormProvider>
    </FormScreen>
  );
}
