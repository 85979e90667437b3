import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import type { Action } from '@/types/ui';

/** A labelled card of rows. Without rows it draws nothing. */
export function HomeSection({
  label,
  action,
  children,
}: PropsWithChildren<{ label: string; action?: Action }>): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Column gap="sm" style={styles.section}>
      <SectionLabel trailing={action && <TextButton {...action} isInline />}>{label}</SectionLabel>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.xs } });
