import type { ApplicationDisplayStatus, Job } from '../api/models';

export type WorkerStatus = ApplicationDisplayStatus | 'invited';

/** Returns the status that a worker sees on a job, or null for an open job that is new to them. */
export function getWorkerStatus(job: Job): WorkerStatus | null {
  if (job.application) return job.application.displayStatus;

  switch (job.status) {
    case 'open':
      return job.isInvited ? 'invited' : null;
    case 'filled':
      return 'position_filled';
    case 'done':
      return 'done';
    case 'cancelled':
      return job.cancelReason === 'expired' ? 'expired' : 'cancelled';
  }
}

type WorkerAction = 'apply' | 'applied' | 'confirm' | 'confirmed' | 'hired' | 'rate' | 'browse';

/** Selects the main control of Job detail from the actions that the server allows. */
export function getWorkerAction({ application, allowedActions }: Job): WorkerAction {
  if (allowedActions.includes('rate')) return 'rate';
  if (application?.allowedActions.includes('confirm')) return 'confirm';
  if (application?.displayStatus === 'hired') {
    return application.isConfirmed ? 'confirmed' : 'hired';
  }
  // This precedes 'apply', because a new application is cached before its job is refetched.
  if (application?.displayStatus === 'applied') return 'applied';
  return allowedActions.includes('apply') ? 'apply' : 'browse';
}
