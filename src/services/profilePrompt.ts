import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to true the first time that it is called for `memberId` on this phone. */
export async function claimProfilePrompt(memberId: string): Promise<boolean> {
  const key = `mandali.profilePrompt.${memberId}`;
  if ((await AsyncStorage.getItem(key)) !== null) return false;
  await AsyncStorage.setItem(key, 'shown');
  return true;
}
