import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/Screen';
import type { RosterImport } from '@/types/api';
import { groupRowsByAction } from '@/utils/roster';
import { formatCount, formatNumber, joinDetails } from '@/utils/text';

import { RosterRowList } from './RosterRowList';

export function RosterResult({ result }: { result: RosterImport }): ReactNode {
  const navigation = useNavigation();
  const groups = groupRowsByAction(result.rows);
  const title = joinDetails(
    groups.create.length > 0 && `${formatNumber(groups.create.length)} added`,
    groups.update.length > 0 && `${formatNumber(groups.update.length)} updated`,
  );

  return (
    <>
      <RosterRowList rows={groups.error}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={title || 'The roster is up to date'}
          message={describeNextStep(groups.create.length, result.invitationCount)}
        />
        {groups.error.length > 0 && (
          <Banner
            tone="warning"
            icon="warning"
            message={`${formatCount(groups.error.length, 'row was', 'rows were')} skipped. Fix the file and import it again; no one is added twice.`}
          />
        )}
      </RosterRowList>
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}

function describeNextStep(createdCount: number, invitationCount: number): string {
  if (invitationCount > 0)
    return `${formatCount(invitationCount, 'invitation is', 'invitations are')} on the way by email.`;
  if (createdCount > 0)
    return 'No one was emailed. They can already sign in, and you can send their invitations from Members.';
  return 'Each member’s history shows what changed.';
}
