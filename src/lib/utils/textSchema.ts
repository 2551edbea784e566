import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { countCodePoints } from './text';

/** Returns a schema for trimmed text of at most `max` code points, with a translated error. */
export function createTextSchema(t: TFunction, max: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= max, t('common.tooLong', { max }));
}
