import { partialMatchKey, type QueryKey } from '@tanstack/react-query';

import { buildNotification } from '../../../test/builders';
import { jobKeys } from './jobCache';
import type { Notification } from './models';
import { getStaleQueryKeys } from './staleQueries';
import { workerApplicationKeys } from './workerApplicationCache';

function isInvalidated(kind: string, queryKey: QueryKey): boolean {
  const notification = buildNotification({ kind: kind as Notification['kind'] });
  return getStaleQueryKeys(notification).some((prefix) => partialMatchKey(queryKey, prefix));
}

it.each<[string, QueryKey]>([
  ['application_received', jobKeys.employerLists],
  ['application_hired', jobKeys.detail('job-1')],
  ['application_hired', workerApplicationKeys.hired],
  ['application_hired', ['invitations', 'received']],
  ['job_changed', workerApplicationKeys.hired],
  ['hire_undone', workerApplicationKeys.hired],
  ['job_cancelled', workerApplicationKeys.hired],
  ['rating_requested', workerApplicationKeys.hired],
  ['job_alert', jobKeys.lists],
  ['unknown_kind', jobKeys.detail('job-1')],
])('%s invalidates %j', (kind, queryKey) => {
  expect(isInvalidated(kind, queryKey)).toBe(true);
});

it.each<[string, QueryKey]>([
  ['application_received', jobKeys.lists],
  ['application_received', workerApplicationKeys.all],
  ['application_hired', jobKeys.detail('job-2')],
  ['job_alert', workerApplicationKeys.all],
])('%s does not invalidate %j', (kind, queryKey) => {
  expect(isInvalidated(kind, queryKey)).toBe(false);
});
