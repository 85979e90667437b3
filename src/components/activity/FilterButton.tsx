import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useOptionSheet } from '@/hooks/usePickers';
import type { Option } from '@/types/ui';

interface FilterButtonProps<Value extends string> {
  title: string;
  /** The label of the first option, which clears the filter. */
  unfilteredLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterButton<Value extends string>({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterButtonProps<Value>): ReactNode {
  const openOptionSheet = useOptionSheet();
  const openSheet = () =>
    openOptionSheet<Value | 'all'>(
      { title, options: [{ value: 'all', label: unfilteredLabel }, ...options], selectedValue: value ?? 'all' },
      (selectedValue) => onChange(selectedValue === 'all' ? undefined : selectedValue),
    );
  return (
    <IconButton
      icon={value ? 'funnel' : 'funnel-outline'}
      variant={value ? 'tinted' : 'outlined'}
      label={title}
      onPress={openSheet}
    />
  );
}
