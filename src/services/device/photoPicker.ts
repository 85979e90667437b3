import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocalFile, PhotoPicker } from '@/types/dependencies';

import { createLocalFile } from './localFile';

const JPEG_QUALITY = 0.85;
const ANDROID_10_API_LEVEL = 29;

export const photoPicker: PhotoPicker = {
  async pickPhoto({ source, maxSize, isSquare = false }) {
    // The system gallery picker needs no permission.
    if (source === 'camera' && !(await requestCameraAccess())) return { status: 'denied' };

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'], allowsEditing: isSquare, aspect: [1, 1] });
    const asset = assets?.[0];
    return asset ? { status: 'picked', value: await convertToJpeg(asset, maxSize) } : { status: 'cancelled' };
  },
};

async function requestCameraAccess(): Promise<boolean> {
  if (!(await requestCameraPermissionsAsync()).granted) return false;
  if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL) return true;
  // Before Android 10, launchCameraAsync rejects without this permission.
  return (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted';
}

/** Re-encodes even a small photo, because iOS may return HEIC. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset, maxSize: number): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSize) context.resize(width >= height ? { width: maxSize } : { height: maxSize });
  // Each holds a decoded bitmap, which would otherwise stay in native memory until a garbage collection.
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => {
    context.release();
    image.release();
  });
  return createLocalFile(result.uri, 'photo.jpg', 'image/jpeg');
}
