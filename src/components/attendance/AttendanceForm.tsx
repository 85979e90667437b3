import { useState, type ReactNode } from 'react';

import { AdminExpiryBanner } from '@/components/meetings/AdminExpiryBanner';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAttendanceSync } from '@/hooks/useAttendanceMarks';
import type { RollCallMeeting, RollCallMember } from '@/types/api';
import { isExpectedOn } from '@/utils/rollCall';
import { matchesSearch } from '@/utils/text';

import { RollCallFooter } from './RollCallFooter';
import { RollCallRow } from './RollCallRow';
import { RollCallSummary } from './RollCallSummary';

interface AttendanceFormProps {
  header: ReactNode;
  members: RollCallMember[];
  meeting: RollCallMeeting;
  refetch(): Promise<unknown>;
}

/** The roll call of one meeting. It does not read the outbox, so a tap never re-renders its list. */
export function AttendanceForm({ header, members, meeting, refetch }: AttendanceFormProps): ReactNode {
  const [search, setSearch] = useState('');
  useAttendanceSync(meeting.id);

  const matches = members.filter(({ fullName }) => matchesSearch(search, [fullName]));
  const expectedFirst = [
    ...matches.filter((member) => isExpectedOn(member, meeting.date)),
    ...matches.filter((member) => !isExpectedOn(member, meeting.date)),
  ];
  const controls = (
    <>
      <AdminExpiryBanner />
      <RollCallSummary members={members} meeting={meeting} isCompact={search !== ''} />
    </>
  );

  return (
    <Screen header={header} controls={controls}>
      <QueryList
        isGrouped
        query={{ data: expectedFirst, error: null, isPaused: false, refetch }}
        getKey={({ id }) => id}
        header={<SearchField placeholder="Search members" value={search} onChange={setSearch} />}
        renderItem={(member) => (
          <RollCallRow
            member={member}
            meetingId={meeting.id}
            meetingDate={meeting.date}
            savedMark={meeting.marks[member.id]}
          />
        )}
        empty={{
          icon: 'search',
          title: 'No members found',
          message: 'Only members of this chapter can be marked.',
          action: search ? { label: 'Show everyone', onPress: () => setSearch('') } : undefined,
        }}
      />
      <RollCallFooter members={members} meeting={meeting} />
    </Screen>
  );
}
