import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { getErrorMessage, isTransientError } from '@/services/api/errors';
import { uploadImage } from '@/services/api/images';
import type { LocalFile, PhotoOptions } from '@/types/dependencies';

import { useAsyncAction } from './useAsyncAction';
import { useImageUrl } from './useImageUrl';

const PICKER_OPTIONS = { slide: { maxSize: 1600 }, thumbnail: { maxSize: 800, isSquare: true } };

export type PhotoUploadState =
  | { status: 'idle'; file?: LocalFile }
  | { status: 'uploading'; file: LocalFile; fraction: number }
  // `file` is absent when the server refused it, because a retry cannot succeed.
  | { status: 'failed'; file?: LocalFile; message: string };

interface PhotoUploadOptions {
  /** `thumbnail` crops to a square, for an avatar. */
  size: keyof typeof PICKER_OPTIONS;
  /** The form's value. It changes only after an upload succeeds, or on removal. */
  imageUrl: string | null;
  onChange(imageUrl: string | null): void;
}

export interface PhotoUpload {
  state: PhotoUploadState;
  /** True while a chosen photo is uploading or waiting for a retry. */
  isPending: boolean;
  /** The address to show: the chosen file, or else the form's image. */
  previewUri: string | undefined;
  /** The source to which the member has refused access. */
  deniedSource: PhotoOptions['source'] | undefined;
  choose(source: PhotoOptions['source']): void;
  retry(): void;
  /** Abandons an unfinished upload and keeps the form's image. */
  cancel(): void;
  remove(): void;
  /** Resolves to the `imageUrl` to save. It waits for a running upload and retries a failed one. */
  waitForImageUrl(): Promise<string | null>;
}

/** Lets a form choose a photo, which uploads while the member fills in the other fields. */
export function usePhotoUpload({ size, imageUrl, onChange }: PhotoUploadOptions): PhotoUpload {
  const { photoPicker } = useDependencies();
  const savedUri = useImageUrl(imageUrl, size);
  const [state, setState] = useState<PhotoUploadState>({ status: 'idle' });
  const [deniedSource, setDeniedSource] = useState<PhotoOptions['source']>();
  const uploadRef = useRef<{ controller: AbortController; result: Promise<string> }>(undefined);

  useEffect(() => () => uploadRef.current?.controller.abort(), []);

  function startUpload(file: LocalFile): Promise<string> {
    uploadRef.current?.controller.abort();
    const controller = new AbortController();
    const onProgress = (fraction: number) =>
      setState((previous) => (previous.status === 'uploading' ? { ...previous, fraction } : previous));
    const result = uploadImage(file, { signal: controller.signal, onProgress }).then((image) => {
      onChange(image.imageUrl);
      setState({ status: 'idle', file });
      return image.imageUrl;
    });
    result.catch((error: unknown) => {
      if (controller.signal.aborted) return;
      setState({ status: 'failed', file: isTransientError(error) ? file : undefined, message: getErrorMessage(error) });
    });
    uploadRef.current = { controller, result };
    setState({ status: 'uploading', file, fraction: 0 });
    return result;
  }

  const { run: choose } = useAsyncAction(async (source: PhotoOptions['source']) => {
    const result = await photoPicker.pickPhoto({ source, ...PICKER_OPTIONS[size] });
    setDeniedSource(result.status === 'denied' ? source : undefined);
    if (result.status === 'picked') void startUpload(result.value);
  });

  function cancel(): void {
    uploadRef.current?.controller.abort();
    setState({ status: 'idle' });
  }

  async function waitForImageUrl(): Promise<string | null> {
    if (state.status === 'uploading' && uploadRef.current) return uploadRef.current.result;
    return state.status === 'failed' && state.file ? startUpload(state.file) : imageUrl;
  }

  return {
    state,
    isPending: state.status !== 'idle' && state.file !== undefined,
    previewUri: state.file?.uri ?? savedUri,
    deniedSource,
    choose,
    retry: () => void (state.file && startUpload(state.file)),
    cancel,
    remove: () => {
      cancel();
      onChange(null);
    },
    waitForImageUrl,
  };
}
