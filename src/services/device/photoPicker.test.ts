import { Platform } from 'react-native';

import {
  buildPermission,
  installExpoModule,
  installTurboModule,
  setSystemVersion,
} from '../../../test/support/nativeModules';

// From ImagePickerModule and ImageManipulatorModule, in Swift and Kotlin.
const nativePicker = installExpoModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: jest.fn(async () => buildPermission('granted')),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(),
});
const nativeImage = {
  saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
  release: jest.fn(),
};
const nativeContext = { resize: jest.fn().mockReturnThis(), renderAsync: async () => nativeImage, release: jest.fn() };
const { manipulate } = installExpoModule('ExpoImageManipulator', { manipulate: jest.fn(() => nativeContext) });
const { requestPermission } = installTurboModule('PermissionsAndroid', { requestPermission: jest.fn() });
const { photoPicker } = jest.requireActual('./photoPicker');

const takePhoto = () => photoPicker.pickPhoto({ source: 'camera', maxSize: 800 });

function pickFromGallery({ width = 640, height = 480, isSquare = false } = {}) {
  const asset = { uri: 'file:///cache/photo.heic', type: 'image', mimeType: 'image/heic', width, height };
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return photoPicker.pickPhoto({ source: 'gallery', maxSize: 800, isSquare });
}

beforeEach(() => setSystemVersion({ ios: '17.0', android: 29 }));

it('converts a photo to a JPEG form part', async () => {
  const { value } = await pickFromGallery();

  expect(manipulate).toHaveBeenCalledWith('file:///cache/photo.heic');
  expect(value.formPart).toEqual({ uri: 'file:///cache/converted.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
});

it.each([
  [4000, 3000, [{ width: 800 }]],
  [3000, 4000, [{ height: 800 }]],
  [640, 480, []],
])('limits the longer side of a %d × %d photo', async (width, height, expectedResizes) => {
  await pickFromGallery({ width, height });

  expect(nativeContext.resize.mock.calls.flat()).toEqual(expectedResizes);
});

it('releases the native bitmaps', async () => {
  await pickFromGallery();

  expect(nativeContext.release).toHaveBeenCalled();
  expect(nativeImage.release).toHaveBeenCalled();
});

it('opens the crop editor for a square photo', async () => {
  await pickFromGallery({ isSquare: true });

  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
});

it('asks for no permission to open the gallery', async () => {
  await pickFromGallery();

  expect(nativePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a cancelled camera', async () => {
  expect(await takePhoto()).toEqual({ status: 'cancelled' });
});

it('keeps the camera closed when access is refused', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValueOnce(buildPermission('denied'));

  expect(await takePhoto()).toEqual({ status: 'denied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('reports refused storage access on Android 9 as denied', async () => {
    setSystemVersion({ android: 28 });
    requestPermission.mockResolvedValueOnce('never_ask_again');

    expect(await takePhoto()).toEqual({ status: 'denied' });
    expect(requestPermission).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
  });
}
