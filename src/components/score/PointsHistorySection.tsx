import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { QueryList } from '@/components/ui/QueryList';
import { SCORE_KINDS } from '@/constants/scoring';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useScoreEvents } from '@/hooks/useScoring';
import type { Period, ScoreEvent, ScoreKind } from '@/types/api';
import type { Action } from '@/types/ui';
import { formatRupees } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { DatedValue } from './DatedValue';
import { PointsGain } from './PointsGain';

export function PointsHistorySection({ period, emptyAction }: { period: Period; emptyAction: Action }): ReactNode {
  return (
    <QueryList
      isGrouped
      query={useScoreEvents(period)}
      getKey={({ id }) => id}
      renderItem={(event) => <ScoreEventRow event={event} />}
      empty={{
        icon: 'trophy',
        title: period === 'lifetime' ? 'No points yet' : 'No points in this period',
        message: 'Every point you earn shows here, with what earned it.',
        action: emptyAction,
      }}
    />
  );
}

function ScoreEventRow({ event }: { event: ScoreEvent }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { kind, sourceId: id, counterpart, amountInr } = event;
  const { label, description, icon, tone } = SCORE_KINDS[kind];
  const recordOpeners: Record<ScoreKind, () => void> = {
    meeting: () => navigation.navigate('OneToOneDetail', { id }),
    referralGiven: () => navigation.navigate('ReferralDetail', { id }),
    thankYouReceived: () => navigation.navigate('ThankYouNoteDetail', { id }),
    induction: () => navigation.navigate('InductionDetail', { id }),
    testimonialWritten: () => openTab({ screen: 'Activity', params: { section: 'testimonials', segment: 'written' } }),
    attendance: () => navigation.navigate('MeetingSchedule', { section: 'attendance' }),
  };

  return (
    <ListRow
      title={label}
      subtitle={counterpart ? joinDetails(amountInr && formatRupees(amountInr), counterpart.fullName) : description}
      leading={<IconDisc icon={icon} tone={tone} />}
      trailing={
        <DatedValue date={event.occurredOn}>
          <PointsGain points={event.points} />
        </DatedValue>
      }
      onPress={recordOpeners[kind]}
    />
  );
}
