import type { Duration } from 'date-fns';
import { clock, inbox, runDueTasks } from './testServer.ts';
import type { TestUser } from './users.ts';

/** Advances the clock by `delay`, and returns every email that `user` has received by then. */
export async function deliverEmails(user: TestUser, delay: Duration = { minutes: 5 }) {
  clock.advanceTime(delay);
  await runDueTasks();
  return inbox.emails.filter(({ to }) => to === user.email);
}

export async function deliverSubjects(user: TestUser, delay?: Duration) {
  return (await deliverEmails(user, delay)).map(({ subject }) => subject);
}
