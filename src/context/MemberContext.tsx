import { focusManager } from '@tanstack/react-query';
import { createContext, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import type { CurrentMember } from '@/types/api';
import { getDateAtOffset } from '@/utils/dates';

import { useRequiredContext } from './useRequiredContext';

const DATE_CHECK_INTERVAL_MS = 30_000;

interface MemberContextValue {
  member: CurrentMember;
  today: string;
}

const MemberContext = createContext<MemberContextValue | null>(null);

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

export function MemberProvider({ member, children }: PropsWithChildren<{ member: CurrentMember }>): ReactNode {
  const today = useSyncExternalStore(subscribeToClock, () => getDateAtOffset(Date.now(), member.utcOffsetMinutes));
  return <MemberContext value={{ member, today }}>{children}</MemberContext>;
}

export function useMemberContext(): MemberContextValue {
  return useRequiredContext(MemberContext, 'MemberProvider');
}
