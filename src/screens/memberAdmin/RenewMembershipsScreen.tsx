import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRenewMemberships } from '@/hooks/useMemberAdminActions';
import { takePickerCallback } from '@/stores/pickerCallbacks';
import type { RenewMemberships } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { addToDate, formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function RenewMembershipsScreen({ route, navigation }: ScreenProps<'RenewMemberships'>): ReactNode {
  const { members, callbackId } = route.params;
  const today = useToday();
  const { mutateAsync: renewMemberships } = useRenewMemberships();
  const form = useForm<RenewMemberships>({
    defaultValues: {
      renewals: members.map(({ id, proposedExpiry }) => ({ memberId: id, membershipExpiry: proposedExpiry })),
    },
  });
  const formSubmit = useFormSubmit(form, {
    save: (values) => renewMemberships(values),
    onSaved: () => {
      navigation.goBack();
      if (callbackId) takePickerCallback<void>(callbackId)?.();
    },
  });
  const submitLabel = members.length === 1 ? 'Confirm renewal' : `Confirm ${formatCount(members.length, 'renewal')}`;

  return (
    <FormSheet
      {...formSubmit}
      title="Renew until"
      subtitle="This adds 12 months. Tap a date to change it."
      submitLabel={submitLabel}
    >
      {members.map(({ id, fullName, status, membershipExpiry }, index) => (
        <DateField
          key={id}
          control={form.control}
          name={`renewals.${index}.membershipExpiry`}
          label={fullName}
          hint={`${status === 'expired' ? 'Expired on' : 'Currently ends on'} ${formatDate(membershipExpiry)}`}
          minimumDate={status === 'expired' ? today : addToDate(membershipExpiry, { days: 1 })}
        />
      ))}
    </FormSheet>
  );
}
