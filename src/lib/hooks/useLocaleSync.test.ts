import { waitFor } from '@testing-library/react-native';

import { buildMe } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderAppHook } from '../../../test/renderScreen';
import { useLocaleSync } from './useLocaleSync';

describe('useLocaleSync', () => {
  it("sends the app's language once the connection returns", async () => {
    const api = createFakeApi();
    api.on('PATCH /me', buildMe({ locale: 'es' }));
    const { setOffline } = await renderAppHook(useLocaleSync, {
      api,
      locale: 'es',
      isOffline: true,
    });

    setOffline(false);

    await waitFor(() => {
      expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { locale: 'es' } }]);
    });
  });

  it('starts no update when the account already has that language', async () => {
    const { queryClient } = await renderAppHook(useLocaleSync, { locale: 'en' });

    expect(queryClient.getMutationCache().getAll()).toEqual([]);
  });
});
