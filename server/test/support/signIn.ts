import { inbox } from './testServer.ts';
import { createClient } from './users.ts';

export function getLatestCode() {
  const code = inbox.emails.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error('the latest email has no six-digit code');
  return code;
}

export function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export async function requestCode(email: string, client = createClient()) {
  await client.post('/auth/code', { email }).expect(204);
  return getLatestCode();
}

export function verifyCode(email: string, code: string, client = createClient()) {
  return client.post('/auth/verify', { email, code });
}

export async function signIn(email: string, client = createClient()) {
  return verifyCode(email, await requestCode(email, client), client);
}
