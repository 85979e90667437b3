import type { Home } from '@/types/api';

import { sendRequest } from './client';

export function getHome(): Promise<Home> {
  return sendRequest({ url: '/home' });
}
