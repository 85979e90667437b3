import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { OptionField } from '@/components/ui/OptionField';
import { TextField } from '@/components/ui/TextField';
import { CATEGORY_LABELS } from '@/constants/members';
import { MAX_PROFILE_TEXT_LENGTH, type MemberDetailsValues } from '@/schemas/profile';
import { toOptions } from '@/utils/options';

const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS);

/** The fields of `memberDetailsSchema`, for the form in the surrounding `FormProvider`. */
export function MemberDetailsFields(): ReactNode {
  const { control, setFocus } = useFormContext<MemberDetailsValues>();
  const textProps = { control, characterLimit: MAX_PROFILE_TEXT_LENGTH, returnKeyType: 'next' } as const;
  return (
    <>
      <TextField
        control={control}
        name="phone"
        label="Phone"
        autoComplete="tel"
        keyboardType="phone-pad"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('businessName')}
      />
      <TextField
        {...textProps}
        name="businessName"
        label="Business name"
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('speciality')}
      />
      <TextField
        {...textProps}
        name="speciality"
        label="Speciality"
        hint="What members will search for, such as “Architect”."
        onSubmitEditing={() => setFocus('city')}
      />
      <OptionField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <TextField
        {...textProps}
        name="city"
        label="City"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('website')}
      />
      <TextField
        control={control}
        name="website"
        label="Website"
        placeholder="example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
