import type { LocalFile } from '@/types/dependencies';

export function createLocalFile(uri: string, name: string, mimeType: string): LocalFile {
  // React Native's FormData takes this descriptor in place of a Blob, and streams the file from disk.
  const formPart = { uri, name, type: mimeType } as unknown as Blob;
  return { uri, name, formPart };
}
