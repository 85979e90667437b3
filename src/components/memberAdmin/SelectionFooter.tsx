import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/Screen';
import { useRemindAction } from '@/hooks/useMemberAdminActions';
import type { MemberSelection } from '@/hooks/useMemberSelection';
import { registerPickerCallback } from '@/stores/pickerCallbacks';
import { isAllowed } from '@/utils/adminMembers';
import { formatNumber, joinDetails } from '@/utils/text';

const appendCount = (label: string, count: number): string => (count > 0 ? `${label} ${formatNumber(count)}` : label);

/** Each button acts on the selected members for whom the server allows its action, and says how many those are. */
export function SelectionFooter({ selection: { members, exit } }: { selection: MemberSelection }): ReactNode {
  const navigation = useNavigation();
  const remindable = members.filter((member) => isAllowed(member, 'remind'));
  const renewable = members.filter((member) => isAllowed(member, 'renew'));
  const reminder = useRemindAction(remindable, exit);
  const note = joinDetails(
    remindable.length < members.length && `${formatNumber(members.length - remindable.length)} not due a reminder`,
    renewable.length < members.length && `${formatNumber(members.length - renewable.length)} that you can’t renew`,
  );

  return (
    <ScreenFooter>
      {note !== '' && (
        <AppText variant="caption" color="textTertiary" align="center">
          {note}
        </AppText>
      )}
      <Row>
        <Button
          fill
          variant="secondary"
          icon="notifications-outline"
          label={appendCount('Remind', remindable.length)}
          isDisabled={remindable.length === 0}
          isLoading={reminder.isRunning}
          onPress={reminder.run}
        />
        <Button
          fill
          icon="refresh"
          label={appendCount('Renew', renewable.length)}
          isDisabled={renewable.length === 0}
          onPress={() =>
            navigation.navigate('RenewMemberships', { members: renewable, callbackId: registerPickerCallback(exit) })
          }
        />
      </Row>
    </ScreenFooter>
  );
}
