import type { FetchNextPageOptions, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildApplicationRows, type ApplicationRow } from '../utils/applicationRows';
import { flattenPages } from '../utils/pagination';
import { useReceivedInvitations } from './useReceivedInvitations';
import { useHiredApplications, useWorkerApplications } from './useWorkerApplications';

interface ApplicationRowsQuery extends Pick<
  UseInfiniteQueryResult,
  'dataUpdatedAt' | 'error' | 'isFetching' | 'hasNextPage'
> {
  data: ApplicationRow[] | undefined;
  refetch: () => Promise<unknown>;
  fetchNextPage: (options: FetchNextPageOptions) => Promise<unknown>;
}

/** Combines the hires, invitations and other applications into the state of one paged query. */
export function useApplicationRows(): ApplicationRowsQuery {
  const hires = useHiredApplications();
  const invitations = useReceivedInvitations();
  const applications = useWorkerApplications();
  const queries = [hires, invitations, applications];

  const rows = useMemo(
    () =>
      buildApplicationRows({
        hires: flattenPages(hires.data),
        invitations: invitations.data ?? [],
        applications: flattenPages(applications.data),
        groupCounts: applications.data?.pages[0]?.groupCounts,
      }),
    [hires.data, invitations.data, applications.data],
  );
  // Saved hires are shown without waiting for the other queries, but the empty state is not.
  const hasData = rows.length > 0 || queries.every((query) => query.data !== undefined);
  const pagedQuery = invitations.hasNextPage ? invitations : applications;

  return {
    data: hasData ? rows : undefined,
    dataUpdatedAt: hires.dataUpdatedAt,
    error: hires.error ?? applications.error ?? invitations.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    hasNextPage: pagedQuery.hasNextPage,
    fetchNextPage: pagedQuery.fetchNextPage,
  };
}
