import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refetchAllQueries } from '@/config/queryClient';
import { useAuthStore } from '@/context/AuthContext';
import { useDependencies } from '@/context/DependenciesContext';
import type { PushMessage, PushPermission } from '@/types/push';

import { useMarkAsRead } from './useNotifications';
import { useOpenNotification } from './useOpenNotification';

const pushKeys = {
  permission: ['push', 'permission'] as const,
  registration: ['push', 'registration'] as const,
};

/** The phone's notification permission. It is read again when the member returns from Settings. */
export function usePushPermission(): { permission: PushPermission | undefined; requestPermission(): Promise<void> } {
  const { pushGateway } = useDependencies();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: pushKeys.permission,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(pushKeys.permission, await pushGateway.requestPermission());
  }
  return { permission, requestPermission };
}

/** Registers the phone while the permission is granted, and unregisters it at sign-out. */
export function usePushRegistration(): void {
  const { pushGateway } = useDependencies();
  const authStore = useAuthStore();
  const { permission } = usePushPermission();

  // As a query, a registration that fails is tried again on reconnect and on foreground.
  const { data: token } = useQuery({
    queryKey: pushKeys.registration,
    queryFn: async () => {
      const deviceToken = await pushGateway.getToken();
      await pushGateway.register(deviceToken);
      return deviceToken;
    },
    enabled: ({ state }) => permission === 'granted' && state.data === undefined,
  });
  useEffect(
    () =>
      authStore.subscribe(({ session }) => {
        if (!session) void pushGateway.unregister(token);
      }),
    [authStore, pushGateway, token],
  );
}

/** A message refreshes the lists, and a tap on one opens its record. */
export function usePushMessages(): void {
  const { pushGateway } = useDependencies();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const { mutate: markAsRead } = useMarkAsRead();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    void refetchAllQueries(queryClient);
    if (!message.wasTapped) return;
    openNotification(message);
    if (message.notificationId) markAsRead(message.notificationId);
  });
  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
