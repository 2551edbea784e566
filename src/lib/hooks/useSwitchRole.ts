import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { hasErrorCode } from '../api/apiError';
import { unwrapData } from '../api/client';
import type { Me, Role } from '../api/models';
import { ME_QUERY_KEY } from '../api/queryClient';
import { useMe, useSetMe } from './useAccount';

/**
 * Switches the tabs at once and updates the server when there is a connection, so that a user in
 * the employer role can still reach a hired job's saved address offline.
 */
export function useSwitchRole(): UseMutationResult<Me, Error, Role, Role> {
  const api = useApi();
  const me = useMe();
  const setMe = useSetMe();
  const queryClient = useQueryClient();

  function setActiveRole(activeRole: Role): void {
    queryClient.setQueryData<Me>(ME_QUERY_KEY, (cachedMe = me) => ({ ...cachedMe, activeRole }));
  }

  return useMutation({
    scope: { id: 'activeRole' },
    // Pauses the first attempt, and each retry, while the app is offline.
    networkMode: 'online',
    retry: (_failureCount, error) =>
      hasErrorCode(error, 'network_unreachable') || hasErrorCode(error, 'request_timeout'),
    mutationFn: (activeRole: Role) => unwrapData(api.PATCH('/me', { body: { activeRole } })),
    onMutate(activeRole) {
      setActiveRole(activeRole);
      return me.activeRole;
    },
    onSuccess: setMe,
    onError(_error, _activeRole, previousRole) {
      if (previousRole) setActiveRole(previousRole);
    },
  });
}
