import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTING_READERS = {
  screenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
  reduceMotion: () => AccessibilityInfo.isReduceMotionEnabled(),
};

/** Whether a setting of the phone is on. It follows changes while the app runs. */
export function useAccessibilitySetting(setting: keyof typeof SETTING_READERS): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void SETTING_READERS[setting]().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(`${setting}Changed`, setIsEnabled);
    return () => subscription.remove();
  }, [setting]);
  return isEnabled;
}
