import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { PostgresQueryCompiler, type Updateable } from 'kysely';
import { expect, it, vi } from 'vitest';
import type { Applications } from '../../src/db/schema.ts';
import { addCalendarDays } from '../../src/modules/jobs/rules/schedule.ts';
import { copyJob, createApplication, createJob } from '../support/jobs.ts';
import { buildValidInput, operations, sendRequest } from '../support/operations.ts';
import { clock, db } from '../support/testServer.ts';
import { createWorker } from '../support/users.ts';

const READ_OPERATIONS = operations.filter(({ method, isPublic }) => method === 'get' && !isPublic);

async function insertWorkers(count: number) {
  const { id } = await createWorker();
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const ids = Array.from({ length: count }, () => randomUUID());
  await db
    .insertInto('accounts')
    .values(ids.map((id) => ({ id, createdAt: clock.now() })))
    .execute();
  await db
    .insertInto('users')
    .values(ids.map((id) => ({ ...user, id, authId: id })))
    .execute();
  return ids;
}

async function insertApplications(
  parties: { jobId: string; workerId: string; employerId: string }[],
  columns: Updateable<Applications> = {},
) {
  const createdAt = clock.now();
  await db
    .insertInto('applications')
    .values(parties.map((row) => ({ ...columns, ...row, createdAt })))
    .execute();
  await db
    .insertInto('conversations')
    .values(parties.map((row) => ({ ...row, lastMessageAt: createdAt })))
    .execute();
}

/** A user with at least `rowCount` rows in every list, as an employer and as a worker. */
async function createUserWithRows(rowCount: number) {
  const createdAt = clock.now();
  const { employer: user, job } = await createJob();
  const { employer: sender, application } = await createApplication({ worker: user });
  const { conversationId } = application;
  const otherIds = await insertWorkers(rowCount);
  const blockedIds = await insertWorkers(rowCount);

  await copyJob(job, Array(rowCount).fill({}));
  await insertApplications(
    otherIds.map((workerId) => ({ jobId: job.id, workerId, employerId: user.id })),
  );

  const openJobs = await copyJob(
    job,
    otherIds.map((employerId, index) => ({ employerId, approxLat: (4175 + (index % 25)) / 100 })),
  );
  await db
    .insertInto('invitations')
    .values(openJobs.map(({ id }) => ({ jobId: id, workerId: user.id, createdAt })))
    .execute();

  const doneJobs = await copyJob(
    job,
    otherIds.map((employerId, index) => ({
      employerId,
      status: 'done',
      hiredCount: 1,
      date: addCalendarDays(job.date, -index),
    })),
  );
  await insertApplications(
    doneJobs.map(({ id, employerId }) => ({ jobId: id, workerId: user.id, employerId })),
    { status: 'hired', hiredAt: createdAt, ratingDeadline: addDays(createdAt, 1) },
  );
  await db
    .insertInto('ratings')
    .values(
      doneJobs.map(({ id, employerId }) => ({
        jobId: id,
        raterId: employerId,
        rateeId: user.id,
        stars: 5,
        createdAt,
        publishedAt: createdAt,
      })),
    )
    .execute();

  const message = {
    conversationId,
    senderId: sender.id,
    recipientId: user.id,
    body: 'Hi',
    createdAt,
  };
  await db
    .insertInto('messages')
    .values(
      otherIds.map((clientId, index) => ({ ...message, clientId, sequenceNumber: index + 1 })),
    )
    .execute();
  await db
    .insertInto('notifications')
    .values(
      otherIds.map((actorId) => ({
        userId: user.id,
        kind: 'application_received',
        jobId: job.id,
        actorId,
        createdAt,
      })),
    )
    .execute();
  await db
    .insertInto('blocks')
    .values(blockedIds.map((blockedId) => ({ blockerId: user.id, blockedId, createdAt })))
    .execute();

  return {
    user,
    ids: { jobId: job.id, applicationId: application.id, conversationId, userId: user.id },
  };
}

type Fixture = Awaited<ReturnType<typeof createUserWithRows>>;

/** `request` is a supertest request, which is sent only when it is awaited. */
async function countStatements(request: PromiseLike<unknown>) {
  const compileSpy = vi.spyOn(PostgresQueryCompiler.prototype, 'compileQuery');
  try {
    await request;
    return compileSpy.mock.calls.length;
  } finally {
    compileSpy.mockRestore();
  }
}

async function countStatementsByOperation({ user, ids }: Fixture) {
  const counts: Record<string, number> = {};
  for (const operation of READ_OPERATIONS) {
    const request = sendRequest(user, operation, buildValidInput(operation, ids));
    counts[operation.id] = await countStatements(request.expect(200));
  }
  // Each of these writes changes or notifies every row.
  const jobPath = `/jobs/${ids.jobId}`;
  return {
    ...counts,
    markApplicantsSeen: await countStatements(
      user.post(`${jobPath}/applications/seen`).expect(204),
    ),
    updateJob: await countStatements(user.patch(jobPath, { payCents: 3000 }).expect(200)),
    cancelJob: await countStatements(user.post(`${jobPath}/cancel`).expect(200)),
    deleteAccount: await countStatements(user.delete('/me').expect(204)),
  };
}

it('runs as many SQL statements per request for 1,000 rows as for 1', async () => {
  const countsForOneRow = await countStatementsByOperation(await createUserWithRows(1));

  const countsForManyRows = await countStatementsByOperation(await createUserWithRows(1000));

  expect(countsForManyRows).toEqual(countsForOneRow);
});

it('answers the job list with two statements after authentication', async () => {
  const counts = await countStatementsByOperation(await createUserWithRows(1));

  expect(counts).toMatchObject({ searchJobs: 3 });
});
