import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { installExpoModule, installTurboModule } from '../../../test/support/nativeModules';

// From SharingModule and ImageModule in Swift and Kotlin, RCTActionSheetManager.mm and ShareModule.kt.
// expo-file-system ships an in-memory mock of its native module, which jest-expo installs.
const { shareAsync } = installExpoModule('ExpoSharing', { shareAsync: jest.fn(async () => null) });
const { getCachePathAsync } = installExpoModule('ExpoImage', { getCachePathAsync: jest.fn(async () => null) });
const { showShareActionSheetWithOptions } = installTurboModule('ActionSheetManager', {
  showShareActionSheetWithOptions: jest.fn((_options, _onFailure, onClose) => onClose(false, null)),
});
const { share } = installTurboModule('ShareModule', { share: jest.fn(async () => ({ action: 'sharedAction' })) });
const { sharing } = jest.requireActual('./sharing');

const IMAGE_URL = 'https://api.example.org/images/1?size=slide';
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const shareCsv = (content) => sharing.shareTextFile({ name: 'पुणे-roster.csv', mimeType: 'text/csv', content });

it('shares text', async () => {
  const openShareSheet = Platform.select({ ios: showShareActionSheetWithOptions, android: share });

  await sharing.shareText('Visitors’ Day');

  expect(openShareSheet.mock.lastCall[0]).toEqual({ message: 'Visitors’ Day' });
});

it('shares a file with a Devanagari name by an encoded URI', async () => {
  await shareCsv('Name');

  expect(shareAsync).toHaveBeenCalledWith(Paths.cache.uri + encodeURI('पुणे-roster.csv'), { mimeType: 'text/csv' });
});

it('replaces an earlier file of the same name', async () => {
  await shareCsv('The first export');
  await shareCsv('The second');

  expect(await getSharedFile().text()).toBe('The second');
});

it('shares a cached image under a .jpg name', async () => {
  const cachedImage = new File(Paths.cache, 'a1b2c3');
  cachedImage.write('cached image');
  // Both platforms return a path, not a URI.
  getCachePathAsync.mockResolvedValueOnce(cachedImage.uri.replace('file://', ''));

  await sharing.shareImage(IMAGE_URL);

  expect(getSharedFile().extension).toBe('.jpg');
  expect(await getSharedFile().text()).toBe('cached image');
});

it('downloads an image that is not cached', async () => {
  await sharing.shareImage(IMAGE_URL);

  // The mock download writes the URL into the file.
  expect(await getSharedFile().text()).toContain(IMAGE_URL);
});
