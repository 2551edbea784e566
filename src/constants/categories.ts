import type { Category } from '../lib/api/models';

export const CATEGORIES = [
  'landscaping',
  'moving',
  'cleaning',
  'construction',
  'painting',
  'hauling',
  'loading',
  'general_labor',
] as const satisfies readonly Category[];
