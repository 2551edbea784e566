import type { AppContext } from '../../context.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import {
  findEmployerJobs,
  findJobsAwaitingDone,
  findLastPostedJob,
  sumApplicantsByStatus,
} from './employerQueries.ts';
import { buildJob } from './response.ts';
import type {
  EmployerJobQuery,
  EmployerOverview,
  Job,
  JobFilters,
  JobPin,
  JobSearch,
} from './schemas.ts';
import { findJobPins, findNearbyJobs } from './searchQueries.ts';

export async function searchJobs(
  { db, clock }: AppContext,
  viewerId: string,
  search: JobSearch,
): Promise<Page<Job>> {
  const now = clock.now();
  return buildPage(
    await findNearbyJobs(db, viewerId, search, now),
    (job) => [job.date, job.distanceKm, job.id],
    (job) => buildJob({ job, viewerId, now }),
  );
}

export async function listJobPins(
  { db, clock }: AppContext,
  viewerId: string,
  filters: JobFilters,
): Promise<Page<JobPin>> {
  // The radius bounds the number of rounded points, so one page holds them all.
  return { items: await findJobPins(db, viewerId, filters, clock.now()), nextCursor: null };
}

export async function listEmployerJobs(
  { db, clock }: AppContext,
  viewerId: string,
  query: EmployerJobQuery,
): Promise<Page<Job>> {
  const now = clock.now();
  return buildPage(
    await findEmployerJobs(db, viewerId, query, now),
    (job) => [job.sortTime, job.id],
    (job) => buildJob({ job, viewerId, now }),
  );
}

export async function getEmployerOverview(
  { db, clock }: AppContext,
  viewerId: string,
): Promise<EmployerOverview> {
  const now = clock.now();
  const [statusTotals, jobsAwaitingDone, lastPostedJob] = await Promise.all([
    sumApplicantsByStatus(db, viewerId, now),
    findJobsAwaitingDone(db, viewerId, now),
    findLastPostedJob(db, viewerId, now),
  ]);

  const applicantCounts = { open: 0, filled: 0, done: 0, cancelled: 0 };
  for (const total of statusTotals) applicantCounts[total.currentStatus] = total.applicantCount;
  return {
    hasJobs: lastPostedJob !== undefined,
    applicantCounts,
    jobsAwaitingDone: jobsAwaitingDone.map((job) => buildJob({ job, viewerId, now })),
    lastPostedJob: lastPostedJob ? buildJob({ job: lastPostedJob, viewerId, now }) : null,
  };
}
