import { useState, type ReactNode } from 'react';

import { ChipTabs } from '@/components/ui/Chips';
import { MEMBER_FILTERS, type ListFilter } from '@/constants/memberFilters';
import type { AdminMemberPage } from '@/types/api';
import { toOptions } from '@/utils/options';
import { formatNumber } from '@/utils/text';

interface MemberFilterChipsProps {
  value: ListFilter;
  /** Undefined while a filter loads, during which the last counts stay. */
  counts: AdminMemberPage['counts'] | undefined;
  onChange(filter: ListFilter): void;
}

export function MemberFilterChips({ value, counts, onChange }: MemberFilterChipsProps): ReactNode {
  const [lastCounts, setLastCounts] = useState(counts);
  if (counts && counts !== lastCounts) setLastCounts(counts);

  const options = toOptions(MEMBER_FILTERS).flatMap((option) => {
    const count = lastCounts?.[option.value];
    if (option.value === 'revoked' && value !== 'revoked' && !count) return [];
    return {
      value: option.value,
      label: count === undefined ? option.label : `${option.label} ${formatNumber(count)}`,
    };
  });
  return <ChipTabs options={options} value={value} onChange={onChange} />;
}
