import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { ReferralDetailFields } from '@/components/referrals/ReferralDetailFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateReferral } from '@/hooks/useReferrals';
import { referralSchema, type ReferralValues } from '@/schemas/referral';
import type { ScreenProps } from '@/types/navigation';
import { formatPhone } from '@/utils/contactLinks';

export function EditReferralScreen({ route }: ScreenProps<'EditReferral'>): ReactNode {
  const { referral } = route.params;
  const { mutateAsync: updateReferral } = useUpdateReferral(referral.id);
  const form = useForm<ReferralValues>({
    resolver: yupResolver(referralSchema),
    defaultValues: { ...referral, contactInfo: formatPhone(referral.contactInfo) },
  });
  const formSubmit = useFormSubmit(form, {
    save: ({ contactName, contactInfo, need, heat }) => updateReferral({ contactName, contactInfo, need, heat }),
  });

  return (
    <FormScreen {...formSubmit} title="Edit referral" submitLabel="Save changes">
      {referral.type !== 'self' && <MemberField control={form.control} name="receiver" label="Given to" isLocked />}
      <ReferralDetailFields form={form} />
    </FormScreen>
  );
}
