import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMarkAttendance, useRollCallProgress, useSaveAttendance } from '@/hooks/useAttendanceMarks';
import { useRunIfActive } from '@/hooks/useCurrentMember';

import type { RollCallProps } from './RollCallSummary';

export function RollCallFooter({ members, meeting }: RollCallProps): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive('admin');
  const { unmarkedCount } = useRollCallProgress(members, meeting);
  const markAttendance = useMarkAttendance(meeting.id, meeting.date);
  const saveAttendance = useSaveAttendance(meeting.id, members);
  const save = useAsyncAction(async () => {
    await saveAttendance();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ScreenFooter>
      <Row wrap justify="center">
        <Button
          label="Rest are present"
          variant="secondary"
          isDisabled={unmarkedCount === 0}
          onPress={() => markAttendance({ marks: [], markRestPresent: true })}
        />
        <Row fill style={styles.save}>
          <Button fill label="Save" isLoading={save.isRunning} onPress={() => runIfActive(save.run)} />
        </Row>
      </Row>
    </ScreenFooter>
  );
}

// Save takes the width that the longer label leaves, or its own line when that is less than minWidth.
const styles = StyleSheet.create({ save: { minWidth: 100 } });
