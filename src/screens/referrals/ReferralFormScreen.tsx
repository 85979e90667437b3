import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MemberField } from '@/components/members/MemberField';
import { ReferralDetailFields } from '@/components/referrals/ReferralDetailFields';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { REFERRAL_TYPES } from '@/constants/referrals';
import { useCloseRecordForm } from '@/hooks/useCloseRecordForm';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRecordId } from '@/hooks/useRecordId';
import { useCreateReferral } from '@/hooks/useReferrals';
import { useScoringRule } from '@/hooks/useScoring';
import { referralSchema, type ReferralValues } from '@/schemas/referral';
import type { CurrentMember, ReferralType } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatPhone } from '@/utils/contactLinks';
import { toOptions } from '@/utils/options';
import { formatPointsGain, joinDetails } from '@/utils/text';

const TYPE_OPTIONS = toOptions(REFERRAL_TYPES);

/** An inside referral is usually the giver's own need, so it starts with their contact. */
function getDefaultContact(type: ReferralType, { fullName, phone, email }: CurrentMember) {
  if (type !== 'inside') return { contactName: '', contactInfo: '' };
  return { contactName: fullName, contactInfo: phone ? formatPhone(phone) : (email ?? '') };
}

export function ReferralFormScreen({ route }: ScreenProps<'ReferralForm'>): ReactNode {
  const { receiver, draft } = route.params ?? {};
  const member = useCurrentMember();
  const today = useToday();
  const id = useRecordId(draft?.id);
  const points = useScoringRule('referralGiven')?.points;
  const createReferral = useCreateReferral();
  const closeForm = useCloseRecordForm(route.params);

  const initialType = draft?.type ?? 'outside';
  const form = useForm<ReferralValues>({
    resolver: yupResolver(referralSchema),
    defaultValues: {
      ...getDefaultContact(initialType, member),
      need: '',
      heat: 'warm',
      ...draft,
      type: initialType,
      receiver: receiver?.id === member.id ? undefined : receiver,
    },
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const formSubmit = useFormSubmit(form, {
    fieldNames: { receiverId: 'receiver' },
    save: ({ receiver: chosenMember, ...values }) => {
      const recipient = values.type === 'self' ? member : chosenMember;
      return createReferral(
        { ...values, id, receiverId: recipient.id, occurredOn: draft?.occurredOn ?? today },
        recipient,
      );
    },
    onSaved: closeForm,
  });

  function changeType(newType: ReferralType): void {
    for (const name of ['contactName', 'contactInfo'] as const) {
      const isUnedited = form.getValues(name) === getDefaultContact(type, member)[name];
      if (isUnedited) form.resetField(name, { defaultValue: getDefaultContact(newType, member)[name] });
    }
    form.setValue('type', newType);
    form.clearErrors();
  }

  return (
    <FormScreen
      {...formSubmit}
      title="New referral"
      submitLabel={joinDetails('Give referral', formatPointsGain(points))}
      worksOffline
    >
      <Field label="Type" hint={REFERRAL_TYPES[type].description}>
        <SegmentedControl options={TYPE_OPTIONS} value={type} onChange={changeType} />
      </Field>
      {type !== 'self' && (
        <MemberField
          control={form.control}
          name="receiver"
          label="Give to"
          expiredMessage="Can’t receive new referrals"
        />
      )}
      <ReferralDetailFields form={form} />
    </FormScreen>
  );
}
