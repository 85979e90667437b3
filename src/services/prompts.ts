import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to true the first time that it is called for `promptName` and `memberId` on this phone. */
export async function claimPrompt(promptName: 'profile' | 'push', memberId: string): Promise<boolean> {
  const key = `mandali.${promptName}Prompt.${memberId}`;
  if ((await AsyncStorage.getItem(key)) !== null) return false;
  await AsyncStorage.setItem(key, 'shown');
  return true;
}
