import { expect } from '@playwright/test';

import type { TestServer } from './testServer';

/** Returns the code of the first email that the server's SMTP inbox receives for `address`. */
export async function readSignInCode(server: TestServer, address: string) {
  await expect.poll(() => server.getEmails(address)).not.toHaveLength(0);
  const [email] = await server.getEmails(address);
  return /\b\d{6}\b/.exec(email!.text)![0];
}
