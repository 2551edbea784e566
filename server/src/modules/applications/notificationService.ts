import type { Database } from '../../db/database.ts';
import type { NotificationKind } from '../../db/schema.ts';
import { createNotifications } from '../notifications/service.ts';
import type { ApplicationParties } from './queries.ts';
import type { FinishedHire, WithdrawnApplication } from './writeQueries.ts';

export function notifyWorkers(
  transaction: Database,
  kind: NotificationKind,
  applications: ApplicationParties[],
  now: Date,
): Promise<void> {
  const notifications = applications.map(({ jobId, workerId, employerId }) => ({
    userId: workerId,
    kind,
    jobId,
    actorId: employerId,
  }));
  return createNotifications(transaction, notifications, now);
}

export function notifyEmployers(
  transaction: Database,
  kind: NotificationKind,
  applications: ApplicationParties[],
  now: Date,
): Promise<void> {
  const notifications = applications.map(({ jobId, workerId, employerId }) => ({
    userId: employerId,
    kind,
    jobId,
    actorId: workerId,
  }));
  return createNotifications(transaction, notifications, now);
}

export function requestRatingsFromWorkers(
  transaction: Database,
  hires: FinishedHire[],
  now: Date,
): Promise<void> {
  const unratedHires = hires.filter((hire) => !hire.hasWorkerRated);
  return notifyWorkers(transaction, 'rating_requested', unratedHires, now);
}

/** One request for each job, however many of its workers are unrated. */
export function requestRatingsFromEmployers(
  transaction: Database,
  hires: FinishedHire[],
  now: Date,
): Promise<void> {
  const unratedHires = hires.filter((hire) => !hire.hasEmployerRated);
  const hireByJobId = new Map(unratedHires.map((hire) => [hire.jobId, hire]));
  return notifyEmployers(transaction, 'rating_requested', [...hireByJobId.values()], now);
}

export async function notifyOfWithdrawals(
  transaction: Database,
  applications: WithdrawnApplication[],
  now: Date,
): Promise<void> {
  const hires = applications.filter((application) => application.wasHired);
  const waitingApplications = applications.filter((application) => !application.wasHired);
  await notifyEmployers(transaction, 'hire_withdrawn', hires, now);
  await notifyEmployers(transaction, 'application_withdrawn', waitingApplications, now);
}

/** Notifies the other party of each hire that was ended on the side of `userId`. */
export async function notifyOfEndedHires(
  transaction: Database,
  hires: ApplicationParties[],
  userId: string,
  now: Date,
): Promise<void> {
  const undoneHires = hires.filter((hire) => hire.employerId === userId);
  const withdrawnHires = hires.filter((hire) => hire.workerId === userId);
  await notifyWorkers(transaction, 'hire_undone', undoneHires, now);
  await notifyEmployers(transaction, 'hire_withdrawn', withdrawnHires, now);
}
