import { waitFor } from '@testing-library/react-native';

import { buildPage, buildReceivedInvitation } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakes/api';
import { renderAppHook } from '../../../test/renderScreen';
import { buildHire, stubWorkerApplications } from '../../../test/workerApplications';
import { useUnansweredWorkCount } from './useUnansweredWorkCount';

it('counts an unconfirmed hire and an invitation, but not a confirmed hire', async () => {
  const api = createFakeApi();
  const confirmedHire = buildHire({ id: 'application-2', allowedActions: ['message'] });
  stubWorkerApplications(api, [buildHire(), confirmedHire]);
  api.on('GET /me/invitations', buildPage([buildReceivedInvitation()]));

  const { result } = await renderAppHook(useUnansweredWorkCount, { api });

  await waitFor(() => expect(result.current).toBe(2));
});
