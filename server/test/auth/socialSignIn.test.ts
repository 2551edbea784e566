import { afterEach, describe, expect, it, vi } from 'vitest';
import type { Identity } from '../../src/modules/auth/identityVerifier.ts';
import { runOperatorCommand } from '../support/moderation.ts';
import { context, db } from '../support/testServer.ts';
import { createClient, createWorker } from '../support/users.ts';

afterEach(() => vi.restoreAllMocks());

function postIdToken(fields = {}) {
  return createClient().post('/auth/social', { provider: 'apple', idToken: 'id-token', ...fields });
}

function signInWithIdentity(identity: Identity, fields = {}) {
  vi.spyOn(context.identityVerifier, 'verifyCredential').mockResolvedValue(identity);
  return postIdToken(fields);
}

describe('POST /auth/social', () => {
  it('issues a session token for a new identity', async () => {
    const response = await signInWithIdentity({ subject: '1', verifiedEmail: null });

    await createClient(response.body.token).get('/places', { query: 'chicago' }).expect(200);
  });

  it('joins an existing account through a verified email', async () => {
    const worker = await createWorker();

    const response = await signInWithIdentity({ subject: '1', verifiedEmail: worker.email });

    expect(response.body.user.id).toBe(worker.id);
  });

  it('matches by subject after the email at the provider changes', async () => {
    const [worker, otherWorker] = await Promise.all([createWorker(), createWorker()]);
    await signInWithIdentity({ subject: '1', verifiedEmail: worker.email });

    const response = await signInWithIdentity({ subject: '1', verifiedEmail: otherWorker.email });

    expect(response.body.user.id).toBe(worker.id);
  });

  it('does not match another subject from the same provider', async () => {
    const worker = await createWorker();
    await signInWithIdentity({ subject: '1', verifiedEmail: worker.email });

    const response = await signInWithIdentity({ subject: '2', verifiedEmail: null });

    expect(response.body.user).toBeNull();
  });

  it('does not match the same subject from another provider', async () => {
    const worker = await createWorker();
    await signInWithIdentity({ subject: '1', verifiedEmail: worker.email });

    const response = await signInWithIdentity(
      { subject: '1', verifiedEmail: null },
      { provider: 'google' },
    );

    expect(response.body.user).toBeNull();
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const identity = { subject: '1', verifiedEmail: null };

    await Promise.all(Array.from({ length: 4 }, () => signInWithIdentity(identity).expect(200)));

    expect(await db.selectFrom('accounts').select('id').execute()).toHaveLength(1);
  });

  it('keeps the name that Apple gives only on the first sign-in', async () => {
    const identity = { subject: '1', verifiedEmail: null };
    await signInWithIdentity(identity, { displayName: 'María López' });

    const response = await signInWithIdentity(identity, { displayName: null });

    expect(response.body.suggestedDisplayName).toBe('María López');
  });

  it('opens a new account for an identity whose account was deleted', async () => {
    const worker = await createWorker();
    const identity = { subject: '1', verifiedEmail: worker.email };
    await signInWithIdentity(identity, { displayName: 'María López' });
    await worker.delete('/me').expect(204);

    const response = await signInWithIdentity(identity);

    expect(response.body).toMatchObject({ user: null, suggestedDisplayName: null });
  });

  it('returns 403 for a suspended user', async () => {
    const worker = await createWorker();
    await runOperatorCommand('suspend', worker.id);

    const response = await signInWithIdentity({ subject: '1', verifiedEmail: worker.email });

    expect(response.body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it('returns 400 when the provider is not configured', async () => {
    const response = await postIdToken();

    expect(response.body).toMatchObject({ status: 400, code: 'identity_token_invalid' });
  });

  it("returns 503 when the provider's keys are unavailable", async () => {
    vi.spyOn(context.identityVerifier, 'verifyCredential').mockRejectedValue(new Error('timeout'));

    await postIdToken().expect(503);
  });
});
