import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DateBadge } from '@/components/ui/DateBadge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useCurrentMember';
import type { ChapterMeeting } from '@/types/api';
import { formatDayDistance } from '@/utils/dates';
import { describeMeetingChange, formatMeetingStart } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

export function NextMeetingCard({ meeting }: { meeting: ChapterMeeting }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { date, kind } = meeting;
  // A cached meeting can be in the past.
  if (date < today) return null;

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('MeetingSchedule')}>
      <ListRow
        title={formatMeetingStart(meeting, today)}
        subtitle={joinDetails('Next chapter meeting', date !== today && formatDayDistance(date, today))}
        leading={<DateBadge date={date} />}
        trailing={<Icon name="chevron-forward" size={18} color="textTertiary" />}
      />
      {kind !== 'regular' && (
        <View style={styles.change}>
          <Banner
            tone="warning"
            icon="swap-horizontal"
            message={joinDetails('Moved', describeMeetingChange(meeting))}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 }, change: { marginBottom: SPACING.md } });
