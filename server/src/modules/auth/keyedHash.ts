import { createHmac } from 'node:crypto';
import type { Config } from '../../config.ts';

/** Hashes a value that is easy to enumerate, such as a code or an email, under AUTH_SECRET. */
export function computeKeyedHash(config: Config, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(value).digest('base64url');
}
