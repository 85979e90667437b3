import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { NewMemberNameField } from '@/components/inductions/NewMemberNameField';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateInduction } from '@/hooks/useInductions';
import { inductionChangesSchema } from '@/schemas/induction';
import type { ScreenProps } from '@/types/navigation';

export function EditInductionScreen({ route }: ScreenProps<'EditInduction'>): ReactNode {
  const { id, newMember, date, status } = route.params.induction;
  const today = useToday();
  const { mutateAsync: updateInduction } = useUpdateInduction(id);
  const form = useForm({
    resolver: yupResolver(inductionChangesSchema),
    defaultValues: { fullName: newMember.fullName, date },
  });
  const formSubmit = useFormSubmit(form, { save: (changes) => updateInduction(changes) });
  const isPendingApproval = status === 'pendingApproval';

  return (
    <FormScreen {...formSubmit} title="Edit induction" submitLabel="Save changes">
      {isPendingApproval && <NewMemberNameField control={form.control} />}
      <DateField control={form.control} name="date" label="Date" maximumDate={today} />
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        message={
          isPendingApproval
            ? 'Wrong email? Delete this induction and log it again.'
            : `The invite is approved, so a chapter leader corrects ${newMember.fullName}’s name or email under Members.`
        }
      />
    </FormScreen>
  );
}
