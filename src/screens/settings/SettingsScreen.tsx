import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { NotificationPermissionRow } from '@/components/settings/NotificationPermissionRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RingMark } from '@/components/ui/RingMark';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { useSignOut } from '@/hooks/useSignOut';
import { useThemeStore } from '@/stores/themeStore';
import type { ThemePreference } from '@/types/dependencies';
import type { ScreenProps } from '@/types/navigation';
import type { OutboxEntry } from '@/types/outbox';
import { toOptions } from '@/utils/options';
import { joinDetails } from '@/utils/text';

const THEME_OPTIONS = toOptions<ThemePreference>({ system: 'System', light: 'Light', dark: 'Dark' });

function describeOutbox(entries: OutboxEntry[]): string {
  const failedCount = entries.filter(({ status }) => status === 'failed').length;
  const pendingCount = entries.length - failedCount;
  return (
    joinDetails(pendingCount > 0 && `${pendingCount} pending`, failedCount > 0 && `${failedCount} failed`) ||
    'Everything is sent'
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { email } = useCurrentMember();
  const { preference, setPreference } = useThemeStore();
  const unsentEntries = useUnsentEntries();
  const signOut = useSignOut();

  return (
    <Screen header={<ScreenHeader title="Settings" />} hasConnectionBanner={false}>
      <ScrollContent>
        <SectionHeading>Theme</SectionHeading>
        <SegmentedControl options={THEME_OPTIONS} value={preference} onChange={setPreference} />
        <SectionHeading>This phone</SectionHeading>
        <RowGroup>
          <NotificationPermissionRow />
          <ListRow
            title="Outbox"
            subtitle={describeOutbox(unsentEntries)}
            leading={<IconDisc icon="cloud-upload" tone="info" />}
            onPress={() => navigation.navigate('Outbox')}
          />
        </RowGroup>
        <SectionHeading>Your data</SectionHeading>
        <RowGroup>
          <ListRow
            title="Privacy notice"
            subtitle="What Mandali keeps, and who sees it"
            leading={<IconDisc icon="lock-closed" />}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            title="Delete my data"
            subtitle="See what goes and what stays"
            leading={<IconDisc icon="trash" tone="danger" />}
            onPress={() => navigation.navigate('DataDeletion')}
          />
        </RowGroup>
        <SectionHeading>Account</SectionHeading>
        <Button label="Sign out" icon="log-out-outline" variant="danger" onPress={signOut.run} />
        <Column align="center" gap="md">
          <AppText variant="caption" color="textTertiary" align="center">{`Signed in as ${email}`}</AppText>
          <RingMark size={28} color="primary" />
          <AppText variant="caption" color="textTertiary">{`Mandali ${Constants.expoConfig?.version}`}</AppText>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
