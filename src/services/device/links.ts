import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/types/dependencies';

export const links: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
};
