import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column, Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useReplaceTiers } from '@/hooks/useScoring';
import { MAX_TIER_COUNT, tiersSchema } from '@/schemas/scoring';
import type { ScreenProps } from '@/types/navigation';

export function EditTiersScreen({ route }: ScreenProps<'EditTiers'>): ReactNode {
  const { mutateAsync: replaceTiers } = useReplaceTiers();
  const form = useForm({
    resolver: yupResolver(tiersSchema),
    defaultValues: { tiers: route.params.tiers.map(({ name, minPoints }) => ({ name, minPoints: String(minPoints) })) },
  });
  const { control, setFocus } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers' });
  const formSubmit = useFormSubmit(form, {
    save: ({ tiers }) => replaceTiers(tiers.map(({ name, minPoints }) => ({ name, minPoints: Number(minPoints) }))),
  });

  return (
    <FormScreen {...formSubmit} title="Edit tiers" submitLabel="Save tiers">
      <Banner
        icon="information-circle-outline"
        message="Set the points at which each tier starts. Members move as soon as you save."
      />
      {fields.map(({ id }, index) => {
        const isLowest = index === 0;
        return (
          <Row key={id} gap="md" align="flex-start">
            <Column fill>
              <TextField
                control={control}
                name={`tiers.${index}.name`}
                label={`Tier ${index + 1}`}
                autoCapitalize="words"
                returnKeyType={isLowest ? 'done' : 'next'}
                onSubmitEditing={() => setFocus(`tiers.${index}.minPoints`)}
              />
            </Column>
            <Column fill>
              <TextField
                control={control}
                name={`tiers.${index}.minPoints`}
                label="Points"
                accessibilityHint={`Where tier ${index + 1} starts`}
                labelTrailing={
                  !isLowest && <TextButton label="Remove" color="danger" isInline onPress={() => remove(index)} />
                }
                keyboardType="number-pad"
                hasDigitGrouping
                icon={isLowest ? 'lock-closed-outline' : undefined}
                readOnly={isLowest}
              />
            </Column>
          </Row>
        );
      })}
      {fields.length < MAX_TIER_COUNT && (
        <Button label="Add a tier" icon="add" variant="secondary" onPress={() => append({ name: '', minPoints: '' })} />
      )}
    </FormScreen>
  );
}
