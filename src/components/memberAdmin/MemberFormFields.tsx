// The fields that the invite form and the edit form share. Each needs a FormProvider above it.
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField } from '@/components/ui/DateTimeFields';
import { TextField } from '@/components/ui/TextField';
import type { MemberRecordValues } from '@/schemas/memberAdmin';
import { MAX_PROFILE_TEXT_LENGTH } from '@/schemas/profile';

export function IdentityFields({
  emailHint,
  isEmailLocked,
}: {
  emailHint: string;
  isEmailLocked?: boolean;
}): ReactNode {
  const { control, setFocus } = useFormContext<MemberRecordValues>();
  // Autofill would offer the leader's own details.
  const sharedProps = { control, autoComplete: 'off', autoCorrect: false } as const;
  return (
    <>
      <TextField
        {...sharedProps}
        name="fullName"
        label="Full name"
        autoCapitalize="words"
        characterLimit={MAX_PROFILE_TEXT_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => setFocus(isEmailLocked ? 'phone' : 'email')}
      />
      <TextField
        {...sharedProps}
        name="email"
        label="Email"
        hint={emailHint}
        icon={isEmailLocked ? 'lock-closed-outline' : 'mail-outline'}
        readOnly={isEmailLocked}
        keyboardType="email-address"
        autoCapitalize="none"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
    </>
  );
}

export function MembershipDateFields(): ReactNode {
  const { control } = useFormContext<MemberRecordValues>();
  return (
    <>
      <DateField
        control={control}
        name="membershipExpiry"
        label="Membership until"
        hint="The last day on which they can log activity."
      />
      <DateField control={control} name="joinedOn" label="Joined" hint="Attendance counts from this day." />
    </>
  );
}
