import type { Notification } from './models';
import { ME_QUERY_KEY, type Resource } from './queryClient';

type KeyPrefix = readonly [Resource, ...string[]];

/**
 * Besides jobs, the resources that another user's action can change. Invalidating all of them is
 * cheap, because only mounted queries are refetched.
 */
const SHARED_RESOURCE_KEYS: KeyPrefix[] = [
  ['notifications'],
  ['applications'],
  ['invitations'],
  ['conversations'],
  ['ratings'],
  ['workRecord'],
];

/**
 * What a missed frame can have changed. Search results and pins are left out: they are the largest
 * responses, and are refetched on return to the foreground and when the network returns.
 */
export const STALE_KEYS_AFTER_CONNECT: KeyPrefix[] = [
  ...SHARED_RESOURCE_KEYS,
  ['jobs', 'detail'],
  ['jobs', 'employer'],
];

/** Returns the key prefixes of the queries that the event behind a notification can have changed. */
export function getStaleQueryKeys({ kind }: Notification): KeyPrefix[] {
  const keys: KeyPrefix[] = [...SHARED_RESOURCE_KEYS, ['jobs']];
  // A job that is marked done also adds to the account's `jobsCompleted`.
  return kind === 'rating_requested' ? [...keys, ME_QUERY_KEY] : keys;
}
