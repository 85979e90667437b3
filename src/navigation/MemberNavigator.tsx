import type { ReactNode } from 'react';

import { CurrentMemberLoader } from '@/components/auth/CurrentMemberLoader';
import { PushListener } from '@/components/notifications/PushListener';
import { OfflinePrefetcher } from '@/components/outbox/OfflinePrefetcher';
import { OutboxProvider } from '@/context/OutboxContext';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';
import { MemberPickerScreen } from '@/screens/pickers/MemberPickerScreen';
import { OptionSheetScreen } from '@/screens/pickers/OptionSheetScreen';

import { accountScreens } from './groups/account';
import { activityScreens } from './groups/activity';
import { adminScreens } from './groups/admin';
import { assistantScreens } from './groups/assistant';
import { highlightScreens } from './groups/highlights';
import { inductionScreens } from './groups/inductions';
import { meetingScreens } from './groups/meetings';
import { memberAdminScreens } from './groups/memberAdmin';
import { profileScreens } from './groups/profile';
import { rosterScreens } from './groups/roster';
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
          {accountScreens}
          {activityScreens}
          {adminScreens}
          {assistantScreens}
          {highlightScreens}
          {inductionScreens}
          {meetingScreens}
          {memberAdminScreens}
          {profileScreens}
          {rosterScreens}
          {scoreScreens}
        </Stack.Navigator>
        <OfflinePrefetcher />
        <PushListener />
      </CurrentMemberLoader>
    </OutboxProvider>
  );
}
