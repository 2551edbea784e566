import { listAllowedActions } from '../../http/policy.ts';
import { APPLICATION_POLICY, type ApplicationState } from './policy.ts';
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
    allowedActions: listAllowedActions(APPLICATION_POLICY, state),
  };
}
