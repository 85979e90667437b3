import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useCurrentMember';
import { usePickerResult } from '@/hooks/usePickerResult';
import { dateRangeSchema } from '@/schemas/dateRange';
import type { ScreenProps } from '@/types/navigation';
import type { DateRange } from '@/types/reports';

export function DateRangePickerScreen({ route }: ScreenProps<'DateRangePicker'>): ReactNode {
  const { range, callbackId } = route.params;
  const today = useToday();
  const selectRange = usePickerResult<DateRange>(callbackId);
  const { control, handleSubmit } = useForm<DateRange>({
    resolver: yupResolver(dateRangeSchema),
    defaultValues: range,
  });
  return (
    <Sheet
      title="Custom dates"
      subtitle="Both days are included"
      footer={<Button label="Show report" onPress={handleSubmit(selectRange)} />}
    >
      <DateField control={control} name="from" label="From" maximumDate={today} />
      <DateField control={control} name="to" label="To" maximumDate={today} />
    </Sheet>
  );
}
