import { useState } from 'react';

import type { SortOrder } from '@/types/reports';
import type { Action } from '@/types/ui';

import { useOptionSheet } from './usePickers';

/** Sorts `rows` by the first of `orders`, until `sortAction` chooses another. */
export function useSortedRows<Row>(
  rows: Row[] | undefined,
  orders: SortOrder<Row>[],
): { sortedRows: Row[] | undefined; sortAction: Action } {
  const openOptionSheet = useOptionSheet();
  const [order, setOrder] = useState(orders[0]);
  const options = orders.map(({ label }) => ({ value: label, label }));
  return {
    sortedRows: rows && [...rows].sort(order?.compare),
    sortAction: {
      label: `Sort: ${order?.label}`,
      onPress: () =>
        openOptionSheet({ title: 'Sort by', options, selectedValue: order?.label }, (value) =>
          setOrder(orders.find(({ label }) => label === value)),
        ),
    },
  };
}
