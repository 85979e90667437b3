import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';

/** The upper-case label of a field, or of a part of a card. `trailing` takes inline text buttons. */
export function SectionLabel({ children, trailing }: { children: string; trailing?: ReactNode }): ReactNode {
  return (
    <Row gap="md">
      <AppText variant="label" color="textTertiary" style={styles.label}>
        {children}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
