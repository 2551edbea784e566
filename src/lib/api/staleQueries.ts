import type { QueryKey } from '@tanstack/react-query';

import { jobKeys } from './jobCache';
import type { Notification } from './models';
import { workerApplicationKeys } from './workerApplicationCache';

const EMPLOYER_KEYS: QueryKey[] = [
  ['jobs', 'employer'],
  ['applications', 'applicants'],
  ['conversations'],
];
const WORKER_KEYS: QueryKey[] = [workerApplicationKeys.lists, ['conversations'], ['invitations']];
const ENDED_WORK_KEYS: QueryKey[] = [['ratings', 'pending'], ['workRecord']];

// Search results are included where a card changes: it shows the viewer's application status.
const STALE_KEYS_BY_KIND: Record<Notification['kind'], QueryKey[]> = {
  application_received: [...EMPLOYER_KEYS, ['invitations']],
  application_withdrawn: EMPLOYER_KEYS,
  hire_withdrawn: EMPLOYER_KEYS,
  hire_confirmed: EMPLOYER_KEYS,
  job_expired: EMPLOYER_KEYS,
  application_hired: [...WORKER_KEYS, jobKeys.searches],
  application_declined: [...WORKER_KEYS, jobKeys.searches],
  job_changed: [...WORKER_KEYS, jobKeys.searches],
  hire_undone: [...WORKER_KEYS, ...ENDED_WORK_KEYS, jobKeys.searches],
  job_cancelled: [...WORKER_KEYS, ...ENDED_WORK_KEYS, jobKeys.searches],
  rating_requested: [...EMPLOYER_KEYS, ...ENDED_WORK_KEYS, workerApplicationKeys.lists, ['me']],
  invitation_received: [['invitations'], jobKeys.searches],
  confirmation_requested: [workerApplicationKeys.hired],
  job_alert: [jobKeys.searches, ['jobs', 'pins']],
};

/**
 * What a missed frame can have changed. Search results and pins are left out: they are the largest
 * responses, and are refetched on return to the foreground and when the network returns.
 */
export const STALE_KEYS_AFTER_CONNECT: QueryKey[] = [
  ['notifications'],
  ['jobs', 'detail'],
  ['invitations'],
  workerApplicationKeys.lists,
  ...EMPLOYER_KEYS,
  ...ENDED_WORK_KEYS,
];

/** Returns the key prefixes of the queries that the event behind `notification` has changed. */
export function getStaleQueryKeys({ kind, job }: Notification): QueryKey[] {
  // A newer server can send a kind that this version of the app does not have.
  const kindKeys = kind in STALE_KEYS_BY_KIND ? STALE_KEYS_BY_KIND[kind] : [];
  return [['notifications'], jobKeys.detail(job.id), ...kindKeys];
}
