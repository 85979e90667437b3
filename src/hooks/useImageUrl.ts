import { useDependencies } from '@/context/DependenciesContext';

/** Turns an image path from the API into the address of one of its two sizes. */
export function useImageUrl(path: string | null | undefined, size: 'slide' | 'thumbnail'): string | undefined {
  const { apiUrl } = useDependencies();
  return path ? `${apiUrl}${path}?size=${size}` : undefined;
}
