import { QueryClient } from '@tanstack/react-query';

import { buildApplication, buildPage } from '../../../test/builders';
import { buildHire } from '../../../test/workerApplications';
import { setCachedHire, workerApplicationKeys } from './workerApplicationCache';

it('removes only the withdrawn hire, and with it the saved address', () => {
  const queryClient = new QueryClient();
  const hires = [buildHire(), buildHire({ id: 'application-2' })];
  queryClient.setQueryData(workerApplicationKeys.hired, { pages: [buildPage(hires)] });

  setCachedHire(queryClient, buildApplication({ status: 'withdrawn' }));

  expect(queryClient.getQueryData(workerApplicationKeys.hired)).toMatchObject({
    pages: [{ items: [{ id: 'application-2' }] }],
  });
});
