import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { formatDate } from '@/utils/dates';

import { AppText } from './AppText';

export function DateBadge({ date }: { date: string }): ReactNode {
  return (
    <View accessible aria-label={formatDate(date, 'd MMMM')} style={useStyles().badge}>
      <AppText variant="label" color="primary">
        {formatDate(date, 'MMM')}
      </AppText>
      <AppText variant="heading" color="primary">
        {formatDate(date, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 48,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
}));
