import { canOpenURL, openSettings, openURL } from 'expo-linking';

import type { Links } from '@/types/dependencies';

export const links: Links = {
  async openUrl(url) {
    try {
      await openURL(url);
    } catch (error) {
      // iOS asks before it dials, and also rejects when the member cancels.
      const isCancelledCall = url.startsWith('tel:') && (await canOpenURL(url));
      if (!isCancelledCall) throw error;
    }
  },
  openSettings,
};
