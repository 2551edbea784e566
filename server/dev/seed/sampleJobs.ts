import { readFileSync } from 'node:fs';
import { jobInputSchema, type JobInput } from '../../src/modules/jobs/schemas.ts';
import { PLACE_IDS, type PlaceKey } from './places.ts';
import type { UserKey } from './sampleUsers.ts';

export interface SampleJob {
  employer: UserKey;
  input: Omit<JobInput, 'clientId' | 'date'>;
}

const STREETS = ['N Kedzie Ave', 'W Belmont Ave', 'S Halsted St', 'W Augusta Blvd', 'S Archer Ave'];
const sampleInputSchema = jobInputSchema.omit({ clientId: true, date: true });

function parseSampleJob(line: string, index: number): SampleJob {
  const [
    employer,
    category,
    place,
    lat,
    lng,
    startTime,
    hours,
    pay,
    payType,
    workers,
    title,
    description,
  ] = line.split('\t');
  return {
    employer: employer as UserKey,
    input: sampleInputSchema.parse({
      category,
      title,
      description,
      startTime,
      durationHours: Number(hours),
      payCents: Number(pay) * 100,
      payType,
      workersNeeded: Number(workers),
      placeId: PLACE_IDS[place as PlaceKey],
      lat: Number(lat),
      lng: Number(lng),
      address: `${1200 + index * 73} ${STREETS[index % STREETS.length]}`,
    }),
  };
}

const [, ...lines] = readFileSync(new URL('sampleJobs.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n');

export const SAMPLE_JOBS: SampleJob[] = lines.map(parseSampleJob);
