import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { SCORE_KINDS } from '@/constants/scoring';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateScoringRule } from '@/hooks/useScoring';
import { scoringRuleSchema } from '@/schemas/scoring';
import type { ScreenProps } from '@/types/navigation';
import { parseAmountInput, toAmountInput } from '@/utils/amountInput';

export function EditScoringRuleScreen({ route }: ScreenProps<'EditScoringRule'>): ReactNode {
  const { rule } = route.params;
  const { mutateAsync: updateRule } = useUpdateScoringRule(rule.kind);
  const form = useForm({
    resolver: yupResolver(scoringRuleSchema),
    defaultValues: {
      points: String(rule.points),
      unitInr: toAmountInput(rule.unitInr ?? ''),
      maxPoints: String(rule.maxPoints ?? 0),
    },
  });
  const isScoredByAmount = rule.unitInr !== null;
  const formSubmit = useFormSubmit(form, {
    save: ({ points, unitInr, maxPoints }) =>
      updateRule({
        points: Number(points),
        ...(isScoredByAmount && { unitInr: parseAmountInput(unitInr), maxPoints: Number(maxPoints) }),
      }),
  });

  return (
    <FormSheet
      {...formSubmit}
      title={SCORE_KINDS[rule.kind].label}
      subtitle="For new activity. Points already earned stay as they are."
      submitLabel="Save points"
    >
      <TextField control={form.control} name="points" label="Points" keyboardType="number-pad" />
      {isScoredByAmount && (
        <>
          <TextField
            control={form.control}
            name="unitInr"
            label="For every (₹)"
            hint="Any remainder earns nothing."
            keyboardType="decimal-pad"
            hasDigitGrouping
          />
          <TextField
            control={form.control}
            name="maxPoints"
            label="Most points for one note"
            keyboardType="number-pad"
          />
        </>
      )}
    </FormSheet>
  );
}
