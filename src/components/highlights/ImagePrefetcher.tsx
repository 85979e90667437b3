import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useIsApiReachable, useIsOnline } from '@/hooks/useConnection';
import { useImageUrl } from '@/hooks/useImageUrl';

/** Downloads a slide's image to the disk cache, so that it shows offline even if the slide was never drawn. */
export function ImagePrefetcher({ imageUrl }: { imageUrl: string | null }): null {
  const imageUri = useImageUrl(imageUrl, 'slide');
  const isOnline = useIsOnline();
  const isApiReachable = useIsApiReachable();
  useEffect(() => {
    if (imageUri && isOnline && isApiReachable) void Image.prefetch(imageUri, 'disk');
  }, [imageUri, isOnline, isApiReachable]);
  return null;
}
