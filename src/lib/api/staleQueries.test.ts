import { partialMatchKey, type QueryKey } from '@tanstack/react-query';

import { buildNotification } from '../../../test/builders';
import { jobKeys } from './jobCache';
import { ME_QUERY_KEY } from './queryClient';
import { getStaleQueryKeys, STALE_KEYS_AFTER_CONNECT } from './staleQueries';
import { workerApplicationKeys } from './workerApplicationCache';

function hasMatchingPrefix(prefixes: QueryKey[], queryKey: QueryKey): boolean {
  return prefixes.some((prefix) => partialMatchKey(queryKey, prefix));
}

it.each([
  ['application_received', jobKeys.employerLists, true],
  ['application_hired', jobKeys.detail('job-1'), true],
  ['application_hired', workerApplicationKeys.hired, true],
  ['application_hired', ME_QUERY_KEY, false],
  ['rating_requested', ME_QUERY_KEY, true],
  ['job_alert', jobKeys.lists, true],
] as const)('after a notification of kind %s, %j is stale: %p', (kind, queryKey, expected) => {
  const staleKeys = getStaleQueryKeys(buildNotification({ kind }));

  expect(hasMatchingPrefix(staleKeys, queryKey)).toBe(expected);
});

it.each([
  [workerApplicationKeys.hired, true],
  [jobKeys.detail('job-1'), true],
  [jobKeys.employerLists, true],
  [jobKeys.lists, false],
] as const)('after the socket connects, %j is stale: %p', (queryKey, expected) => {
  expect(hasMatchingPrefix(STALE_KEYS_AFTER_CONNECT, queryKey)).toBe(expected);
});
