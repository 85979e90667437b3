import { useDependencies } from '@/context/DependenciesContext';
import { showWarning } from '@/services/feedback';

function getFailureMessage(url: string): string {
  if (url.startsWith('tel:')) return 'This device can’t make calls';
  if (url.startsWith('mailto:')) return 'There’s no email app on this phone';
  return url.startsWith('https://wa.me/') ? 'This phone can’t open WhatsApp' : 'This phone can’t open that link';
}

/** Returns a function that opens a call, WhatsApp, email or web link, and says so when the phone cannot. */
export function useOpenLink(): (url: string) => void {
  const { links } = useDependencies();
  return (url) => void links.openUrl(url).catch(() => showWarning(getFailureMessage(url)));
}
