import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { requireHttpsUrl } from '@/config/apiUrl';
import { createCrashReporter } from '@/services/device/crashReporter';
import { deviceAdapters } from '@/services/device/deviceAdapters';
import { pushGateway } from '@/services/device/pushGateway';
import type { Dependencies } from '@/types/dependencies';

const dependencies: Dependencies = {
  ...deviceAdapters,
  apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  pushGateway,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
};

registerRootComponent(() => createElement(App, { dependencies }));
