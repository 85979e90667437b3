import { Appearance } from 'react-native';

import type { NativeTheme } from '@/types/dependencies';

export const nativeTheme: NativeTheme = {
  setPreference: (preference) => Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
