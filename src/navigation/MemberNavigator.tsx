import type { ReactNode } from 'react';

import { CurrentMemberLoader } from '@/components/auth/CurrentMemberLoader';
import { PushListener } from '@/components/notifications/PushListener';
import { OfflineCacheUpdater } from '@/components/outbox/OfflineCacheUpdater';
import { OutboxProvider } from '@/context/OutboxContext';
import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';
import { MemberPickerScreen } from '@/screens/pickers/MemberPickerScreen';
import { OptionSheetScreen } from '@/screens/pickers/OptionSheetScreen';

import { accountScreens } from './groups/account';
import { activityScreens } from './groups/activity';
import { adminScreens } from './groups/admin';
import { highlightScreens } from './groups/highlights';
import { meetingScreens } from './groups/meetings';
import { memberAdminScreens } from './groups/memberAdmin';
import { profileScreens } from './groups/profile';
import { scoreScreens } from './groups/score';
import { MainTabs } from './MainTabs';
import { SHEET_OPTIONS, Stack } from './navigators';

/** Every screen of a signed-in member. */
export function MemberNavigator({ memberId }: { memberId: string }): ReactNode {
  return (
    <OutboxProvider memberId={memberId}>
      <CurrentMemberLoader>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="OptionSheet" component={OptionSheetScreen} options={SHEET_OPTIONS} />
          <Stack.Screen name="MemberPicker" component={MemberPickerScreen} />
          <Stack.Screen name="Outbox" component={OutboxScreen} />
          <Stack.Screen name="Assistant" component={AssistantScreen} />
          {accountScreens}
          {activityScreens}
          {adminScreens}
          {highlightScreens}
          {meetingScreens}
          {memberAdminScreens}
          {profileScreens}
          {scoreScreens}
        </Stack.Navigator>
        <OfflineCacheUpdater />
        <PushListener />
      </CurrentMemberLoader>
    </OutboxProvider>
  );
}
