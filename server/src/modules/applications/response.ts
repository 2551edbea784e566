import { applicationPolicy, type ApplicationState } from './policy.ts';
import type { Application } from './schemas.ts';

export function buildApplication(state: ApplicationState): Application {
  const { application } = state;
  return {
    id: application.id,
    jobId: application.jobId,
    workerId: application.workerId,
    conversationId: application.conversationId,
    note: application.note,
    status: application.status,
    displayStatus: application.displayStatus,
    isConfirmed: application.isConfirmed,
    createdAt: new Date(application.createdAt),
    allowedActions: applicationPolicy.listAllowedActions(state),
  };
}
