import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { OneToOneFields } from '@/components/oneToOnes/OneToOneFields';
import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { useCloseRecordForm } from '@/hooks/useCloseRecordForm';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateOneToOne } from '@/hooks/useOneToOnes';
import { useRecordId } from '@/hooks/useRecordId';
import { useScoringRule } from '@/hooks/useScoring';
import { oneToOneSchema, type OneToOneValues } from '@/schemas/oneToOne';
import type { ScreenProps } from '@/types/navigation';
import { formatCount, formatPointsGain, joinDetails } from '@/utils/text';

export function OneToOneFormScreen({ route: { params } }: ScreenProps<'OneToOneForm'>): ReactNode {
  const today = useToday();
  const { id: draftId, date = today, mode = 'inPerson', topics = '' } = params?.draft ?? {};
  const id = useRecordId(draftId);
  const points = useScoringRule('meeting')?.points;
  const createOneToOne = useCreateOneToOne();
  const closeForm = useCloseRecordForm(params);

  const form = useForm<OneToOneValues>({
    resolver: yupResolver(oneToOneSchema),
    defaultValues: { withMember: params?.withMember, date, mode, topics },
  });
  const formSubmit = useFormSubmit(form, {
    fieldNames: { withMemberId: 'withMember' },
    save: ({ withMember, ...values }) => createOneToOne({ ...values, id, withMemberId: withMember.id }, withMember),
    onSaved: closeForm,
  });

  return (
    <FormScreen
      {...formSubmit}
      title="New 1-to-1"
      submitLabel={joinDetails('Log 1-to-1', formatPointsGain(points))}
      worksOffline
    >
      <MemberField control={form.control} name="withMember" label="Met with" />
      <OneToOneFields control={form.control} />
      {points ? (
        <Banner
          icon="sparkles"
          message={`You both earn ${formatCount(points, 'point')}, so only one of you needs to log it.`}
        />
      ) : null}
    </FormScreen>
  );
}
