import { Platform } from 'react-native';

import { installTurboModule } from '../../../test/support/nativeModules';

// The Jest preset replaces this JavaScript module, which expo-linking calls.
jest.unmock('react-native/Libraries/Linking/Linking');

// From RCTLinkingManager.mm and IntentModule.kt.
const nativeLinking = installTurboModule(Platform.select({ ios: 'LinkingManager', android: 'IntentAndroid' }), {
  openURL: jest.fn(async () => true),
  canOpenURL: jest.fn(async () => false),
  openSettings: jest.fn(async () => undefined),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});
const { links } = jest.requireActual('./links');

const CALL_URL = 'tel:+919000000101';
const openError = new Error('Unable to open URL');

it('opens a URL', async () => {
  await links.openUrl(CALL_URL);

  expect(nativeLinking.openURL).toHaveBeenCalledWith(CALL_URL);
});

it.each([CALL_URL, 'mailto:meera@example.com'])('rejects %s when no app opens it', async (url) => {
  nativeLinking.openURL.mockRejectedValueOnce(openError);

  await expect(links.openUrl(url)).rejects.toBe(openError);
});

it('opens the app’s page in Settings', async () => {
  await links.openSettings();

  expect(nativeLinking.openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('treats a cancelled call prompt as no failure', async () => {
    nativeLinking.openURL.mockRejectedValueOnce(openError);
    nativeLinking.canOpenURL.mockResolvedValueOnce(true);

    await expect(links.openUrl(CALL_URL)).resolves.toBeUndefined();
  });
}
