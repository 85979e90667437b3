import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { IconDisc } from '@/components/ui/IconDisc';
import { SelectField } from '@/components/ui/SelectField';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import type { ThankYouNoteValues } from '@/schemas/thankYouNote';
import { registerPickerCallback } from '@/stores/pickerCallbacks';
import type { MemberSummary, Referral } from '@/types/api';
import { toLinkedReferral } from '@/utils/referrals';

interface LinkedReferralFieldProps {
  form: UseFormReturn<ThankYouNoteValues>;
  toMember: MemberSummary | undefined;
}

/** Choosing a referral also chooses its giver as the member to thank. */
export function LinkedReferralField({ form, toMember }: LinkedReferralFieldProps): ReactNode {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: form.control, name: 'referral' });
  const referral = field.value;
  // A note to oneself must link a self referral.
  const isRequired = toMember?.id === useCurrentMember().id;
  const outcome = referral?.status === 'closedWon' ? 'Marked as won' : 'Will be marked as won';

  function selectReferral(selectedReferral: Referral): void {
    field.onChange(toLinkedReferral(selectedReferral));
    form.setValue('toMember', selectedReferral.giver, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SelectField
      label={isRequired ? 'Linked referral' : 'Linked referral (optional)'}
      error={fieldState.error?.message}
      title={referral?.contactName}
      subtitle={referral ? outcome : undefined}
      placeholder="Choose a referral"
      leading={<IconDisc icon="link" tone={referral ? 'primary' : 'neutral'} size={36} />}
      onPress={() =>
        navigation.navigate('ReferralPicker', { giver: toMember, callbackId: registerPickerCallback(selectReferral) })
      }
      onClear={isRequired ? undefined : () => field.onChange(null)}
    />
  );
}
