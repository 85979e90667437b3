// A library reads its native module when it is imported, so install the mock first and then require the adapter.
import { NativeModules, Platform } from 'react-native';

/** Installs and returns the mock for Expo's `requireNativeModule(name)`. Its `emit` sends a native event. */
export function installExpoModule(name, members) {
  const emitter = new globalThis.expo.EventEmitter();
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    ...members,
  };
  return globalThis.expo.modules[name];
}

/** Makes `requireNativeModule(name)` throw. */
export function removeExpoModule(name) {
  // With null or undefined, the lookup falls back to jest-expo's default mock.
  globalThis.expo.modules[name] = false;
}

/** Installs and returns the mock for React Native's `TurboModuleRegistry.get(name)`. */
export function installTurboModule(name, members) {
  Object.defineProperty(NativeModules, name, { value: members });
  return members;
}

/** Sets `Platform.Version`, which is a string on iOS and the API level on Android. */
export function setSystemVersion(versionsByPlatform) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versionsByPlatform));
}

/** What an Expo module's permission functions resolve to. */
export function buildPermission(status, overrides = {}) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never', ...overrides };
}

beforeEach(() => jest.clearAllMocks());
