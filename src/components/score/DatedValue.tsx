import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useCurrentMember';
import { formatDay } from '@/utils/dates';

/** A figure or a pill with its date below, at the end of a row. */
export function DatedValue({ date, children }: PropsWithChildren<{ date: string }>): ReactNode {
  const today = useToday();
  return (
    <Column align="flex-end">
      {children}
      <AppText variant="caption" color="textTertiary">
        {formatDay(date, today)}
      </AppText>
    </Column>
  );
}
