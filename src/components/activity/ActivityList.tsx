import type { ReactElement, ReactNode } from 'react';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { DIRECTION_OPTIONS, PERIOD_LABELS } from '@/constants/activity';
import { REFERRAL_STATUSES } from '@/constants/referrals';
import type { ListQuery } from '@/types/query';
import { joinDetails } from '@/utils/text';

import { SectionControls, type ActivitySectionProps } from './ActivitySection';

interface ActivityListProps<Record> extends Pick<ActivitySectionProps, 'status' | 'period' | 'onChange'> {
  /** The records' name as members know it, such as "referrals". */
  pluralName: string;
  /** Set for a section with Given and Received segments. */
  direction?: 'given' | 'received';
  query: ListQuery<Record>;
  renderItem(record: Record): ReactElement;
  /** Shown when there are no records and no filter is set. */
  empty: EmptyStateProps;
}

/** The body of an Activity section: its segments, its active filter and its list of records. */
export function ActivityList<Record extends { id: string }>({
  pluralName,
  direction,
  status,
  period,
  onChange,
  empty,
  ...listProps
}: ActivityListProps<Record>): ReactNode {
  const filterLabel = joinDetails(
    status && `Status: ${REFERRAL_STATUSES[status].label}`,
    period && `Last ${PERIOD_LABELS[period]}`,
  );
  const clearFilter = () => onChange({ status: undefined, period: undefined });
  const filteredEmptyState: EmptyStateProps = {
    icon: 'funnel',
    title: `No ${pluralName} match`,
    message: 'There are none with this filter.',
    action: { label: 'Show all', onPress: clearFilter },
  };
  return (
    <>
      {direction && (
        <SectionControls>
          <SegmentedControl
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={(segment) => onChange({ segment })}
          />
        </SectionControls>
      )}
      {filterLabel !== '' && (
        <SectionControls>
          <SectionLabel trailing={<TextButton label="Clear filter" isInline onPress={clearFilter} />}>
            {filterLabel}
          </SectionLabel>
        </SectionControls>
      )}
      <QueryList
        // A new segment or filter starts at the top of its list.
        key={[direction, status, period].join()}
        {...listProps}
        getKey={({ id }) => id}
        empty={status || period ? filteredEmptyState : empty}
      />
    </>
  );
}
