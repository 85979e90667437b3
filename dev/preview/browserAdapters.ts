import type { DeviceAdapters, LocalFile } from '@/types/dependencies';

import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import './textInputs.css';

function chooseFile(accept: string): Promise<LocalFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { uri: URL.createObjectURL(file), name: file.name, formPart: file });
    };
    input.click();
  });
}

/** Stand-ins for the phone's own services, for the browser preview. */
export const browserAdapters: DeviceAdapters = {
  DateTimeDialog: BrowserDateTimeDialog,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  networkMonitor: {
    subscribe(listener) {
      const controller = new AbortController();
      for (const event of ['online', 'offline'])
        window.addEventListener(event, () => listener(navigator.onLine), { signal: controller.signal });
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },
  nativeTheme: {
    setPreference(preference) {
      document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
    },
  },
  dialogs: { confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`) },
  links: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSettings: async () => window.alert('On a phone, this opens Settings.'),
  },
  contactPicker: {
    async pickContact() {
      if (!window.confirm('Allow Mandali to use your contacts?')) return { status: 'denied' };
      return {
        status: 'picked',
        value: { name: 'Sanjay Bhosale', phonesAndEmails: ['90000 00201', 'sanjay@example.com'] },
      };
    },
  },
  photoPicker: {
    async pickPhoto({ source }) {
      if (source === 'camera' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied') {
        return { status: 'denied' };
      }
      const file = await chooseFile('image/*');
      return file ? { status: 'picked', value: file } : { status: 'cancelled' };
    },
  },
  documentPicker: { pickDocument: () => chooseFile('.csv,.xls,.xlsx') },
  sharing: {
    shareText: async (text) => window.alert(text),
    shareImage: async (url) => void window.open(url, '_blank', 'noopener'),
    async shareTextFile({ name, mimeType, content }) {
      const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  },
  calendar: {
    async presentEvent({ title, startDate }) {
      if (!window.confirm('Allow Mandali to use your calendar?')) return 'denied';
      window.alert(`On a phone, this opens the calendar with “${title}” on ${startDate.toLocaleString()}.`);
      return 'presented';
    },
  },
};
