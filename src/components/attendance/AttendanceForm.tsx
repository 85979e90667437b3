import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AdminExpiryBanner } from '@/components/admin/AdminExpiryBanner';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAttendanceSync } from '@/hooks/useAttendanceMarks';
import { isExpectedOn } from '@/utils/rollCall';
import { matchesSearch } from '@/utils/search';

import { RollCallFooter } from './RollCallFooter';
import { RollCallRow } from './RollCallRow';
import { RollCallCounts, RollCallMeetingCard, type RollCallProps } from './RollCallSummary';

/** On a shorter screen the meeting's card scrolls with the list, which leaves room for the rows. */
const MIN_HEIGHT_FOR_PINNED_CARD = 800;

interface AttendanceFormProps extends RollCallProps {
  header: ReactNode;
  refetch(): Promise<unknown>;
}

/** The roll call of one meeting. It does not read the outbox, so a tap never re-renders its list. */
export function AttendanceForm({ header, members, meeting, refetch }: AttendanceFormProps): ReactNode {
  const [search, setSearch] = useState('');
  const isCardPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_CARD;
  useAttendanceSync(meeting.id);

  const matches = members.filter(({ fullName }) => matchesSearch(search, [fullName]));
  const expectedFirst = [
    ...matches.filter((member) => isExpectedOn(member, meeting.date)),
    ...matches.filter((member) => !isExpectedOn(member, meeting.date)),
  ];
  // Search results need the card's space above the keyboard.
  const meetingCard = search === '' && <RollCallMeetingCard members={members} meeting={meeting} />;
  const listHeader = (
    <>
      {!isCardPinned && meetingCard}
      <SearchField placeholder="Search members" value={search} onChange={setSearch} />
    </>
  );
  const controls = (
    <>
      <AdminExpiryBanner />
      {isCardPinned && meetingCard}
      <RollCallCounts members={members} meeting={meeting} />
    </>
  );

  return (
    <Screen header={header} controls={controls}>
      <QueryList
        isGrouped
        query={{ data: expectedFirst, error: null, isPaused: false, refetch }}
        getKey={({ id }) => id}
        header={listHeader}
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
