import type { ApplicationDisplayStatus, QuickReplyKey, Role } from '../api/models';

const COMMON_KEYS: QuickReplyKey[] = ['thank_you', 'yes', 'no'];

const KEYS_BY_STATUS: Partial<Record<ApplicationDisplayStatus, Record<Role, QuickReplyKey[]>>> = {
  applied: {
    worker: ['available', 'yes', 'no', 'what_to_bring', 'own_tools', 'thank_you'],
    employer: [
      'are_you_available',
      'do_you_have_experience',
      'do_you_have_tools',
      'tools_provided',
      ...COMMON_KEYS,
    ],
  },
  hired: {
    worker: ['on_my_way', 'arrived', 'running_late', 'what_to_bring', ...COMMON_KEYS],
    employer: [
      'see_you_there',
      'where_are_you',
      'message_on_arrival',
      'tools_provided',
      ...COMMON_KEYS,
    ],
  },
};

/** Returns the same array for the same arguments, so the result can be a memoized prop. */
export function getQuickReplyKeys(role: Role, status: ApplicationDisplayStatus): QuickReplyKey[] {
  return KEYS_BY_STATUS[status]?.[role] ?? COMMON_KEYS;
}
