import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePickerResult } from '@/hooks/usePickerResult';
import type { ScreenProps } from '@/types/navigation';

export function OptionSheetScreen({ route }: ScreenProps<'OptionSheet'>): ReactNode {
  const { title, subtitle, options, selectedValue, callbackId } = route.params;
  const selectValue = usePickerResult<string>(callbackId);
  const isMenu = selectedValue === undefined;
  return (
    <Sheet title={title} subtitle={subtitle}>
      <View>
        {options.map(({ value, label, description, icon, tone }, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <ListRow
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : value === selectedValue}
              title={label}
              subtitle={description}
              leading={icon && <IconDisc icon={icon} tone={tone} />}
              trailing={value === selectedValue ? <Icon name="checkmark-circle" size={22} color="primary" /> : null}
              onPress={() => selectValue(value)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
