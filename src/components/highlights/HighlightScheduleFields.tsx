import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { DateField } from '@/components/ui/DateTimeFields';
import { Column, Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToday } from '@/hooks/useCurrentMember';
import type { HighlightValues } from '@/schemas/highlight';
import type { HighlightState } from '@/types/api';
import { addToDate, countDaysUntil } from '@/utils/dates';
import { getHighlightState } from '@/utils/highlights';

const DATE_PATTERN = 'd MMM';

const VISIBILITY_HINTS: Record<HighlightState, string> = {
  live: 'Shows on Home through its last day',
  scheduled: 'Shows on Home from its first day',
  ended: 'Hidden, because its last day has passed',
  off: 'Hidden until you turn it on',
};

export function HighlightScheduleFields({ form }: { form: UseFormReturn<HighlightValues> }): ReactNode {
  const { control, setValue } = form;
  const today = useToday();
  const [startsOn, endsOn, active] = useWatch({ control, name: ['startsOn', 'endsOn', 'active'] });
  const [initialDayCount] = useState(countDaysUntil(endsOn, startsOn));

  // When startsOn passes endsOn, the highlight keeps the duration with which the form opened.
  useEffect(() => {
    if (endsOn < startsOn) setValue('endsOn', addToDate(startsOn, { days: initialDayCount }), { shouldDirty: true });
  }, [startsOn, endsOn, initialDayCount, setValue]);

  return (
    <>
      <Row align="flex-start">
        <Column fill>
          <DateField control={control} name="startsOn" label="First day" pattern={DATE_PATTERN} />
        </Column>
        <Column fill>
          <DateField control={control} name="endsOn" label="Last day" pattern={DATE_PATTERN} minimumDate={startsOn} />
        </Column>
      </Row>
      <RowGroup>
        <SwitchRow
          title="Active"
          subtitle={VISIBILITY_HINTS[getHighlightState({ startsOn, endsOn, active }, today)]}
          value={active}
          onChange={(value) => setValue('active', value, { shouldDirty: true })}
        />
      </RowGroup>
    </>
  );
}
