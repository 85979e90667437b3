import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Dependencies, DeviceAdapters } from '@/types/dependencies';

import { createCrashRecorder } from './crashRecorder';
import { createFakePushGateway } from './fakePush';

const DEV_API_PORT = 4000;

/** The API runs on the machine that serves the bundle, so a phone on the same Wi-Fi needs no setting. */
function getDevApiUrl(): string {
  const hostname = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${DEV_API_PORT}`;
}

/** Loaded on demand, because several native modules throw when a browser evaluates them. */
function loadAdapters(): DeviceAdapters {
  /* eslint-disable @typescript-eslint/no-require-imports */
  return Platform.OS === 'web'
    ? require('./preview/browserAdapters').browserAdapters
    : require('@/services/device/deviceAdapters').deviceAdapters;
  /* eslint-enable @typescript-eslint/no-require-imports */
}

const dependencies: Dependencies = {
  ...loadAdapters(),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  pushGateway: createFakePushGateway(),
  crashReporter: createCrashRecorder(),
};

registerRootComponent(() => createElement(App, { dependencies }));
