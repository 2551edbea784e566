import { expect, it } from 'vitest';
import {
  createApplication,
  createHire,
  getJob,
  HIRE_IN_PROGRESS_TIME,
  JOB_EXPIRY_TIME,
  JOB_START_TIME,
  listApplicants,
} from '../support/jobs.ts';
import { clock } from '../support/testServer.ts';
import { createWorker } from '../support/users.ts';

type Fixture = Awaited<ReturnType<typeof createApplication>>;

const STEPS = {
  hire: ({ employer, application }: Fixture) =>
    employer.post(`/applications/${application.id}/hire`).expect(200),
  undoHire: ({ employer, application }: Fixture) =>
    employer.post(`/applications/${application.id}/undo-hire`).expect(200),
  decline: ({ employer, application }: Fixture) =>
    employer.post(`/applications/${application.id}/decline`).expect(200),
  withdraw: ({ worker, application }: Fixture) =>
    worker.post(`/applications/${application.id}/withdraw`).expect(200),
  confirm: ({ worker, application }: Fixture) =>
    worker.post(`/applications/${application.id}/confirm`).expect(200),
  hireOtherWorker: ({ employer, job }: Fixture) => createHire({ employer, job }),
  cancel: ({ employer, job }: Fixture) => employer.post(`/jobs/${job.id}/cancel`).expect(200),
  markDone: ({ employer, job }: Fixture) => employer.post(`/jobs/${job.id}/done`).expect(200),
  rateEmployer: ({ employer, job, worker }: Fixture) =>
    worker.post(`/jobs/${job.id}/ratings`, { rateeId: employer.id, stars: 5 }).expect(201),
  block: ({ employer, worker }: Fixture) => worker.put(`/me/blocks/${employer.id}`).expect(204),
  advanceToStart: () => clock.setTime(JOB_START_TIME),
  advanceToInProgress: () => clock.setTime(HIRE_IN_PROGRESS_TIME),
  advanceToExpiry: () => clock.setTime(JOB_EXPIRY_TIME),
  advance14Days: () => clock.advanceTime({ days: 14 }),
};

/** Each list of actions is one space-separated string. */
interface Row {
  /** Run on a job for one worker that has one application. */
  steps: (keyof typeof STEPS)[];
  statuses: [job: string, application: string];
  employer: [job: string, application: string];
  worker: [job: string, application: string];
  stranger: string;
}

const NOT_LISTED = '(not in the list of applicants)';
const OPEN_JOB_ACTIONS = 'edit cancel view_applicants invite';
const STARTED_JOB_ACTIONS = 'cancel view_applicants mark_done';
const CLOSED_JOB_ACTIONS = 'view_applicants repost';

