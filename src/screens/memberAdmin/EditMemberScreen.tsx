import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { IdentityFields, MembershipDateFields } from '@/components/memberAdmin/MemberFormFields';
import { MemberDetailsFields } from '@/components/profile/MemberDetailsFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useEditMember } from '@/hooks/useMemberAdminActions';
import { memberRecordSchema, type MemberRecordValues } from '@/schemas/memberAdmin';
import type { AdminMember } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { isAllowed } from '@/utils/adminMembers';
import { formatPhone } from '@/utils/contactLinks';

export function EditMemberScreen({ route }: ScreenProps<'EditMember'>): ReactNode {
  const { member, emailRestriction } = route.params;
  const { mutateAsync: editMember } = useEditMember(member.id);
  const defaultValues = toFormValues(member);
  const form = useForm<MemberRecordValues>({ resolver: yupResolver(memberRecordSchema), defaultValues });
  const formSubmit = useFormSubmit(form, { save: (values) => editMember(pickEditedFields(values, defaultValues)) });

  return (
    <FormProvider {...form}>
      <FormScreen {...formSubmit} title="Edit member" submitLabel="Save changes">
        <IdentityFields
          emailHint={emailRestriction ?? getEmailHint(member)}
          isEmailLocked={!isAllowed(member, 'changeEmail')}
        />
        {isAllowed(member, 'changeDates') && <MembershipDateFields />}
        <MemberDetailsFields />
      </FormScreen>
    </FormProvider>
  );
}

function toFormValues(member: AdminMember): MemberRecordValues {
  const { fullName, email, phone, businessName, speciality, category, city, website, joinedOn, membershipExpiry } =
    member;
  return {
    fullName,
    email: email ?? '',
    phone: formatPhone(phone ?? ''),
    businessName,
    speciality,
    category,
    city,
    website: website ?? '',
    joinedOn,
    membershipExpiry,
  };
}

/** Sending only these keeps a change that someone else has made since the form opened. */
function pickEditedFields(
  values: MemberRecordValues,
  initialValues: Record<string, unknown>,
): Partial<MemberRecordValues> {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== initialValues[name]));
}

function getEmailHint(member: AdminMember): string {
  if (!isAllowed(member, 'changeEmail')) return 'They sign in with this address.';
  if (member.hasSignedIn) return 'Changing this signs them out on every phone.';
  return member.invitedAt
    ? 'If you change this, the invitation is sent to the new address.'
    : 'They will sign in with this address.';
}
