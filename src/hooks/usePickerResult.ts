import { useNavigation } from '@react-navigation/native';

import { takePickerCallback } from '@/stores/pickerCallbacks';

/** Returns the function with which a picker screen closes and hands its result to the screen that opened it. */
export function usePickerResult<Result>(callbackId: string): (result: Result) => void {
  const navigation = useNavigation();
  return (result) => {
    const callback = takePickerCallback<Result>(callbackId);
    // A double tap finds no callback, and must not close a second screen.
    if (!callback) return;
    navigation.goBack();
    callback(result);
  };
}
