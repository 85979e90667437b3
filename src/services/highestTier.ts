import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Standing } from '@/types/api';

type ReachedTier = Pick<Standing, 'tier' | 'tierIndex'>;

/**
 * Stores the highest tier at which this phone has seen the member, and returns whether `current` is a promotion.
 * The first tier seen is not one. Neither is a tier regained, renamed, or shifted by a new tier below it.
 */
export async function recordTier(memberId: string, current: ReachedTier): Promise<boolean> {
  const storageKey = `mandali.highestTier.${memberId}`;
  const highest: ReachedTier | null = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null');
  if (highest && current.tierIndex <= highest.tierIndex) return false;

  await AsyncStorage.setItem(storageKey, JSON.stringify(current));
  return highest !== null && highest.tier !== current.tier;
}
