import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { AmountField } from '@/components/thankYouNotes/AmountField';
import { LinkedReferralField } from '@/components/thankYouNotes/LinkedReferralField';
import { NotePointsBanner } from '@/components/thankYouNotes/NotePointsBanner';
import { NoteTextField } from '@/components/thankYouNotes/NoteTextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useCloseRecordForm } from '@/hooks/useCloseRecordForm';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRecordId } from '@/hooks/useRecordId';
import { useCreateThankYouNote } from '@/hooks/useThankYouNotes';
import { thankYouNoteSchema, type ThankYouNoteValues } from '@/schemas/thankYouNote';
import type { MemberSummary } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { toAmountInput } from '@/utils/amountInput';

export function ThankYouNoteFormScreen({ route: { params } }: ScreenProps<'ThankYouNoteForm'>): ReactNode {
  const draft = params?.draft;
  const { id: memberId } = useCurrentMember();
  const today = useToday();
  const id = useRecordId(draft?.id);
  const createThankYouNote = useCreateThankYouNote();
  const closeForm = useCloseRecordForm(params);

  const form = useForm<ThankYouNoteValues>({
    resolver: yupResolver(thankYouNoteSchema),
    mode: 'onChange',
    defaultValues: {
      amountInr: toAmountInput(draft?.amountInr ?? ''),
      toMember: params?.toMember,
      referral: params?.referral ?? null,
      note: draft?.note ?? '',
    },
  });
  const { control } = form;
  const toMember: MemberSummary | undefined = useWatch({ control, name: 'toMember' });
  const formSubmit = useFormSubmit(form, {
    fieldNames: { toMemberId: 'toMember', referralId: 'referral' },
    save: ({ amountInr, note, ...preview }) => {
      const links = { toMemberId: preview.toMember.id, referralId: preview.referral?.id ?? null };
      return createThankYouNote({ id, ...links, amountInr, note, occurredOn: draft?.occurredOn ?? today }, preview);
    },
    onSaved: closeForm,
  });

  function unlinkOtherGiversReferral(selectedMember: MemberSummary): void {
    if (form.getValues('referral')?.giverId === selectedMember.id) return;
    form.setValue('referral', null, { shouldValidate: true });
  }

  return (
    <FormScreen
      {...formSubmit}
      title="Thank-you note"
      submitLabel={toMember?.id === memberId ? 'Record closed business' : 'Send thank-you'}
      worksOffline
    >
      <AmountField control={control} autoFocus={!draft?.amountInr} />
      <MemberField control={control} name="toMember" label="Thank" onSelect={unlinkOtherGiversReferral} />
      <LinkedReferralField form={form} toMember={toMember} />
      <NoteTextField control={control} />
      <NotePointsBanner control={control} toMember={toMember} />
    </FormScreen>
  );
}
