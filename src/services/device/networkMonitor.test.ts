import { installExpoModule } from '../../../test/support/nativeModules';

// From NetworkModule.swift and NetworkModule.kt.
const OFFLINE_STATE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const nativeNetwork = installExpoModule('ExpoNetwork', { getNetworkStateAsync: jest.fn(async () => OFFLINE_STATE) });
const { networkMonitor } = jest.requireActual('./networkMonitor');

const listener = jest.fn();
const emitState = (state) => nativeNetwork.emit('onNetworkStateChanged', state);
let unsubscribe;

jest.useFakeTimers();

beforeEach(async () => {
  unsubscribe = networkMonitor.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => unsubscribe());

it('reports the state at the start, for which Android sends no event', () => {
  expect(listener.mock.calls).toEqual([[false]]);
});

it.each([
  ['Wi-Fi', true, WIFI_STATE],
  ['a local network without internet', true, { ...WIFI_STATE, isInternetReachable: false }],
  ['internet over an unlisted transport', true, { ...OFFLINE_STATE, type: 'UNKNOWN', isInternetReachable: true }],
  ['airplane mode on Android 9', false, { ...OFFLINE_STATE, type: 'UNKNOWN' }],
])('reports %s as isOnline = %s', (_name, expected, state) => {
  emitState(state);

  expect(listener).toHaveBeenNthCalledWith(2, expected);
});

it('polls until a connection returns without an event', async () => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValueOnce(OFFLINE_STATE).mockResolvedValueOnce(WIFI_STATE);

  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

it('ignores a poll that started before the latest event', async () => {
  jest.advanceTimersToNextTimer();

  emitState(WIFI_STATE);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('assumes a connection when the state cannot be read', async () => {
  nativeNetwork.getNetworkStateAsync.mockRejectedValueOnce(new Error('The app context has been lost'));

  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports neither events nor polls after unsubscribing', async () => {
  unsubscribe();

  emitState(OFFLINE_STATE);
  await jest.runOnlyPendingTimersAsync();

  expect(listener).toHaveBeenCalledTimes(1);
});
