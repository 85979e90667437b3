import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipTabs } from '@/components/ui/Chips';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFooter } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import { ROSTER_FILTER_LABELS, type RosterFilter } from '@/constants/roster';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { RosterImport } from '@/types/api';
import { toOptions } from '@/utils/options';
import { groupRowsByAction } from '@/utils/roster';
import { formatCount, formatNumber } from '@/utils/text';

import { RosterRowList } from './RosterRowList';

interface RosterPreviewProps {
  fileName: string;
  preview: RosterImport;
  onChooseFile(): void;
  save(sendInvitations: boolean): Promise<unknown>;
}

export function RosterPreview({ fileName, preview, onChooseFile, save }: RosterPreviewProps): ReactNode {
  const chapter = useAdminChapter();
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [sendInvitations, setSendInvitations] = useState(false);
  const saving = useAsyncAction(() => save(sendInvitations));

  const groups = { ...groupRowsByAction(preview.rows), all: preview.rows };
  const saveCount = groups.create.length + groups.update.length;
  const filterOptions = toOptions(ROSTER_FILTER_LABELS)
    .filter(({ value }) => groups[value].length > 0)
    .map(({ value, label }) => ({ value, label: `${label} ${formatNumber(groups[value].length)}` }));
  const hasMixedActions = new Set(preview.rows.map(({ action }) => action)).size > 1;

  return (
    <>
      <RosterRowList rows={groups[filter]}>
        <RowGroup>
          <ListRow
            title={fileName}
            subtitle={`${formatCount(preview.rows.length, 'row')} for ${chapter.name}`}
            leading={<IconDisc icon="document-text" />}
            control={<TextButton label="Change" onPress={onChooseFile} />}
          />
          {groups.create.length > 0 && (
            <SwitchRow
              title="Email invitations"
              subtitle={
                sendInvitations ? `To ${formatCount(groups.create.length, 'new member')}` : 'No one will be emailed'
              }
              leading={<IconDisc icon="mail" tone="info" />}
              value={sendInvitations}
              onChange={setSendInvitations}
            />
          )}
        </RowGroup>
        {preview.warnings.map((warning) => (
          <Banner key={warning} tone="warning" icon="warning" message={warning} />
        ))}
        {preview.ignoredColumns.length > 0 && (
          <Banner
            tone="neutral"
            icon="eye-off-outline"
            message={`${formatCount(preview.ignoredColumns.length, 'column')} ignored: ${preview.ignoredColumns.join(', ')}`}
          />
        )}
        {hasMixedActions && <ChipTabs options={filterOptions} value={filter} onChange={(value) => setFilter(value)} />}
      </RosterRowList>
      <ScreenFooter>
        <AppText variant="caption" color="textTertiary" align="center">
          {getFooterNote(saveCount > 0, groups.error.length)}
        </AppText>
        {saveCount === 0 ? (
          <Button label="Choose another file" onPress={onChooseFile} />
        ) : (
          <Button
            label={`Import ${formatCount(saveCount, 'member')}`}
            isLoading={saving.isRunning}
            onPress={saving.run}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function getFooterNote(hasChanges: boolean, errorCount: number): string {
  if (!hasChanges)
    return errorCount > 0 ? 'Fix the errors, then choose the file again.' : 'The roster already matches this file.';
  return errorCount > 0
    ? `${formatCount(errorCount, 'row')} with errors will be skipped.`
    : 'Nothing is saved until you confirm.';
}
