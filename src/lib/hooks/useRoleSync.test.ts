import { waitFor } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderAppHook } from '../../../test/renderScreen';
import { useRoleSync } from './useRoleSync';

describe('useRoleSync', () => {
  it('sends an active role that the account lacks once the connection returns', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', buildMe({ activeRole: 'worker', roles: ['employer', 'worker'] }));
    const me = buildMe({ activeRole: 'worker', roles: ['employer'] });
    const { setOffline } = await renderAppHook(useRoleSync, { api, me, isOffline: true });

    setOffline(false);

    await waitFor(() => {
      expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { activeRole: 'worker' } }]);
    });
  });

  it('starts no update when the account has the active role', async () => {
    const me = buildMe({ activeRole: 'worker', roles: ['worker'] });

    const { queryClient } = await renderAppHook(useRoleSync, { me });

    expect(queryClient.getMutationCache().getAll()).toEqual([]);
  });
});
