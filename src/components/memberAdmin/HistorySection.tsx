import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import type { CachedAdminMember } from '@/hooks/useAdminMembers';
import type { QueryState } from '@/types/query';

import { AuditEventRow } from './AuditEventRow';

const PREVIEW_COUNT = 3;

interface HistorySectionProps {
  member: CachedAdminMember;
  /** Explains the wait while `member` comes from a cached list, which has no history. */
  query: QueryState<unknown>;
}

export function HistorySection({ member, query }: HistorySectionProps): ReactNode {
  const navigation = useNavigation();
  const events = member.history?.items;
  const hasMore = events !== undefined && events.length > PREVIEW_COUNT;
  const openHistory = (): void => navigation.navigate('MemberHistory', { memberId: member.id });

  return (
    <>
      <SectionHeading trailing={hasMore && <TextButton isInline label="Full history" onPress={openHistory} />}>
        History
      </SectionHeading>
      {events ? (
        <RowGroup>
          {events.slice(0, PREVIEW_COUNT).map((event) => (
            <AuditEventRow key={event.id} event={event} />
          ))}
          {events.length === 0 && (
            <ListRow
              title="No changes yet"
              subtitle="Renewals and edits will show here."
              leading={<IconDisc icon="time" tone="neutral" />}
            />
          )}
        </RowGroup>
      ) : (
        <SectionFallback subject="The history" query={query} skeleton={<RowsSkeleton count={2} />} />
      )}
    </>
  );
}
