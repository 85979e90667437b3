import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { NewMemberNameField } from '@/components/inductions/NewMemberNameField';
import { MemberField } from '@/components/members/MemberField';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { INDUCTION_STATUSES } from '@/constants/inductions';
import { useCloseRecordForm } from '@/hooks/useCloseRecordForm';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateInduction } from '@/hooks/useInductions';
import { useRecordId } from '@/hooks/useRecordId';
import { useScoringRule } from '@/hooks/useScoring';
import { inductionSchema, type InductionValues } from '@/schemas/induction';
import type { ScreenProps } from '@/types/navigation';
import { formatCount, formatPointsGain, getFirstName, joinDetails } from '@/utils/text';

export function InductionFormScreen({ route }: ScreenProps<'InductionForm'>): ReactNode {
  const member = useCurrentMember();
  const { inductedBy: initialMember = member, draft } = route.params ?? {};
  const today = useToday();
  const id = useRecordId(draft?.id);
  const points = useScoringRule('induction')?.points;
  const createInduction = useCreateInduction();
  const closeForm = useCloseRecordForm(route.params);

  const form = useForm<InductionValues>({
    resolver: yupResolver(inductionSchema),
    defaultValues: { fullName: '', email: '', date: today, ...draft, inductedBy: initialMember },
  });
  const formSubmit = useFormSubmit(form, {
    fieldNames: { inductedByMemberId: 'inductedBy' },
    save: ({ inductedBy, ...values }) =>
      createInduction({ ...values, id, inductedByMemberId: inductedBy.id }, inductedBy),
    onSaved: closeForm,
  });
  const creditedMember = useWatch({ control: form.control, name: 'inductedBy' });
  const isOwnInduction = creditedMember.id === member.id;
  const isLeader = member.role !== 'member';

  return (
    <FormScreen
      {...formSubmit}
      title="New induction"
      submitLabel={joinDetails('Log induction', isOwnInduction && formatPointsGain(points))}
      worksOffline
    >
      <NewMemberNameField control={form.control} onNext={() => form.setFocus('email')} />
      <TextField
        control={form.control}
        name="email"
        label="Their email"
        hint="They will sign in with this address."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <MemberField control={form.control} name="inductedBy" label="Inducted by" isChapterOnly isLocked={!isLeader} />
      <DateField control={form.control} name="date" label="Date" maximumDate={today} />
      {!isOwnInduction && points !== undefined && (
        <Banner
          icon="sparkles"
          message={`${getFirstName(creditedMember.fullName)} earns ${formatCount(points, 'point')}.`}
        />
      )}
      <Banner
        tone="info"
        icon="mail"
        message={
          isLeader ? 'The invitation is emailed as soon as this is saved.' : INDUCTION_STATUSES.pendingApproval.message
        }
      />
    </FormScreen>
  );
}
