import { describe, expect, it } from 'vitest';
import { createApplication, createHire, type TestApplication } from '../support/jobs.ts';
import { postReport } from '../support/moderation.ts';
import { buildValidInput, operations, sendRequest, type Operation } from '../support/operations.ts';
import { openSocket } from '../support/socket.ts';
import { clock, inbox, logLines, runDueTasks } from '../support/testServer.ts';
import { createEmployer, createWorker, type TestUser } from '../support/users.ts';

const PRIVATE_VALUES = {
  address: '77 Secret Lane',
  arrivalNotes: 'Gate code 4321',
  lat: '41.926543',
  lng: '-87.709876',
  employerPhone: '2125550123',
  employerEmail: 'employer@example.com',
  employerHomeLat: '41.9209',
  workerPhone: '2125550199',
  workerEmail: 'worker@example.com',
};

const SESSION_ENDING_IDS = ['deleteSession', 'deleteAccount'];
const readOperations = operations.filter(({ method }) => method === 'get');
const writeOperations = operations.filter(
  ({ id, method }) => method !== 'get' && !SESSION_ENDING_IDS.includes(id),
);

async function createPrivateJob() {
  return createHire({
    employer: await createEmployer({
      email: PRIVATE_VALUES.employerEmail,
      phone: PRIVATE_VALUES.employerPhone,
      homePlaceId: 'US-60647',
      roles: ['employer', 'worker'],
    }),
    worker: await createWorker({
      email: PRIVATE_VALUES.workerEmail,
      phone: PRIVATE_VALUES.workerPhone,
    }),
    address: PRIVATE_VALUES.address,
    arrivalNotes: PRIVATE_VALUES.arrivalNotes,
    lat: Number(PRIVATE_VALUES.lat),
    lng: Number(PRIVATE_VALUES.lng),
    workersNeeded: 3,
  });
}

type Fixture = Awaited<ReturnType<typeof createPrivateJob>>;

/** Calls each operation once for the hired worker's resources and once for the viewer's own. */
async function callOperations(
  selection: Operation[],
  viewer: TestUser,
  fixture: Fixture,
  ownApplication: TestApplication,
) {
  const responseTexts = [];
  for (const operation of selection) {
    for (const [application, user] of [
      [fixture.application, fixture.worker],
      [ownApplication, fixture.employer],
    ] as const) {
      const ids = {
        jobId: fixture.job.id,
        applicationId: application.id,
        conversationId: application.conversationId,
        userId: user.id,
      };
      responseTexts.push(
        (await sendRequest(viewer, operation, buildValidInput(operation, ids))).text,
      );
    }
  }
  return responseTexts;
}

/** Causes every type of server frame, and the emails for what stays unread. */
async function triggerEvents(viewer: TestUser, { employer, job }: Fixture, conversationId: string) {
  await employer.post(`/jobs/${job.id}/invitations`, { workerId: viewer.id });
  await employer.patch(`/jobs/${job.id}`, { payCents: 3000 }).expect(200);
  await postReport(viewer, { targetType: 'job', targetId: job.id }).expect(201);
  const employerSocket = await openSocket(employer);
  employerSocket.sendFrame({ type: 'message:read', conversationId, sequenceNumber: 1 });
  await employerSocket.sendMessage(conversationId, 'Thanks for applying');
  clock.advanceTime({ minutes: 5 });
  await runDueTasks();
}

/**
 * Returns everything that the server sends to a viewer, or to support, over the job's life. The
 * viewer applies and the employer takes `employerActions`; without them the viewer is a stranger.
 */
async function collectOutput(employerActions?: string[]) {
  const fixture = await createPrivateJob();
  const { employer, job } = fixture;
  const viewer = await createWorker();
  const socket = await openSocket(viewer);
  const { application } = employerActions
    ? await createApplication({ employer, job, worker: viewer })
    : fixture;
  for (const action of employerActions ?? []) {
    await employer.post(`/applications/${application.id}/${action}`).expect(200);
  }
  await socket.sendMessage(application.conversationId, 'Where is the job?');
  await triggerEvents(viewer, fixture, application.conversationId);

  const responseTexts = await callOperations(
    [...readOperations, ...writeOperations],
    viewer,
    fixture,
    application,
  );
  clock.advanceTime({ days: 1 });
  await employer.post(`/jobs/${job.id}/done`).expect(200);
  responseTexts.push(...(await callOperations(readOperations, viewer, fixture, application)));

  // The close frame follows every other frame.
  await viewer.delete('/auth/session').expect(204);
  await socket.closeCode;
  const emails = inbox.emails.filter(({ to }) =>
    [viewer.email, 'support@sunup.example'].includes(to),
  );
  return JSON.stringify([responseTexts, socket.frames, emails]);
}

function findPrivateFields(output: string) {
  return Object.entries(PRIVATE_VALUES)
    .filter(([, value]) => output.includes(value))
    .map(([field]) => field);
}

describe('responses, frames and emails', () => {
  it.each([
    ['a stranger', undefined],
    ['an applicant', []],
    ['a declined worker', ['decline']],
    ['a removed worker', ['hire', 'undo-hire']],
  ])('show no private value to %s', async (_description, employerActions) => {
    expect(findPrivateFields(await collectOutput(employerActions))).toEqual([]);
  });

  it("show a hired worker only the job's location and the employer's phone", async () => {
    expect(findPrivateFields(await collectOutput(['hire']))).toEqual([
      'address',
      'arrivalNotes',
      'lat',
      'lng',
      'employerPhone',
    ]);
  });
});

it('logs no private value', async () => {
  await collectOutput(['hire']);

  expect(findPrivateFields(logLines.join(''))).toEqual([]);
});
