import type { DeviceAdapters } from '@/types/dependencies';

import { calendar } from './calendar';
import { contactPicker } from './contactPicker';
import { DateTimeDialog } from './DateTimeDialog';
import { dialogs } from './dialogs';
import { documentPicker } from './documentPicker';
import { links } from './links';
import { nativeTheme } from './nativeTheme';
import { networkMonitor } from './networkMonitor';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const deviceAdapters: DeviceAdapters = {
  calendar,
  contactPicker,
  DateTimeDialog,
  dialogs,
  documentPicker,
  links,
  nativeTheme,
  networkMonitor,
  photoPicker,
  secureStorage,
  sharing,
};
