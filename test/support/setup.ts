import 'react-native-gesture-handler/jestSetup';
// Loaded first, so that it keeps the real fetch, which fakeNetwork replaces.
import './fixtures';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

beforeEach(() => AsyncStorage.clear());
