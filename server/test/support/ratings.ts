import { createDoneJob, createHire } from './jobs.ts';
import type { TestUser } from './users.ts';

export type Hire = Awaited<ReturnType<typeof createHire>>;

export function rateEmployer({ employer, job, worker }: Hire, fields: object = {}) {
  return worker.post(`/jobs/${job.id}/ratings`, { rateeId: employer.id, stars: 4, ...fields });
}

export function rateWorker({ employer, job, worker }: Hire, fields: object = {}) {
  return employer.post(`/jobs/${job.id}/ratings`, { rateeId: worker.id, stars: 5, ...fields });
}

export async function getProfile(user: TestUser) {
  const response = await user.get(`/users/${user.id}`).expect(200);
  return response.body;
}

export async function createDoneJobWithTwoHires() {
  const first = await createHire({ date: '2027-01-14', workersNeeded: 2 });
  const second = await createDoneJob({ employer: first.employer, job: first.job });
  return { first, second };
}
