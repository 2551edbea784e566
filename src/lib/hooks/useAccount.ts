import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '../../context/ApiContext';
import { useSession } from '../../context/SessionContext';
import { unwrapData } from '../api/client';
import type { Me, MeUpdate } from '../api/models';
import { ME_QUERY_KEY } from '../api/queryClient';

/**
 * The server's `activeRole` chooses only the first tabs after signing in. A later response may
 * predate a switch that was made offline, and must not replace the tabs under the user.
 */
function keepActiveRole(queryClient: QueryClient, me: Me): Me {
  const { activeRole } = queryClient.getQueryData<Me>(ME_QUERY_KEY) ?? me;
  return { ...me, activeRole };
}

export function useMeQuery({ refetchOnMount = true } = {}): UseQueryResult<Me> {
  const api = useApi();
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: async ({ client, signal }) =>
      keepActiveRole(client, await unwrapData(api.GET('/me', { signal }))),
    refetchOnMount,
    meta: { isPersisted: true, isPinned: true },
  });
}

/** Returns the signed-in account, which `AccountGate` loads before any signed-in screen mounts. */
export function useMe(): Me {
  // Many components read the account, and each one that mounts would otherwise send a request.
  const { data } = useMeQuery({ refetchOnMount: false });
  if (data === undefined) throw new Error('useMe was called outside AccountGate');
  return data;
}

/** Returns a function that writes the account from a mutation's response to the cache. */
export function useSetMe(): (me: Me) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (me) => {
      // A refetch that began before the mutation would overwrite its result.
      void queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      queryClient.setQueryData(ME_QUERY_KEY, keepActiveRole(queryClient, me));
      void queryClient.invalidateQueries({ queryKey: ['users'] });
    },
    [queryClient],
  );
}

export function useUpdateMe(): UseMutationResult<Me, Error, MeUpdate> {
  const api = useApi();
  const setMe = useSetMe();
  return useMutation({
    // Updates run one at a time, so that the last response is the newest account.
    scope: { id: 'me' },
    mutationFn: (body: MeUpdate) => unwrapData(api.PATCH('/me', { body })),
    onSuccess: setMe,
  });
}

/** `onDeleted` runs although signing out unmounts the caller, unlike a callback of `mutate`. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useSession();
  return useMutation({
    async mutationFn() {
      await api.DELETE('/me');
      await signOut();
    },
    onSuccess: onDeleted,
  });
}
