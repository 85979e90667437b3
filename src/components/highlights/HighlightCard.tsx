import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RADII, SPACING } from '@/constants/theme';
import { useAsyncAction, useConfirmedAction } from '@/hooks/useAsyncAction';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import { useDeleteHighlight, useUpdateHighlight } from '@/hooks/useHighlights';
import { useOptionSheet } from '@/hooks/usePickers';
import type { Highlight } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatHighlightStatus } from '@/utils/highlights';
import { toOptions } from '@/utils/options';
import { formatDateRange } from '@/utils/reports';

import { HighlightButton } from './HighlightButton';

/** A highlight in a leader's list: its slide, its dates and a menu of actions. */
export function HighlightCard({ highlight }: { highlight: Highlight }): ReactNode {
  const { id, chapterId, title, startsOn, endsOn, active } = highlight;
  const navigation = useNavigation();
  const today = useToday();
  const runIfActive = useRunIfActive('admin');
  const openOptionSheet = useOptionSheet();
  const { mutateAsync: updateHighlight } = useUpdateHighlight(id);
  const { mutateAsync: deleteHighlight } = useDeleteHighlight(id);

  const toggle = useAsyncAction(() => updateHighlight({ active: !active }));
  const deletion = useConfirmedAction(
    {
      title: 'Delete this highlight?',
      message: `“${title}” will be removed for everyone in the chapter. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => deleteHighlight(),
  );
  const actions = {
    edit: () => navigation.navigate('EditHighlight', { highlight }),
    duplicate: () => navigation.navigate('NewHighlight', { chapterId, original: highlight }),
    toggle: toggle.run,
    delete: deletion.run,
  };
  const options = toOptions<keyof typeof actions>({
    edit: { label: 'Edit', description: 'Its photo, text or dates', icon: 'create' },
    duplicate: { label: 'Duplicate', description: 'Use it again with new dates', icon: 'copy', tone: 'info' },
    toggle: active
      ? { label: 'Turn off', description: 'Hide it, and keep it for later', icon: 'eye-off', tone: 'neutral' }
      : { label: 'Turn on', description: 'Show it on its dates', icon: 'eye', tone: 'success' },
    delete: { label: 'Delete', description: 'Remove it for good', icon: 'trash', tone: 'danger' },
  });
  const openMenu = () => openOptionSheet({ title: 'Highlight', subtitle: title, options }, (value) => actions[value]());

  return (
    <Card style={styles.card}>
      <HighlightButton highlight={highlight} label={`Edit ${title}`} onPress={() => runIfActive(actions.edit)} />
      <View style={styles.footer}>
        <ListRow
          title={formatHighlightStatus(highlight, today)}
          subtitle={startsOn === endsOn ? formatDate(endsOn) : formatDateRange({ from: startsOn, to: endsOn })}
          control={
            <IconButton
              icon="ellipsis-horizontal"
              label={`Actions for ${title}`}
              isDisabled={toggle.isRunning || deletion.isRunning}
              onPress={() => runIfActive(openMenu)}
            />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs, paddingBottom: 0, borderRadius: RADII.sheet },
  footer: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
