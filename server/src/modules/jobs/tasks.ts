import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../../context.ts';
import { notifyWorkers, requestRatingsFromEmployers } from '../applications/notificationService.ts';
import { findParties } from '../applications/queries.ts';
import { createNotifications } from '../notifications/service.ts';
import { completeJobs } from './lifecycleService.ts';
import { processJobsInBatches } from './queries/lockQueries.ts';
import { clearReminders, updateStaffing } from './queries/writeQueries.ts';
import { hasJobStarted } from './rules/schedule.ts';

// Counted from the end of the job's date, so a job of the 15th is completed as the 18th begins.
const COMPLETION_DELAY_HOURS = 48;

export function expireJobs({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  return processJobsInBatches(
    db,
    (query) =>
      query.where('status', '=', 'open').where('expiresAt', '<=', now).orderBy('expiresAt'),
    async (transaction, jobIds) => {
      const jobs = await updateStaffing(transaction, jobIds, now);
      const expiredJobs = jobs.filter((job) => job.status === 'cancelled');
      await createNotifications(
        transaction,
        expiredJobs.map((job) => ({
          userId: job.employerId,
          kind: 'job_expired',
          jobId: job.id,
          actorId: null,
        })),
        now,
      );
    },
  );
}

export function completeOverdueJobs({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  return processJobsInBatches(
    db,
    (query) =>
      query
        .where('status', 'in', ['open', 'filled'])
        .where('hiredCount', '>', 0)
        .where('expiresAt', '<=', subHours(now, COMPLETION_DELAY_HOURS))
        .orderBy('status')
        .orderBy('expiresAt'),
    async (transaction, jobIds) => {
      const hires = await completeJobs(transaction, jobIds, now);
      await requestRatingsFromEmployers(transaction, hires, now);
    },
  );
}

export function sendConfirmationReminders({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  return processJobsInBatches(
    db,
    (query) => query.where('reminderAt', '<=', now).orderBy('reminderAt'),
    async (transaction, jobIds) => {
      const jobs = await clearReminders(transaction, jobIds);
      const upcomingJobIds = jobs.filter((job) => !hasJobStarted(job, now)).map((job) => job.id);
      const hires = await findParties(transaction, upcomingJobIds, ['hired']);
      await notifyWorkers(transaction, 'confirmation_requested', hires, now);
    },
  );
}
