import { useNavigation } from '@react-navigation/native';

import { registerPickerCallback } from '@/stores/pickerCallbacks';
import type { Member } from '@/types/api';
import type { MemberPickerOptions, OptionSheetOptions } from '@/types/navigation/core';

/** Returns a function that opens the member picker. `onSelect` runs only if a member is chosen. */
export function useMemberPicker(): (options: MemberPickerOptions, onSelect: (member: Member) => void) => void {
  const navigation = useNavigation();
  return (options, onSelect) =>
    navigation.navigate('MemberPicker', { ...options, callbackId: registerPickerCallback(onSelect) });
}

/** Returns a function that opens a sheet of options: a select field's values, a filter or a menu. */
export function useOptionSheet(): <Value extends string>(
  options: OptionSheetOptions<Value>,
  onSelect: (value: Value) => void,
) => void {
  const navigation = useNavigation();
  return (options, onSelect) =>
    navigation.navigate('OptionSheet', { ...options, callbackId: registerPickerCallback(onSelect) });
}
