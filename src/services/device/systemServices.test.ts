import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { canOpenURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Alert, Appearance, Platform } from 'react-native';

import { calendar } from './calendar';
import { dialogs } from './dialogs';
import { links } from './links';
import { nativeTheme } from './nativeTheme';
import { networkMonitor } from './networkMonitor';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

// expo-file-system brings its own in-memory mock of its native module.
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn() } }));
jest.mock('expo-linking', () => ({
  openURL: () => Promise.reject(new Error('Unable to open URL')),
  canOpenURL: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('networkMonitor', () => {
  const listener = jest.fn();

  function subscribeWhileOffline() {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    return networkMonitor.subscribe(listener);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reports the state at the start, for which Android sends no event', async () => {
    subscribeWhileOffline();
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('ignores a poll that started before the latest event', async () => {
    subscribeWhileOffline();

    addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('polls until a connection returns without an event', async () => {
    subscribeWhileOffline();

    getNetworkStateAsync.mockResolvedValue({ isConnected: true });
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('assumes a connection when the state cannot be read', async () => {
    getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

    networkMonitor.subscribe(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('stops polling when unsubscribed', async () => {
    const unsubscribe = subscribeWhileOffline();
    await jest.advanceTimersByTimeAsync(0);

    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('sharing', () => {
  const IMAGE_URL = 'https://api.example.org/images/1?size=slide';
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
  const shareCsv = (content) => sharing.shareTextFile({ name: 'पुणे-roster.csv', mimeType: 'text/csv', content });

  it('shares a file with a Devanagari name by an encoded URI', async () => {
    await shareCsv('Name');

    expect(shareAsync).toHaveBeenCalledWith(Paths.cache.uri + encodeURI('पुणे-roster.csv'), { mimeType: 'text/csv' });
  });

  it('replaces an earlier file of the same name', async () => {
    await shareCsv('The first export');
    await shareCsv('The second');

    expect(await getSharedFile().text()).toBe('The second');
  });

  it('shares a cached image under a .jpg name', async () => {
    const cachedImage = new File(Paths.cache, 'a1b2c3');
    cachedImage.write('cached image');
    // Both platforms return a path, not a URI.
    Image.getCachePathAsync.mockResolvedValueOnce(cachedImage.uri.replace('file://', ''));

    await sharing.shareImage(IMAGE_URL);

    expect(getSharedFile().extension).toBe('.jpg');
    expect(await getSharedFile().text()).toBe('cached image');
  });

  it('downloads an image that is not cached', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockResolvedValueOnce(undefined);
    Image.getCachePathAsync.mockResolvedValueOnce(null);

    await sharing.shareImage(IMAGE_URL);

    expect(downloadFile).toHaveBeenCalledWith(IMAGE_URL, expect.objectContaining({ uri: getSharedFile().uri }));
  });
});

describe('links', () => {
  it('treats a cancelled call prompt as no failure', async () => {
    canOpenURL.mockResolvedValueOnce(true);

    await expect(links.openUrl('tel:+919000000101')).resolves.toBeUndefined();
  });

  it.each(['tel:+919000000101', 'mailto:meera@example.com'])('rejects %s when no app opens it', async (url) => {
    await expect(links.openUrl(url)).rejects.toThrow('Unable to open URL');
  });
});

describe('calendar, with access refused', () => {
  const event = { title: 'Pune Pioneers meeting', location: 'Hall', startDate: new Date(0), endDate: new Date(1) };

  it('opens the event editor, which needs no access', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ ios: '17.0', android: 24 }));

    expect(await calendar.presentEvent(event)).toBe('presented');
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
  });

  if (Platform.OS === 'ios') {
    it('reports the refusal on iOS 16', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.7.2');

      expect(await calendar.presentEvent(event)).toBe('denied');
    });
  }
});

describe('dialogs', () => {
  it.each([
    ['the confirm button', true, (buttons) => buttons.find(({ text }) => text === 'Delete').onPress()],
    ['Cancel', false, (buttons) => buttons.find(({ text }) => text === 'Cancel').onPress()],
    ['Android’s back button', false, (_buttons, options) => options.onDismiss()],
  ])('resolves %s to %s', async (_name, expected, closeAlert) => {
    jest.spyOn(Alert, 'alert').mockImplementationOnce((_title, _message, ...rest) => closeAlert(...rest));

    expect(await dialogs.confirm({ title: 'Delete?', message: 'For good.', confirmLabel: 'Delete' })).toBe(expected);
  });
});

describe('secureStorage', () => {
  it('keeps a value out of backups', async () => {
    await secureStorage.setItem('mandali.tokens', '{}');

    expect(setItemAsync).toHaveBeenCalledWith('mandali.tokens', '{}', { keychainAccessible: 'thisDeviceOnly' });
  });
});

describe('nativeTheme', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applies the %s preference as %s', (preference, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    nativeTheme.setPreference(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });
});
