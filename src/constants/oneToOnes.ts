import type { OneToOneMode } from '@/types/api';
import type { IconName } from '@/types/ui';

export const ONE_TO_ONE_MODES: Record<OneToOneMode, { label: string; icon: IconName }> = {
  inPerson: { label: 'In person', icon: 'cafe' },
  virtual: { label: 'Virtual', icon: 'videocam' },
};
