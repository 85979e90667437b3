import { configure, render, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';

import { App } from '@/App';
import { TOKENS_STORAGE_KEY } from '@/stores/authStore';
import { parseTime } from '@/utils/dates';

import { fakeNetworkMonitor } from './fakeNetwork';
import { createSession, getApiUrl } from './fixtures';
import { createCrashRecorder } from '../../dev/crashRecorder';
import { createFakePushGateway } from '../../dev/fakePush';

configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => {
  // Responses from the real server arrive at any time, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

function FakeDateTimeDialog({ mode, onConfirm }) {
  return (
    <TextInput
      aria-label="Picker value"
      onChangeText={(text) => onConfirm(mode === 'date' ? parseISO(text) : parseTime(text))}
    />
  );
}

function createMemorySecureStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createTestDependencies() {
  const mockResolved = (value = undefined) => jest.fn().mockResolvedValue(value);
  return {
    apiUrl: getApiUrl(),
    secureStorage: createMemorySecureStorage(),
    networkMonitor: fakeNetworkMonitor,
    nativeTheme: { setPreference: jest.fn() },
    DateTimeDialog: FakeDateTimeDialog,
    dialogs: { confirm: mockResolved(true) },
    links: { openUrl: mockResolved(), openSettings: mockResolved() },
    contactPicker: { pickContact: mockResolved({ status: 'cancelled' }) },
    photoPicker: { pickPhoto: mockResolved({ status: 'cancelled' }) },
    documentPicker: { pickDocument: mockResolved() },
    sharing: { shareText: mockResolved(), shareTextFile: mockResolved(), shareImage: mockResolved() },
    calendar: { presentEvent: mockResolved('presented') },
    pushGateway: createFakePushGateway(),
    crashReporter: createCrashRecorder(),
  };
}

/** Starts the whole app against the real server, signed in as `member` if given. Returns its dependencies. */
export async function renderApp(member = undefined, overrides = {}) {
  const dependencies = { ...createTestDependencies(), ...overrides };
  if (member)
    await dependencies.secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(await createSession(member.email)));
  render(<App dependencies={dependencies} />);
  return dependencies;
}

/** Ends the app and starts it again on the same phone: only stored data survives. */
export function restartApp(dependencies) {
  screen.unmount();
  render(<App dependencies={dependencies} />);
}
