import type { ReactElement, ReactNode } from 'react';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import { useSortedRows } from '@/hooks/useSortedRows';
import type { QueryState } from '@/types/query';
import type { SortOrder } from '@/types/reports';
import { formatCount } from '@/utils/text';

import { ReportSkeleton } from './ReportSkeleton';

interface ReportListProps<MemberRow> {
  query: QueryState<{ rows: MemberRow[] }>;
  sortOrders: SortOrder<MemberRow>[];
  /** The chapter's figures, above the members. */
  summary: ReactNode;
  renderRow(row: MemberRow): ReactElement;
  empty: EmptyStateProps;
}

/** A report's summary and its sortable rows, one for each member. */
export function ReportList<MemberRow extends { memberId: string }>({
  query,
  sortOrders,
  summary,
  renderRow,
  empty,
}: ReportListProps<MemberRow>): ReactNode {
  const { sortedRows, sortAction } = useSortedRows(query.data?.rows, sortOrders);
  const header = sortedRows && sortedRows.length > 0 && (
    <>
      {summary}
      <SectionHeading trailing={<TextButton {...sortAction} icon="swap-vertical" isInline />}>
        {formatCount(sortedRows.length, 'member')}
      </SectionHeading>
    </>
  );
  return (
    <QueryList
      isGrouped
      query={{ ...query, data: sortedRows }}
      getKey={({ memberId }) => memberId}
      header={header}
      renderItem={renderRow}
      skeleton={<ReportSkeleton />}
      empty={empty}
    />
  );
}
