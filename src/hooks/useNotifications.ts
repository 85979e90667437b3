import { useMutation, useQueryClient } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { POLL_INTERVAL_MS } from '@/constants/timings';
import { listNotifications, markAllNotificationsAsRead, markNotificationAsRead } from '@/services/api/notifications';
import type { InboxNotification } from '@/types/api';
import type { ListQuery } from '@/types/query';

import { type ApiMutation } from './useApiMutation';
import { homeKey } from './useHome';
import { updateCachedItems, usePagedQuery } from './usePagedQuery';

const notificationsKey = ['notifications'] as const;

export const notificationsQuery = { queryKey: notificationsKey, fetchPage: listNotifications, meta: PERSISTED };

export function useNotifications(): ListQuery<InboxNotification> {
  return usePagedQuery({ ...notificationsQuery, staleTime: 0, refetchInterval: POLL_INTERVAL_MS });
}

/** Marks the notification with the given id as read, or all of them without an id. */
export function useMarkAsRead(): ApiMutation<void, string | undefined> {
  const queryClient = useQueryClient();
  // Only the inbox and the bell change, so this does not refetch every query as `useApiMutation` does.
  return useMutation({
    mutationFn: (id: string | undefined) => (id ? markNotificationAsRead(id) : markAllNotificationsAsRead()),
    onSuccess: (_result, id) => {
      const markItem = (item: InboxNotification) => (!id || item.id === id ? { ...item, isRead: true } : item);
      updateCachedItems<InboxNotification>(queryClient, notificationsKey, (items) => items.map(markItem));
      for (const queryKey of [notificationsKey, homeKey]) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
