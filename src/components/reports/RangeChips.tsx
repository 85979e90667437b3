import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChipTabs } from '@/components/ui/Chips';
import { useToday } from '@/hooks/useCurrentMember';
import { registerPickerCallback } from '@/stores/pickerCallbacks';
import type { DateRange } from '@/types/reports';
import { toOptions } from '@/utils/options';
import { resolveDateRange } from '@/utils/reports';

interface RangeChipsProps<Preset extends string> {
  presetLabels: Record<Preset, string>;
  selection: Preset | DateRange;
  /** The dates on screen, from which a custom range starts. */
  shownRange: DateRange | undefined;
  onChange(selection: Preset | DateRange): void;
}

export function RangeChips<Preset extends string>({
  presetLabels,
  selection,
  shownRange,
  onChange,
}: RangeChipsProps<Preset>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();

  function selectChip(value: Preset | 'custom'): void {
    if (value !== 'custom') return onChange(value);
    const { from, to } = shownRange ?? resolveDateRange('30d', today);
    navigation.navigate('DateRangePicker', { range: { from, to }, callbackId: registerPickerCallback(onChange) });
  }

  return (
    <ChipTabs<Preset | 'custom'>
      options={[...toOptions<Preset>(presetLabels), { value: 'custom', label: 'Custom' }]}
      value={typeof selection === 'string' ? selection : 'custom'}
      onChange={selectChip}
    />
  );
}
