import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { NotificationPermission } from '../services/notifications';

const PERMISSION_KEY = ['notifications', 'permission'] as const;

/** Read again on return to the foreground, since the user may come from the system settings. */
export function usePushPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: notifications.getPermission }).data;
}

/** Returns a function that shows the system prompt, unless the permission is already decided. */
export function useRequestPushPermission(): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const permission = await notifications.getPermission();
      return permission === 'requestable' ? notifications.requestPermission() : permission;
    },
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
  });
  return () => mutate();
}
