import { installTurboModule } from '../../../test/support/nativeModules';

// From RCTAppearance.mm and AppearanceModule.kt.
const { setColorScheme } = installTurboModule('Appearance', {
  getColorScheme: () => 'light',
  setColorScheme: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});
const { nativeTheme } = jest.requireActual('./nativeTheme');

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s preference as %s', (preference, expected) => {
  nativeTheme.setPreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
