import { applyToJob } from '../../src/modules/applications/workerService.ts';
import { createJob } from '../../src/modules/jobs/service.ts';
import { SAMPLE_JOBS } from './sampleJobs.ts';
import { SAMPLE_USERS, type SampleUser, type UserKey } from './sampleUsers.ts';
import { getSeedDate, setClockToDay, type SeedContext } from './seedContext.ts';

const JOBS_PER_DAY = 6;
// Marco is left out, so that the worker test login has jobs to apply to.
const APPLICANTS: UserKey[] = ['luis', 'ana', 'tomasz', 'keisha', 'diego', 'samuel'];

export function buildDayClientId(date: string, index: number): string {
  return `day-${date}-${index}`;
}

/** Posts the six jobs of that date's weekday. Workers with the matching skill apply. */
export async function seedDay(context: SeedContext, dayOffset: number): Promise<void> {
  const date = getSeedDate(context, dayOffset);
  const yesterday = setClockToDay(context, -1, 12);
  const firstIndex = new Date(date).getUTCDay() * JOBS_PER_DAY;

  for (const [index, { employer, input }] of SAMPLE_JOBS.slice(
    firstIndex,
    firstIndex + JOBS_PER_DAY,
  ).entries()) {
    const clientId = buildDayClientId(date, index);
    const job = await createJob(yesterday, context.userIds[employer], { ...input, clientId, date });
    for (const worker of APPLICANTS) {
      const { skills }: SampleUser = SAMPLE_USERS[worker];
      if (skills?.includes(job.category))
        await applyToJob(yesterday, context.userIds[worker], job.id);
    }
  }
}
