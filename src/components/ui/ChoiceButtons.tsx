import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ChoiceProps } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Two or three radio buttons in a row, for a form. */
export function ChoiceButtons<Value extends string>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'primary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.button, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText variant="captionStrong" color={color} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary },
}));
