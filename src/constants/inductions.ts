import type { InductionStatus } from '@/types/api';
import type { IconName, Tone } from '@/types/ui';

export const INDUCTION_STATUSES: Record<
  InductionStatus,
  { label: string; tone: Tone; icon: IconName; message: string }
> = {
  pendingApproval: {
    label: 'Awaiting approval',
    tone: 'violet',
    icon: 'hourglass-outline',
    message: 'The invitation is emailed once a chapter leader approves.',
  },
  invited: {
    label: 'Invited',
    tone: 'info',
    icon: 'mail',
    message: 'Approved and invited by email. They haven’t signed in yet.',
  },
  joined: {
    label: 'Joined',
    tone: 'success',
    icon: 'checkmark',
    message: 'They have signed in and joined the chapter.',
  },
  rejected: {
    label: 'Rejected',
    tone: 'danger',
    icon: 'close',
    message: 'A leader rejected or revoked this invite, so its points were reversed.',
  },
};
