import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from './useIsOffline';
import { usePushPermission } from './usePushPermission';

/** Sends the device token once per app start. A failure is retried when the connection returns. */
export function useDeviceTokenRegistration(): void {
  const api = useApi();
  const { notifications } = useServices();
  const permission = usePushPermission();
  const isOffline = useIsOffline();
  const { mutate: registerToken, isSuccess } = useMutation({
    mutationFn: async () => {
      const token = await notifications.getDeviceToken();
      await api.PUT('/me/push-token', { body: { token } });
    },
  });

  const isRegistrationDue = permission === 'granted' && !isOffline && !isSuccess;
  useEffect(() => {
    if (isRegistrationDue) registerToken();
  }, [isRegistrationDue, registerToken]);
}
