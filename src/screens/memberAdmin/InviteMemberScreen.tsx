import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { IdentityFields, MembershipDateFields } from '@/components/memberAdmin/MemberFormFields';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useInviteMember } from '@/hooks/useMemberAdminActions';
import { useRecordId } from '@/hooks/useRecordId';
import { inviteSchema, type InviteValues } from '@/schemas/memberAdmin';
import type { ScreenProps } from '@/types/navigation';
import { addToDate } from '@/utils/dates';

export function InviteMemberScreen({ route: { params }, navigation }: ScreenProps<'InviteMember'>): ReactNode {
  const id = useRecordId();
  const chapter = useAdminChapter();
  const today = useToday();
  const { mutateAsync: inviteMember } = useInviteMember();
  const form = useForm<InviteValues>({
    resolver: yupResolver(inviteSchema),
    defaultValues: {
      fullName: '',
      email: '',
      phone: '',
      sendInvitation: true,
      hasOwnDates: false,
      joinedOn: today,
      membershipExpiry: addToDate(today, { years: 1 }),
    },
  });
  const { field: sendInvitationField } = useController({ control: form.control, name: 'sendInvitation' });
  const { field: ownDatesField } = useController({ control: form.control, name: 'hasOwnDates' });
  const formSubmit = useFormSubmit(form, {
    save: ({ hasOwnDates, joinedOn, membershipExpiry, ...invite }) =>
      inviteMember({ ...invite, ...(hasOwnDates && { joinedOn, membershipExpiry }), id, chapterId: chapter.id }),
    onSaved: params && (() => navigation.popTo('AdminMembers', { filter: params.filterAfterSave })),
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        {...formSubmit}
        title="Invite a member"
        submitLabel={sendInvitationField.value ? 'Send invitation' : 'Add member'}
      >
        <Banner
          icon="people-outline"
          message={`They join ${chapter.name}, and add their business details when they first sign in.`}
        />
        <IdentityFields emailHint="They will sign in with this address." />
        <TextField
          control={form.control}
          name="phone"
          label="Phone (optional)"
          autoComplete="off"
          keyboardType="phone-pad"
          returnKeyType="done"
        />
        <RowGroup>
          <SwitchRow
            title="Email an invitation"
            subtitle="In your name, with how to sign in"
            value={sendInvitationField.value}
            onChange={sendInvitationField.onChange}
          />
          <SwitchRow
            title="Choose their dates"
            subtitle="Otherwise 12 months from today"
            value={ownDatesField.value}
            onChange={ownDatesField.onChange}
          />
        </RowGroup>
        {ownDatesField.value && <MembershipDateFields />}
      </FormScreen>
    </FormProvider>
  );
}
