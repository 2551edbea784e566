import { act, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders';
import { buildEmployerJob } from '../../../test/employerJobs';
import { createFakeApi, stallRequest } from '../../../test/fakes/api';
import { renderAppHook } from '../../../test/renderScreen';
import type { JobStatus } from '../api/models';
import { useEmployerJobs } from './useEmployerJobs';
import { useCancelJob } from './useJobMutations';

describe('useCancelJob', () => {
  // A stalled request's timeout would otherwise fire after the test.
  beforeEach(() => jest.useFakeTimers());

  it.each<[JobStatus, string[]]>([
    ['open', []],
    ['cancelled', ['job-1']],
  ])('updates the %s list before its refetch', async (status, expectedIds) => {
    const api = createFakeApi();
    api.on('GET /me/jobs', buildPage(status === 'open' ? [buildEmployerJob()] : []));
    api.on('POST /jobs/{id}/cancel', buildEmployerJob({ status: 'cancelled' }));
    const { result } = await renderAppHook(
      () => ({ jobs: useEmployerJobs(status).data, cancelJob: useCancelJob('job-1') }),
      { api },
    );
    await waitFor(() => expect(result.current.jobs).toBeDefined());
    api.on('GET /me/jobs', stallRequest);

    await act(() => result.current.cancelJob.mutateAsync());

    await waitFor(() => expect(result.current.jobs?.map(({ id }) => id)).toEqual(expectedIds));
  });
});
