import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/types/dependencies';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    // Android uses mimeType, and iOS the file's extension.
    await shareAsync(file.uri, { mimeType });
  },
  async shareImage(url) {
    // The copy gives the image a .jpg name, from which other apps take its type.
    const file = new File(Paths.cache, 'mandali-highlight.jpg');
    if (file.exists) file.delete();
    const cachePath = await Image.getCachePathAsync(url);
    if (cachePath) await new File(`file://${cachePath}`).copy(file);
    else await File.downloadFileAsync(url, file);
    await shareAsync(file.uri, { mimeType: 'image/jpeg' });
  },
};
