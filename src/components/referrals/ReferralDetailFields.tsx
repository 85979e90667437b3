import { useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { ChoiceButtons } from '@/components/ui/ChoiceButtons';
import { Field } from '@/components/ui/Field';
import { PermissionDeniedBanner } from '@/components/ui/PermissionDeniedBanner';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { REFERRAL_HEATS } from '@/constants/referrals';
import { useDependencies } from '@/context/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOptionSheet } from '@/hooks/usePickers';
import { MAX_NEED_LENGTH, type ReferralValues } from '@/schemas/referral';
import type { PickedContact } from '@/types/dependencies';
import type { Option } from '@/types/ui';
import { toOptions } from '@/utils/options';

const HEAT_OPTIONS = toOptions(REFERRAL_HEATS);
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

function toContactOption(phoneOrEmail: string): Option<string> {
  return { value: phoneOrEmail, label: phoneOrEmail, icon: phoneOrEmail.includes('@') ? 'mail' : 'call' };
}

/** The fields of a referral that its giver can still edit after saving. */
export function ReferralDetailFields({ form }: { form: UseFormReturn<ReferralValues> }): ReactNode {
  const { control, setValue, setFocus } = form;
  const { contactPicker } = useDependencies();
  const openOptionSheet = useOptionSheet();
  const isOutside = useWatch({ control, name: 'type' }) === 'outside';
  const { field: heatField } = useController({ control, name: 'heat' });
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  function fillContact({ name, phonesAndEmails }: PickedContact): void {
    const options = [...new Set(phonesAndEmails)].map(toContactOption);
    const setContactInfo = (value: string) => setValue('contactInfo', value, USER_EDIT);
    setValue('contactName', name, USER_EDIT);
    setContactInfo(options[0]?.value ?? '');
    if (options.length > 1) openOptionSheet({ title: 'Which one?', subtitle: name, options }, setContactInfo);
  }

  const contactImport = useAsyncAction(async () => {
    const result = await contactPicker.pickContact();
    setIsAccessDenied(result.status === 'denied');
    if (result.status === 'picked') fillContact(result.value);
  });

  return (
    <>
      {isOutside && isAccessDenied && <PermissionDeniedBanner resourceName="contacts" />}
      <TextField
        control={control}
        name="contactName"
        label="Contact name"
        autoCapitalize="words"
        autoCorrect={false}
        labelTrailing={
          isOutside && (
            <TextButton label="From contacts" icon="person-circle-outline" isInline onPress={contactImport.run} />
          )
        }
        returnKeyType="next"
        onSubmitEditing={() => setFocus('contactInfo')}
      />
      <TextField
        control={control}
        name="contactInfo"
        label="Phone or email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('need')}
      />
      <TextField
        control={control}
        name="need"
        label="What they need"
        placeholder="The requirement, its size and when it is needed"
        multiline
        characterLimit={MAX_NEED_LENGTH}
      />
      <Field label="Heat">
        <ChoiceButtons options={HEAT_OPTIONS} value={heatField.value} onChange={heatField.onChange} />
      </Field>
    </>
  );
}
