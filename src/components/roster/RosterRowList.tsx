import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACING } from '@/constants/theme';
import type { RosterImportRow } from '@/types/api';

import { RosterRow } from './RosterRow';

/** A virtualised card of a file's rows. `children` scroll above it. */
export function RosterRowList({ rows, children }: PropsWithChildren<{ rows: RosterImportRow[] }>): ReactNode {
  return (
    <FlatList
      {...useScrollProps(0)}
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <RosterRow row={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {children}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
