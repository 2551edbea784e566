import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { CODE_LIFETIME_MINUTES, buildCodeEmail, type CodePurpose } from './codeEmail.ts';
import { deleteMatchingCode, incrementAttemptCount, upsertCode } from './codeQueries.ts';
import { computeKeyedHash } from './keyedHash.ts';
import type { CodeRequest, CodeVerification } from './schemas.ts';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function hashCode(config: Config, purpose: CodePurpose, { email, code }: CodeVerification): string {
  return computeKeyedHash(config, `${purpose}:${email}:${code}`);
}

/** Never reads the accounts table, so the answer cannot reveal whether `email` is registered. */
export async function sendCode(
  { config, db, clock, mailer, rateLimiter }: AppContext,
  purpose: CodePurpose,
  { email, locale }: CodeRequest,
  ipAddress: string,
): Promise<void> {
  const emailHash = computeKeyedHash(config, email);
  await rateLimiter.consumePoints('codesPerIpAddress', computeKeyedHash(config, ipAddress));
  await rateLimiter.consumePoints('codesPerEmail', emailHash);

  const code = generateCode();
  // Sent within the request, not queued, so that the user learns of an SMTP failure at once.
  try {
    await mailer.sendEmail(buildCodeEmail({ email, locale, purpose, code }));
  } catch (cause) {
    await rateLimiter.refundPoint('codesPerEmail', emailHash);
    throw new ApiError('email_unavailable', 'SMTP server did not accept the email', { cause });
  }
  // Stored only once it is sent, so that a refunded request allows no further guesses.
  await upsertCode(db, {
    emailHash,
    codeHash: hashCode(config, purpose, { email, code }),
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });
}

/** Throws unless `verification` has the email's current code, which is then deleted. */
export async function consumeCode(
  { config, db, clock }: AppContext,
  purpose: CodePurpose,
  verification: CodeVerification,
): Promise<void> {
  const emailHash = computeKeyedHash(config, verification.email);
  // The attempt is committed before the comparison, so that concurrent guesses are all counted.
  const attemptCount = await incrementAttemptCount(db, emailHash, clock.now());
  if (attemptCount === undefined) {
    throw new ApiError('code_expired', 'email has no unused, unexpired code');
  }
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError('code_expired', `code is limited to ${MAX_ATTEMPT_COUNT} attempts`);
  }
  const isMatch = await deleteMatchingCode(db, emailHash, hashCode(config, purpose, verification));
  if (!isMatch) {
    throw new ApiError('code_incorrect', 'code does not match the latest one sent to email');
  }
}
