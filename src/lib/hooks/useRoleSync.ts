import { useEffect } from 'react';

import { useMe, useUpdateMe } from './useAccount';
import { useIsOffline } from './useIsOffline';

/** Adds the active role to the account, if the app was closed before an offline switch was sent. */
export function useRoleSync(): void {
  const { activeRole, roles } = useMe();
  const { mutate: updateMe } = useUpdateMe();
  const isOffline = useIsOffline();
  const isRoleMissing = !roles.includes(activeRole);

  useEffect(() => {
    if (isRoleMissing && !isOffline) updateMe({ activeRole });
  }, [activeRole, isOffline, isRoleMissing, updateMe]);
}
