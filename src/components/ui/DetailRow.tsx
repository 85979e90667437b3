import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

/** A label and its value, for a `RowGroup`. A value that does not fit beside its label goes below it. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap gap="xs" style={styles.row}>
      <AppText variant="caption" color="textTertiary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="captionStrong" selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 45,
    paddingVertical: SPACING.md,
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  label: { marginRight: SPACING.md },
  value: { flexShrink: 1 },
});
