import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface HeaderProps {
  title: string;
  /** Icon buttons or a pill. */
  trailing?: ReactNode;
}

/** The header of a screen above the tabs. A form closes; any other screen goes back. */
export function ScreenHeader({
  title,
  subtitle,
  trailing,
  isForm,
}: HeaderProps & { subtitle?: string; isForm?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={isForm ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        <AppText variant="heading" role="heading" align="center" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textTertiary" align="center" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Row justify="flex-end" style={styles.trailing}>
        {trailing}
      </Row>
    </Row>
  );
}

/** The header of a tab's own screen. */
export function TabHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <Row style={styles.tabHeader}>
      <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  tabHeader: { minHeight: MIN_TOUCH_SIZE },
});
