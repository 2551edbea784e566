import type { QueryClient } from '@tanstack/react-query';

import type { Application, WorkerApplication, WorkerApplicationPage } from './models';

export interface WorkerApplicationPages {
  pages: WorkerApplicationPage[];
}

export const workerApplicationKeys = {
  /** The prefix of every query whose data is WorkerApplicationPages. */
  lists: ['applications', 'worker'] as const,
  all: ['applications', 'worker', 'all'] as const,
  hired: ['applications', 'worker', 'hired'] as const,
};

/** Writes a mutation's response into the saved hires, so that they change before the refetch. */
export function setCachedHire(queryClient: QueryClient, application: Application): void {
  function updateHire(hire: WorkerApplication): WorkerApplication[] {
    if (hire.id !== application.id) return [hire];
    if (application.status !== 'hired') return [];
    return [{ ...hire, ...application, job: { ...hire.job, application } }];
  }

  queryClient.setQueryData<WorkerApplicationPages>(
    workerApplicationKeys.hired,
    (data) =>
      data && {
        pages: data.pages.map((page) => ({ ...page, items: page.items.flatMap(updateHire) })),
      },
  );
}
