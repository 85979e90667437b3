import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/types/dependencies';

import { createLocalFile } from './localFile';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's file providers give CSV files many MIME types. The server checks the content.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    // Despite its type, `mimeType` is null on Android when the file's provider does not know it.
    return createLocalFile(asset.uri, asset.name, asset.mimeType ?? 'application/octet-stream');
  },
};
