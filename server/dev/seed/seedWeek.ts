import { applyToJob } from '../../src/modules/applications/workerService.ts';
import { createJob } from '../../src/modules/jobs/service.ts';
import type { Job } from '../../src/modules/jobs/schemas.ts';
import { SAMPLE_JOBS } from './sampleJobs.ts';
import { SAMPLE_USERS, type SampleUser, type UserKey } from './sampleUsers.ts';
import { getSeedDate, setClockToDay, type SeedContext } from './seedContext.ts';
import { seedOnce } from './seedOnce.ts';

const JOBS_PER_DAY = 6;
// Marco is left out, so that the worker test login has jobs to apply to.
const APPLICANTS: UserKey[] = ['luis', 'ana', 'tomasz', 'keisha', 'diego', 'samuel'];

async function addSkilledApplicants(context: SeedContext, job: Job): Promise<void> {
  for (const worker of APPLICANTS) {
    const { skills }: SampleUser = SAMPLE_USERS[worker];
    if (skills?.includes(job.category)) await applyToJob(context, context.userIds[worker], job.id);
  }
}

/** Gives each of the seven days from today the six sample jobs of its weekday. */
export async function seedWeek(context: SeedContext): Promise<void> {
  const yesterday = setClockToDay(context, -1, 12);
  for (let dayOffset = 0; dayOffset < 7; dayOffset += 1) {
    const date = getSeedDate(context, dayOffset);
    const firstIndex = new Date(date).getUTCDay() * JOBS_PER_DAY;
    const samples = SAMPLE_JOBS.slice(firstIndex, firstIndex + JOBS_PER_DAY);

    for (const [index, { employer, input }] of samples.entries()) {
      const clientId = `day-${date}-${index}`;
      await seedOnce(context, clientId, async () => {
        const job = await createJob(yesterday, context.userIds[employer], {
          ...input,
          clientId,
          date,
        });
        await addSkilledApplicants(yesterday, job);
      });
    }
  }
}
