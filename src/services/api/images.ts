import type { UploadedImage } from '@/types/api';
import type { LocalFile } from '@/types/dependencies';

import { sendRequest } from './client';

/** Long enough for a resized photo on a 2G connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export function uploadImage(file: LocalFile, { signal, onProgress }: UploadOptions): Promise<UploadedImage> {
  const data = new FormData();
  data.append('file', file.formPart);
  return sendRequest({
    method: 'post',
    url: '/images',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
