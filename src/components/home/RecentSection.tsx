import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OutboxPill } from '@/components/outbox/OutboxPill';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { ACTIVITY_ICONS, OUTBOX_ICONS, type ActivityIcon } from '@/constants/activity';
import { ONE_TO_ONE_MODES } from '@/constants/oneToOnes';
import { useCurrentMember, useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useFilteredOutboxEntries } from '@/hooks/useOutbox';
import type { RecentActivity } from '@/types/api';
import type { OutboxEntry, OutboxKind } from '@/types/outbox';
import { formatDay, formatTimestamp } from '@/utils/dates';
import { mergeOutboxRecords } from '@/utils/mergeOutboxRecords';
import { formatRupees } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { HomeSection } from './HomeSection';

type DetailRouteName = 'ReferralDetail' | 'ThankYouNoteDetail' | 'OneToOneDetail' | 'InductionDetail';

const ACTIVITY_KINDS: Record<RecentActivity['kind'], { prefix: string; icon: ActivityIcon; route: DetailRouteName }> = {
  referralGiven: { prefix: 'Referral to', icon: ACTIVITY_ICONS.referral, route: 'ReferralDetail' },
  referralReceived: { prefix: 'Referral from', icon: ACTIVITY_ICONS.referralReceived, route: 'ReferralDetail' },
  thankYouWritten: { prefix: 'Thank-you to', icon: ACTIVITY_ICONS.thankYouNote, route: 'ThankYouNoteDetail' },
  thankYouReceived: { prefix: 'Thank-you from', icon: ACTIVITY_ICONS.thankYouNote, route: 'ThankYouNoteDetail' },
  oneToOne: { prefix: '1-to-1 with', icon: ACTIVITY_ICONS.oneToOne, route: 'OneToOneDetail' },
  induction: { prefix: 'Induction of', icon: ACTIVITY_ICONS.induction, route: 'InductionDetail' },
};

/** An entry of any other kind opens the outbox. */
const OUTBOX_ROUTES: Partial<Record<OutboxKind, DetailRouteName>> = {
  createReferral: 'ReferralDetail',
  createThankYouNote: 'ThankYouNoteDetail',
  createOneToOne: 'OneToOneDetail',
  createInduction: 'InductionDetail',
};

/** The outbox's entries, then the member's newest records. `activity` is undefined until Home has loaded. */
export function RecentSection({ activity }: { activity: RecentActivity[] | undefined }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const runIfActive = useRunIfActive();
  const entries = useFilteredOutboxEntries(({ status, kind }) => status !== 'sent' || kind in OUTBOX_ROUTES);
  const rows = mergeOutboxRecords<OutboxEntry | RecentActivity>(entries, activity);

  if (rows?.length === 0) {
    return (
      <HomeSection label="Recent">
        <ListRow
          title="Nothing logged yet"
          subtitle="Start by logging a 1-to-1"
          leading={<IconDisc {...ACTIVITY_ICONS.oneToOne} />}
          onPress={() => runIfActive(() => navigation.navigate('OneToOneForm'))}
        />
      </HomeSection>
    );
  }
  return (
    <HomeSection label="Recent" action={{ label: 'See all', onPress: () => openTab({ screen: 'Activity' }) }}>
      {rows?.map((row) =>
        'savedAt' in row ? <OutboxRow key={row.id} entry={row} /> : <ActivityRow key={row.id} activity={row} />,
      )}
    </HomeSection>
  );
}

function OutboxRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const route = OUTBOX_ROUTES[entry.kind];
  return (
    <ListRow
      title={entry.title}
      subtitle={formatTimestamp(entry.savedAt, today)}
      leading={<IconDisc {...OUTBOX_ICONS[entry.kind]} />}
      trailing={<OutboxPill entry={entry} />}
      onPress={() => (route ? navigation.navigate(route, { id: entry.id }) : navigation.navigate('Outbox'))}
    />
  );
}

function ActivityRow({ activity }: { activity: RecentActivity }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const member = useCurrentMember();
  const { id, kind, date, counterpart, points, contactName, amountInr, mode } = activity;
  const { prefix, icon, route } = ACTIVITY_KINDS[kind];
  const selfTitle = kind === 'referralGiven' ? 'Self referral' : 'Business you closed';
  return (
    <ListRow
      title={counterpart.id === member.id ? selfTitle : `${prefix} ${counterpart.fullName}`}
      subtitle={joinDetails(
        formatDay(date, today),
        contactName,
        amountInr && formatRupees(amountInr),
        mode && ONE_TO_ONE_MODES[mode].label,
      )}
      leading={<IconDisc {...icon} />}
      trailing={points > 0 ? <Pill label={`+${points}`} tone="success" /> : undefined}
      onPress={() => navigation.navigate(route, { id })}
    />
  );
}
