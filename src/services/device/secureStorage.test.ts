import { Platform } from 'react-native';

import { TOKENS_STORAGE_KEY } from '@/stores/authStore';

import { installExpoModule } from '../../../test/support/nativeModules';

// From SecureStoreModule.swift and SecureStoreModule.kt. Only iOS has the accessibility constants.
const IOS_CONSTANTS = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 };
const storedValues = new Map();
const { setValueWithKeyAsync } = installExpoModule('ExpoSecureStore', {
  ...Platform.select({ ios: IOS_CONSTANTS }),
  getValueWithKeyAsync: async (key) => storedValues.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value, key) => void storedValues.set(key, value)),
  deleteValueWithKeyAsync: async (key) => void storedValues.delete(key),
});
const { secureStorage } = jest.requireActual('./secureStorage');

// The library validates a key's characters, so the tests use the app's key.
beforeEach(() => secureStorage.setItem(TOKENS_STORAGE_KEY, 'tokens'));

it('reads a stored value', async () => {
  expect(await secureStorage.getItem(TOKENS_STORAGE_KEY)).toBe('tokens');
});

it('reads a removed value as null', async () => {
  await secureStorage.removeItem(TOKENS_STORAGE_KEY);

  expect(await secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
});

it('rejects when a value cannot be written', async () => {
  const writeError = new Error('User interaction is not allowed.');
  setValueWithKeyAsync.mockRejectedValueOnce(writeError);

  await expect(secureStorage.setItem(TOKENS_STORAGE_KEY, 'new tokens')).rejects.toBe(writeError);
});

if (Platform.OS === 'ios') {
  it('keeps a value out of backups', () => {
    expect(setValueWithKeyAsync).toHaveBeenCalledWith('tokens', TOKENS_STORAGE_KEY, {
      keychainAccessible: IOS_CONSTANTS.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
}
