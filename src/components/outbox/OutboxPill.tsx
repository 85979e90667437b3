import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import type { OutboxEntry } from '@/types/outbox';

/** "Pending" or "Failed" for an unsent entry, and otherwise `fallback`. */
export function OutboxPill({ entry, fallback }: { entry: OutboxEntry | undefined; fallback?: ReactNode }): ReactNode {
  if (entry?.status === 'pending') return <Pill label="Pending" tone="warning" icon="time" />;
  if (entry?.status === 'failed') return <Pill label="Failed" tone="danger" icon="alert-circle" />;
  return fallback;
}
