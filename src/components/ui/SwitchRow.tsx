import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row with a switch, for a `RowGroup`. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = { false: colors.inputBorder, true: colors.primary };
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}
