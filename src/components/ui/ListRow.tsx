import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A pill or a figure. A row that can be pressed shows a chevron by default; pass null for none. */
  trailing?: ReactNode;
  /** A button or a switch. It sits outside the row's own touch target, so a screen reader reaches it. */
  control?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({ title, subtitle, leading, trailing, control, ...pressProps }: ListRowProps): ReactNode {
  const hasChevron = pressProps.onPress && trailing === undefined && !control;
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textTertiary" /> : trailing}
    </>
  );
  return (
    <Row gap="md">
      {pressProps.onPress ? (
        <Touchable {...pressProps} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
