import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

/** The heading of the cards below it, set apart from the card above. `trailing` takes inline text buttons. */
export function SectionHeading({ children, trailing }: { children: string; trailing?: ReactNode }): ReactNode {
  return (
    <Row gap="md" justify="space-between" wrap style={styles.heading}>
      <AppText variant="label" color="textTertiary" role="heading">
        {children}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm, marginBottom: -SPACING.xs } });
