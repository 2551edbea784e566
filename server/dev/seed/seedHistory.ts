import { hireApplicant } from '../../src/modules/applications/employerService.ts';
import { applyToJob } from '../../src/modules/applications/workerService.ts';
import { createJob, markJobDone } from '../../src/modules/jobs/service.ts';
import { markNotificationsRead } from '../../src/modules/notifications/service.ts';
import { createRating } from '../../src/modules/ratings/service.ts';
import { SAMPLE_JOBS, type SampleJob } from './sampleJobs.ts';
import type { UserKey } from './sampleUsers.ts';
import { seedConversation } from './seedConversation.ts';
import { getSeedDate, setClockToDay, type SeedContext } from './seedContext.ts';
import { seedOnce } from './seedOnce.ts';

// Terrell is left out, so that one worker shows as new.
const WORKER_ROTATION: UserKey[] = ['marco', 'luis', 'ana', 'tomasz', 'keisha', 'diego', 'samuel'];
const WORKER_COMMENTS = [
  'Early, careful and easy to work with.',
  'Finished ahead of time and swept up afterwards.',
  null,
  'Steady all day. I would hire again.',
  'Buen trabajo y muy puntual.',
];
const EMPLOYER_COMMENTS = [
  'Clear instructions and cold water all morning.',
  'The job was just as described. Paid on the spot.',
  'Muy amable y pagó lo acordado.',
  null,
];

function buildClientId(index: number): string {
  return `history-${index}`;
}

async function seedDoneJob(context: SeedContext, sample: SampleJob, index: number): Promise<void> {
  const dayOffset = -4 - 2 * index;
  const dayBefore = setClockToDay(context, dayOffset - 1, 12);
  const evening = setClockToDay(context, dayOffset, 22);
  const employer = index % 3 === 0 ? 'dana' : sample.employer;
  const employerId = context.userIds[employer];
  const firstIndex = index % WORKER_ROTATION.length;
  const workers = [...WORKER_ROTATION, ...WORKER_ROTATION].slice(
    firstIndex,
    firstIndex + sample.input.workersNeeded,
  );

  const job = await createJob(dayBefore, employerId, {
    ...sample.input,
    clientId: buildClientId(index),
    date: getSeedDate(context, dayOffset),
  });
  for (const worker of workers) {
    const application = await applyToJob(dayBefore, context.userIds[worker], job.id);
    await hireApplicant(dayBefore, employerId, application.id);
    if (worker !== 'marco' && employer !== 'dana') continue;
    await seedConversation(evening, application, [
      {
        sender: employer,
        body: index % 2 === 0 ? 'Thanks again, great work today.' : 'All done. Thank you!',
      },
    ]);
  }
  await markJobDone(evening, employerId, job.id);

  for (const [workerIndex, worker] of workers.entries()) {
    const variant = index + workerIndex;
    await createRating(evening, employerId, job.id, {
      rateeId: context.userIds[worker],
      stars: variant % 4 === 2 ? 4 : 5,
      comment: WORKER_COMMENTS[variant % WORKER_COMMENTS.length],
    });
    await createRating(evening, context.userIds[worker], job.id, {
      rateeId: employerId,
      stars: variant % 5 === 3 ? 4 : 5,
      comment: EMPLOYER_COMMENTS[variant % EMPLOYER_COMMENTS.length],
      wasPaidAsAgreed: true,
    });
    await markNotificationsRead(evening, context.userIds[worker], { jobId: job.id });
  }
  await markNotificationsRead(evening, employerId, { jobId: job.id });
}

/** Seven weeks of done and rated jobs, which fill the profiles and the work record. */
export async function seedHistory(context: SeedContext): Promise<void> {
  for (const [index, sample] of SAMPLE_JOBS.slice(0, 24).entries()) {
    await seedOnce(context, buildClientId(index), () => seedDoneJob(context, sample, index));
  }
}
