import type { Policy, Precondition } from '../../http/policy.ts';
import {
  DATE_HAS_NOT_PASSED,
  JOB_HAS_FREE_SLOT,
  JOB_IS_ACTIVE,
  VIEWER_IS_EMPLOYER,
  type JobState,
} from '../jobs/rules/policy.ts';
import type { ApplicationView } from './queries.ts';
import type { ApplicationAction, DisplayStatus } from './schemas.ts';

export interface ApplicationState extends JobState {
  application: ApplicationView;
}

type ApplicationPrecondition = Precondition<ApplicationState>;

export const VIEWER_IS_WORKER: ApplicationPrecondition = {
  isMet: ({ application, viewerId }) => application.workerId === viewerId,
  code: 'forbidden',
  message: "the user must be the application's worker",
};

const COUNTERPART_IS_AVAILABLE: ApplicationPrecondition = {
  isMet: ({ application }) => application.canInteract,
  code: 'user_unavailable',
  message: 'the other user must not be blocked, suspended or deleted',
};

const HIRE_IS_NOT_IN_PROGRESS: ApplicationPrecondition = {
  isMet: ({ application }) => !application.isInProgress,
  code: 'hire_in_progress',
  message: 'the hire must not be in progress',
};

// The grace period of a hire that starts just before midnight ends on the next date.
const IS_HIRED_OR_DATE_HAS_NOT_PASSED: ApplicationPrecondition = {
  ...DATE_HAS_NOT_PASSED,
  isMet: (state) => state.application.status === 'hired' || DATE_HAS_NOT_PASSED.isMet(state),
};

// Unlike IS_WAITING, this includes an undone hire that had been in progress.
const STATUS_IS_APPLIED: ApplicationPrecondition = {
  isMet: ({ application }) => application.status === 'applied',
  code: 'application_status_conflict',
  message: 'status must be applied',
};

const HIRE_IS_UNCONFIRMED: ApplicationPrecondition = {
  isMet: ({ application }) => !application.isConfirmed,
  code: 'application_status_conflict',
  message: 'the hire must not be confirmed yet',
};

const RATING_IS_PENDING: ApplicationPrecondition = {
  isMet: ({ application }) => application.isRatingPending,
  code: 'rating_window_closed',
  message: "the hire's rating window must be open",
};

function requireDisplayStatus(...statuses: DisplayStatus[]): ApplicationPrecondition {
  return {
    isMet: ({ application }) => statuses.includes(application.displayStatus),
    code: 'application_status_conflict',
    message: `displayStatus must be ${statuses.join(' or ')}`,
  };
}

const IS_WAITING = requireDisplayStatus('applied', 'position_filled');
const IS_HIRED = requireDisplayStatus('hired');

export const APPLICATION_POLICY: Policy<ApplicationAction, ApplicationState> = {
  message: [COUNTERPART_IS_AVAILABLE],
  edit_note: [
    VIEWER_IS_WORKER,
    DATE_HAS_NOT_PASSED,
    JOB_IS_ACTIVE,
    IS_WAITING,
    COUNTERPART_IS_AVAILABLE,
  ],
  withdraw: [
    VIEWER_IS_WORKER,
    IS_HIRED_OR_DATE_HAS_NOT_PASSED,
    JOB_IS_ACTIVE,
    requireDisplayStatus('applied', 'position_filled', 'hired'),
    HIRE_IS_NOT_IN_PROGRESS,
  ],
  confirm: [
    VIEWER_IS_WORKER,
    JOB_IS_ACTIVE,
    IS_HIRED,
    HIRE_IS_UNCONFIRMED,
    COUNTERPART_IS_AVAILABLE,
    HIRE_IS_NOT_IN_PROGRESS,
  ],
  hire: [
    VIEWER_IS_EMPLOYER,
    DATE_HAS_NOT_PASSED,
    JOB_IS_ACTIVE,
    STATUS_IS_APPLIED,
    COUNTERPART_IS_AVAILABLE,
    JOB_HAS_FREE_SLOT,
  ],
  decline: [VIEWER_IS_EMPLOYER, DATE_HAS_NOT_PASSED, JOB_IS_ACTIVE, IS_WAITING],
  undo_hire: [VIEWER_IS_EMPLOYER, JOB_IS_ACTIVE, IS_HIRED],
  rate: [RATING_IS_PENDING],
};
