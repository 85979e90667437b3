import type { ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import type { MemberSelection } from '@/hooks/useMemberSelection';
import { useOptionSheet } from '@/hooks/usePickers';
import { useRosterExport } from '@/hooks/useRoster';
import type { Option } from '@/types/ui';
import { formatNumber } from '@/utils/text';

const MENU_OPTIONS = [
  { value: 'select', label: 'Select members', description: 'Renew or remind several at once', icon: 'checkmark-done' },
  {
    value: 'export',
    label: 'Export roster',
    description: 'Share a file that opens in Excel',
    icon: 'download-outline',
    tone: 'info',
  },
  {
    value: 'revoked',
    label: 'Revoked members',
    description: 'See who has left, and restore access',
    icon: 'ban',
    tone: 'neutral',
  },
] as const satisfies Option[];

interface MembersHeaderProps {
  selection: MemberSelection;
  /** How many members the current filter and search match. */
  matchCount: number | undefined;
  onShowRevoked(): void;
}

export function MembersHeader({ selection, matchCount, onShowRevoked }: MembersHeaderProps): ReactNode {
  const chapter = useAdminChapter();
  const openOptionSheet = useOptionSheet();
  const runIfActive = useRunIfActive('admin');
  const rosterExport = useRosterExport();

  function openMenu(): void {
    const actions = { select: () => runIfActive(selection.reset), export: rosterExport.run, revoked: onShowRevoked };
    openOptionSheet({ title: 'Members', subtitle: chapter.name, options: MENU_OPTIONS }, (value) => actions[value]());
  }

  if (!selection.isActive) {
    return (
      <AdminHeader
        title="Members"
        trailing={<IconButton icon="ellipsis-horizontal" label="More options" onPress={openMenu} />}
      />
    );
  }

  const selectedCount = selection.members.length;
  const action =
    selectedCount > 0 && selectedCount >= (matchCount ?? 0)
      ? { label: 'Clear', onPress: selection.reset }
      : { label: 'Select all', onPress: selection.selectAll };
  return (
    <ScreenHeader isForm title={`${formatNumber(selectedCount)} selected`} trailing={<TextButton {...action} />} />
  );
}
