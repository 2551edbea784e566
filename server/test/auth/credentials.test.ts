import { describe, expect, it } from 'vitest';
import { consumeCode, generateCode } from '../../src/modules/auth/codeService.ts';
import { deleteExpiredCredentials } from '../../src/modules/auth/service.ts';
import { dumpDatabase } from '../support/databaseDump.ts';
import { requestCode, signIn } from '../support/signIn.ts';
import { clock, context, db } from '../support/testServer.ts';
import { createClient, createWorker } from '../support/users.ts';

const EMAIL = 'maria@example.com';

describe('codes', () => {
  const codes = Array.from({ length: 1_000 }, generateCode);

  it('always has six digits, including leading zeros', () => {
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  });

  it('rarely repeats a code', () => {
    expect(new Set(codes).size).toBeGreaterThan(980);
  });

  it('stores neither the code, the email nor the IP address in plain text', async () => {
    const code = await requestCode(EMAIL);

    expect(await dumpDatabase()).not.toMatch(new RegExp(`[>:]${code}<|${EMAIL}|127\\.0\\.0\\.1`));
  });

  it('rejects a code after AUTH_SECRET changes', async () => {
    const code = await requestCode(EMAIL);
    const config = { ...context.config, AUTH_SECRET: 'another-secret' };

    const verification = consumeCode({ ...context, config }, 'sign_in', { email: EMAIL, code });

    await expect(verification).rejects.toMatchObject({ code: 'code_expired' });
  });
});

describe('sessions', () => {
  it('does not store a token in plain text', async () => {
    const { token } = (await signIn(EMAIL)).body;

    expect(await dumpDatabase()).not.toContain(token);
  });

  it('returns 401 for a session that was created while its user was being suspended', async () => {
    const worker = await createWorker();

    await db.updateTable('users').set({ suspendedAt: clock.now() }).execute();

    await worker.get('/me').expect(401);
  });

  it('returns 401 after 90 days without use', async () => {
    const worker = await createWorker();
    clock.advanceTime({ days: 90 });

    await worker.get('/me').expect(401);
  });

  it('restarts the 90 days on each use', async () => {
    const worker = await createWorker();
    clock.advanceTime({ days: 89 });
    await worker.get('/me').expect(200);
    clock.advanceTime({ days: 89 });

    await worker.get('/me').expect(200);
  });

  it('ends only the current session on sign-out', async () => {
    const worker = await createWorker({ email: EMAIL });
    const otherDevice = createClient((await signIn(EMAIL)).body.token);

    await worker.delete('/auth/session').expect(204);

    await worker.get('/me').expect(401);
    await otherDevice.get('/me').expect(200);
  });
});

describe('deleteExpiredCredentials', () => {
  it('deletes only expired codes', async () => {
    await requestCode('ana@example.com');
    clock.advanceTime({ minutes: 10 });
    await requestCode(EMAIL);

    await deleteExpiredCredentials(context);

    const codes = await db.selectFrom('signInCodes').select('expiresAt').execute();
    expect(codes).toEqual([{ expiresAt: new Date('2027-01-14T15:20:00Z') }]);
  });

  it('deletes only expired sessions', async () => {
    await createWorker();
    clock.advanceTime({ days: 1 });
    const recentWorker = await createWorker();
    clock.advanceTime({ days: 89 });

    await deleteExpiredCredentials(context);

    const sessions = await db.selectFrom('sessions').select('accountId').execute();
    expect(sessions).toEqual([{ accountId: recentWorker.accountId }]);
  });
});
