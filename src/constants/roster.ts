import type { RosterImportAction } from '@/types/api';
import type { Tone } from '@/types/ui';

export type RosterFilter = RosterImportAction | 'all';

export const ROSTER_FILTER_LABELS: Record<RosterFilter, string> = {
  all: 'All',
  error: 'Errors',
  create: 'New',
  update: 'Changed',
  unchanged: 'Unchanged',
};

export const ROSTER_ACTIONS: Record<RosterImportAction, { label: string; tone: Tone }> = {
  error: { label: 'Error', tone: 'danger' },
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};
