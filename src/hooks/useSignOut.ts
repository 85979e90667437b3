import { useAuth } from '@/context/AuthContext';

import { useConfirmedAction, type AsyncAction } from './useAsyncAction';
import { useUnsentEntries } from './useOutbox';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) return 'You will need a new code from your email to sign in again.';
  return unsentCount === 1
    ? '1 item hasn’t been sent. It stays on this phone, and won’t count until you sign in here again.'
    : `${unsentCount} items haven’t been sent. They stay on this phone, and won’t count until you sign in here again.`;
}

/** Signs out after a confirmation that warns about unsent entries. */
export function useSignOut(): AsyncAction<[]> {
  const signOut = useAuth((state) => state.signOut);
  const message = describeSignOut(useUnsentEntries().length);
  return useConfirmedAction({ title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true }, signOut);
}
