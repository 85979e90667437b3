import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon name="search-outline" size={19} color="textTertiary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clearButton}>
          <Icon name="close-circle" color="textTertiary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 46,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  clearButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
