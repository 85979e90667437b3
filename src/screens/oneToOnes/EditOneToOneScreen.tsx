import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { OneToOneFields } from '@/components/oneToOnes/OneToOneFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateOneToOne } from '@/hooks/useOneToOnes';
import { oneToOneSchema, type OneToOneValues } from '@/schemas/oneToOne';
import type { ScreenProps } from '@/types/navigation';

export function EditOneToOneScreen({ route }: ScreenProps<'EditOneToOne'>): ReactNode {
  const { oneToOne } = route.params;
  const { mutateAsync: updateOneToOne } = useUpdateOneToOne(oneToOne.id);
  const form = useForm<OneToOneValues>({ resolver: yupResolver(oneToOneSchema), defaultValues: oneToOne });
  const formSubmit = useFormSubmit(form, { save: ({ date, mode, topics }) => updateOneToOne({ date, mode, topics }) });

  return (
    <FormScreen {...formSubmit} title="Edit 1-to-1" submitLabel="Save changes">
      <MemberField control={form.control} name="withMember" label="Met with" isLocked />
      <OneToOneFields control={form.control} />
    </FormScreen>
  );
}
