import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionDeniedBanner } from '@/components/ui/PermissionDeniedBanner';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { useMeetingSchedule } from '@/hooks/useMeetings';
import type { ChapterMeeting } from '@/types/api';
import { formatDate, formatDayDistance, formatTime } from '@/utils/dates';
import { describeMeetingChange } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

import { MeetingRow } from './MeetingRow';

export function ComingMeetingsSection(): ReactNode {
  const today = useToday();
  const query = useMeetingSchedule(useCurrentMember().chapterId);
  const { addToCalendar, isDenied } = useAddToCalendar();
  const meetings = query.data?.meetings;
  const nextMeeting = meetings?.find(({ kind }) => kind !== 'cancelled');

  const header = nextMeeting && (
    <>
      <HeroCard>
        <AppText variant="label" color="onHeroSecondary">
          {joinDetails('Next meeting', formatDayDistance(nextMeeting.date, today))}
        </AppText>
        <HeroFigure>{formatDate(nextMeeting.date, 'EEE d MMM')}</HeroFigure>
        <AppText color="onHeroSecondary">{joinDetails(formatTime(nextMeeting.time), nextMeeting.venue)}</AppText>
      </HeroCard>
      {nextMeeting.kind !== 'regular' && <ChangeBanner meeting={nextMeeting} />}
      <Button
        label="Add to calendar"
        icon="calendar-outline"
        variant="secondary"
        onPress={() => addToCalendar(nextMeeting)}
      />
      <SectionHeading>Also coming up</SectionHeading>
    </>
  );

  return (
    <>
      {isDenied && (
        <View style={styles.deniedBanner}>
          <PermissionDeniedBanner resourceName="calendar" />
        </View>
      )}
      <QueryList
        isGrouped
        query={{ ...query, data: meetings?.filter((meeting) => meeting !== nextMeeting) }}
        getKey={({ id }) => id}
        header={header}
        renderItem={(meeting) => <ComingMeetingRow meeting={meeting} onAdd={() => addToCalendar(meeting)} />}
        skeleton={<ReportSkeleton />}
        empty={{
          icon: 'calendar',
          title: 'No meetings scheduled',
          message: 'Ask your chapter’s leaders when it meets next.',
        }}
      />
    </>
  );
}

function ComingMeetingRow({ meeting, onAdd }: { meeting: ChapterMeeting; onAdd(): void }): ReactNode {
  const today = useToday();
  const { kind, date, reason } = meeting;
  const subtitle = upperFirst(formatDayDistance(date, today));
  const label = `Add ${formatDate(date, 'd MMMM')} to calendar`;
  const addButton = <IconButton icon="calendar-outline" variant="tinted" label={label} onPress={onAdd} />;
  const hasExplanation = kind === 'cancelled' ? reason !== null : kind !== 'regular';
  return (
    <>
      {kind === 'cancelled' ? (
        <MeetingRow meeting={meeting} subtitle="No meeting" />
      ) : (
        <MeetingRow meeting={meeting} subtitle={subtitle} trailing={null} control={addButton} />
      )}
      {hasExplanation && (
        <View style={styles.changeBanner}>
          <ChangeBanner meeting={meeting} />
        </View>
      )}
    </>
  );
}

function ChangeBanner({ meeting }: { meeting: ChapterMeeting }): ReactNode {
  const isCancelled = meeting.kind === 'cancelled';
  return (
    <Banner
      tone={isCancelled ? 'neutral' : 'warning'}
      icon={isCancelled ? 'information-circle-outline' : 'swap-horizontal'}
      message={describeMeetingChange(meeting)}
    />
  );
}

const styles = StyleSheet.create({
  deniedBanner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  changeBanner: { paddingBottom: SPACING.md },
});
