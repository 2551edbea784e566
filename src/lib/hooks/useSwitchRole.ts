import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { hasErrorCode } from '../api/apiError';
import { unwrapData } from '../api/client';
import type { Me, Role } from '../api/models';
import { useMe, useSetMe } from './useAccount';

/**
 * Switches the tabs at once and updates the server when there is a connection, so that a user in
 * the employer role can still reach a hired job's saved address offline.
 */
export function useSwitchRole(): UseMutationResult<Me, Error, Role, Me> {
  const api = useApi();
  const me = useMe();
  const setMe = useSetMe();

  return useMutation({
    scope: { id: 'activeRole' },
    // Pauses the first attempt, and each retry, while the app is offline.
    networkMode: 'online',
    retry: (_failureCount, error) =>
      hasErrorCode(error, 'network_unreachable') || hasErrorCode(error, 'request_timeout'),
    mutationFn: (activeRole: Role) => unwrapData(api.PATCH('/me', { body: { activeRole } })),
    onMutate(activeRole) {
      setMe({ ...me, activeRole });
      return me;
    },
    onSuccess: setMe,
    onError(_error, _activeRole, previousMe) {
      if (previousMe) setMe(previousMe);
    },
  });
}