const ROWS: Row[] = [
  {
    steps: [],
    statuses: ['open', 'applied'],
    employer: [OPEN_JOB_ACTIONS, 'message hire decline'],
    worker: ['', 'message edit_note withdraw'],
    stranger: 'apply',
  },
  {
    steps: ['withdraw'],
    statuses: ['open', 'withdrawn'],
    employer: [OPEN_JOB_ACTIONS, NOT_LISTED],
    worker: ['apply', 'message'],
    stranger: 'apply',
  },
  {
    steps: ['decline'],
    statuses: ['open', 'declined'],
    employer: [OPEN_JOB_ACTIONS, 'message'],
    worker: ['', 'message'],
    stranger: 'apply',
  },
  {
    steps: ['hireOtherWorker'],
    statuses: ['filled', 'position_filled'],
    employer: ['edit cancel view_applicants', NOT_LISTED],
    worker: ['', 'message edit_note withdraw'],
    stranger: '',
  },
  {
    steps: ['hireOtherWorker', 'advanceToExpiry'],
    statuses: ['filled', 'position_filled'],
    employer: [STARTED_JOB_ACTIONS, NOT_LISTED],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['hire'],
    statuses: ['filled', 'hired'],
    employer: ['edit cancel view_applicants', 'message undo_hire'],
    worker: ['', 'message withdraw confirm'],
    stranger: '',
  },
  {
    steps: ['hire', 'confirm', 'advanceToStart'],
    statuses: ['filled', 'hired'],
    employer: [STARTED_JOB_ACTIONS, 'message undo_hire'],
    worker: ['', 'message withdraw'],
    stranger: '',
  },
  {
    steps: ['hire', 'advanceToInProgress'],
    statuses: ['filled', 'hired'],
    employer: [STARTED_JOB_ACTIONS, 'message undo_hire'],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['hire', 'advanceToInProgress', 'undoHire'],
    statuses: ['open', 'ended_early'],
    employer: ['cancel view_applicants invite rate', 'message hire rate'],
    worker: ['rate', 'message rate'],
    stranger: 'apply',
  },
  {
    steps: ['hire', 'advanceToInProgress', 'cancel'],
    statuses: ['cancelled', 'ended_early'],
    employer: ['view_applicants rate repost', 'message rate'],
    worker: ['rate', 'message rate'],
    stranger: '',
  },
  {
    steps: ['cancel'],
    statuses: ['cancelled', 'cancelled'],
    employer: [CLOSED_JOB_ACTIONS, 'message'],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['hire', 'cancel'],
    statuses: ['cancelled', 'cancelled'],
    employer: [CLOSED_JOB_ACTIONS, 'message'],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['advanceToExpiry'],
    statuses: ['cancelled', 'expired'],
    employer: [CLOSED_JOB_ACTIONS, 'message'],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['hire', 'advanceToStart', 'markDone'],
    statuses: ['done', 'done'],
    employer: ['view_applicants rate repost', 'message rate'],
    worker: ['rate', 'message rate'],
    stranger: '',
  },
  {
    steps: ['hire', 'advanceToStart', 'markDone', 'rateEmployer'],
    statuses: ['done', 'done'],
    employer: ['view_applicants rate repost', 'message rate'],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['hire', 'advanceToStart', 'markDone', 'advance14Days'],
    statuses: ['done', 'done'],
    employer: [CLOSED_JOB_ACTIONS, 'message'],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['hire', 'advanceToStart', 'markDone', 'block'],
    statuses: ['done', 'done'],
    employer: ['view_applicants rate repost', 'rate'],
    worker: ['rate', 'rate'],
    stranger: '',
  },
  {
    steps: ['hireOtherWorker', 'advanceToStart', 'markDone'],
    statuses: ['done', 'position_filled'],
    employer: ['view_applicants rate repost', NOT_LISTED],
    worker: ['', 'message'],
    stranger: '',
  },
  {
    steps: ['advanceToStart', 'block'],
    statuses: ['open', 'applied'],
    employer: [OPEN_JOB_ACTIONS, 'decline'],
    worker: ['', 'withdraw'],
    stranger: 'apply',
  },
];

function formatActions(resource?: { allowedActions: string[] } | null) {
  return resource ? resource.allowedActions.join(' ') : NOT_LISTED;
}

it.each(ROWS.map((row) => [['apply', ...row.steps].join(', '), row] as const))(
  'returns the allowedActions of each viewer after %s',
  async (_name, { steps, ...expected }) => {
    const fixture = await createApplication();
    const { employer, job, worker, application } = fixture;

    for (const step of steps) await STEPS[step](fixture);

    const workerJob = await getJob(worker, job);
    const applicant = (await listApplicants(employer, job)).find(({ id }) => id === application.id);
    expect({
      statuses: [workerJob.status, workerJob.application?.displayStatus],
      employer: [await getJob(employer, job), applicant].map(formatActions),
      worker: [workerJob, workerJob.application].map(formatActions),
      stranger: formatActions(await getJob(await createWorker(), job)),
    }).toEqual(expected);
  },
);
