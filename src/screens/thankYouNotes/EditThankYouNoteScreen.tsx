import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { AmountField } from '@/components/thankYouNotes/AmountField';
import { NoteTextField } from '@/components/thankYouNotes/NoteTextField';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateThankYouNote } from '@/hooks/useThankYouNotes';
import { thankYouNoteSchema, type ThankYouNoteValues } from '@/schemas/thankYouNote';
import type { ScreenProps } from '@/types/navigation';
import { toAmountInput } from '@/utils/amountInput';
import { getFirstName } from '@/utils/text';

export function EditThankYouNoteScreen({ route }: ScreenProps<'EditThankYouNote'>): ReactNode {
  const { id, fromMemberId, toMember, amountInr, note } = route.params.note;
  const { mutateAsync: updateNote } = useUpdateThankYouNote(id);
  const form = useForm<ThankYouNoteValues>({
    resolver: yupResolver(thankYouNoteSchema),
    mode: 'onChange',
    defaultValues: { amountInr: toAmountInput(amountInr), toMember, referral: null, note },
  });
  const formSubmit = useFormSubmit(form, {
    save: (values) => updateNote({ amountInr: values.amountInr, note: values.note }),
  });

  return (
    <FormScreen {...formSubmit} title="Edit thank-you" submitLabel="Save changes">
      <AmountField control={form.control} />
      <MemberField control={form.control} name="toMember" label="Thank" isLocked />
      <NoteTextField control={form.control} />
      {toMember.id !== fromMemberId && (
        <Banner icon="sparkles" message={`${getFirstName(toMember.fullName)}’s points will follow the new amount.`} />
      )}
    </FormScreen>
  );
}
