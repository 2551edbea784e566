import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { unlockAbandonedTasks } from '../../src/tasks/maintenance.ts';
import { buildRange, createConversation } from '../support/chat.ts';
import { createApplication, createJob, getJob } from '../support/jobs.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { openSocket, type TestSocket } from '../support/socket.ts';
import { startProcessWithStalledEmail } from '../support/stalledEmail.ts';
import { runWithWritesBlocked, waitForBlockedWrite } from '../support/tableLock.ts';
import { clock, context, db, inbox, runDueTasks } from '../support/testServer.ts';
import { createClient } from '../support/users.ts';

describe('SIGKILL', () => {
  function sendBurst(socket: TestSocket, conversationId: string, clientIds: string[]) {
    for (const clientId of clientIds) {
      socket.sendFrame({ type: 'message:send', conversationId, clientId, body: 'Hello' });
    }
  }

  it('stores each message once and in order when only unacknowledged ones are resent', async () => {
    const serverProcess = await startServerProcess();
    const { worker, conversationId } = await createConversation();
    const clientIds = buildRange(1, 100).map(String);
    const oldSocket = await openSocket(worker, serverProcess.url);
    sendBurst(oldSocket, conversationId, clientIds);
    await oldSocket.waitForFrames('message:ack', 10);

    await serverProcess.stop('SIGKILL');

    await oldSocket.closeCode;
    const unacknowledgedIds = clientIds.slice(oldSocket.getFrames('message:ack').length);
    const newSocket = await openSocket(worker);
    sendBurst(newSocket, conversationId, unacknowledgedIds);
    await newSocket.waitForPong();
    const messages = await db
      .selectFrom('messages')
      .selectAll()
      .orderBy('sequenceNumber')
      .execute();
    expect(messages.map(({ clientId }) => clientId)).toEqual(clientIds);
  });

  it('keeps every acknowledged hire, with its counter and its notification', async () => {
    const serverProcess = await startServerProcess();
    const { employer, job } = await createJob({ workersNeeded: 10 });
    const applicants = await Promise.all(
      buildRange(1, 10).map(() => createApplication({ employer, job })),
    );
    const client = createClient(employer.token, serverProcess.url);
    const acknowledgedIds: string[] = [];
    const requests = applicants.map(async ({ application }) => {
      await client.post(`/applications/${application.id}/hire`).expect(200);
      acknowledgedIds.push(application.id);
    });
    await Promise.race(requests);

    await Promise.allSettled([serverProcess.stop('SIGKILL'), ...requests]);

    // The lock waits for a commit that PostgreSQL had received before the process ended.
    await db.selectFrom('jobs').select('id').forUpdate().execute();
    const hires = await db
      .selectFrom('applications')
      .select('id')
      .where('status', '=', 'hired')
      .execute();
    const notifications = await db
      .selectFrom('notifications')
      .select('id')
      .where('kind', '=', 'application_hired')
      .execute();
    expect(hires.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(notifications).toHaveLength(hires.length);
    expect(await getJob(employer, job)).toMatchObject({ hiredCount: hires.length });
  });

  it('runs the task of the killed process after 5 minutes, not before', async () => {
    async function recoverTasksAfter(minutes: number) {
      clock.advanceTime({ minutes });
      await unlockAbandonedTasks(context);
      await runDueTasks();
      return inbox.emails;
    }
    const { serverProcess } = await startProcessWithStalledEmail();

    await serverProcess.stop('SIGKILL');

    clock.setTime(new Date());
    expect(await recoverTasksAfter(4)).toHaveLength(0);
    expect(await recoverTasksAfter(1)).toHaveLength(1);
  });
});

describe('SIGTERM', () => {
  /** Holds the write of `startWrite` on a table lock until the process has begun to stop. */
  async function terminateDuringWrite<Result>(
    serverProcess: Awaited<ReturnType<typeof startServerProcess>>,
    table: string,
    startWrite: () => Promise<Result>,
  ) {
    const pending = await runWithWritesBlocked(table, async () => {
      const result = startWrite();
      await waitForBlockedWrite();
      const exitCode = serverProcess.stop('SIGTERM');
      await serverProcess.waitForLogMessage('server stopping');
      return { result, exitCode };
    });
    return { result: await pending.result, exitCode: await pending.exitCode };
  }

  it('finishes the request in flight, then exits with code 0', async () => {
    const serverProcess = await startServerProcess();
    const { employer } = await createJob();
    const client = createClient(employer.token, serverProcess.url);

    const outcome = await terminateDuringWrite(serverProcess, 'users', async () =>
      client.patch('/me', { bio: 'Hello' }),
    );

    expect(outcome).toMatchObject({ result: { status: 200 }, exitCode: 0 });
  });

  it('acknowledges the message in flight, then closes its socket with 1001', async () => {
    const serverProcess = await startServerProcess();
    const { worker, conversationId } = await createConversation();
    const socket = await openSocket(worker, serverProcess.url);

    const { result } = await terminateDuringWrite(serverProcess, 'messages', () =>
      socket.sendMessage(conversationId, 'Hello'),
    );

    expect(result.type).toBe('message:ack');
    expect(await socket.closeCode).toBe(1001);
  });

  it('finishes the running task and removes it from the queue', async () => {
    const { serverProcess, smtpProxy, smtpConnection } = await startProcessWithStalledEmail();

    const exitCode = serverProcess.stop('SIGTERM');
    await serverProcess.waitForLogMessage('server stopping');
    smtpProxy.forwardConnection(smtpConnection);

    expect(await exitCode).toBe(0);
    expect(inbox.emails).toHaveLength(1);
    const startedTasks = await sql`SELECT FROM graphile_worker.jobs WHERE attempts > 0`.execute(db);
    expect(startedTasks.rows).toEqual([]);
  });

  it('exits with code 1 when a task outlasts SHUTDOWN_TIMEOUT_SECONDS', async () => {
    const { serverProcess } = await startProcessWithStalledEmail({ SHUTDOWN_TIMEOUT_SECONDS: '1' });

    expect(await serverProcess.stop('SIGTERM')).toBe(1);
  });
});
