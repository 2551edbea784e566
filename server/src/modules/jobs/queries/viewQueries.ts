import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/database.ts';
import { buildIdFilter } from '../../../db/idFilter.ts';
import { buildApplicationView, type ApplicationView } from '../../applications/queries.ts';
import {
  AWAITS_DECISION,
  buildIsNewApplication,
  buildIsRatingPending,
} from '../../applications/statusQueries.ts';
import { buildCanInteract } from '../../moderation/interactionQueries.ts';
import type { Place } from '../../places/schemas.ts';
import type { UserSummary } from '../../users/schemas.ts';
import { selectUserSummary } from '../../users/summaryQueries.ts';
import { selectJobRecords, type JobRecord } from './recordQueries.ts';
import { buildApplicantCount } from './statusQueries.ts';

interface EmployerDetails {
  place: Place;
  applicantCount: number;
  newApplicantCount: number;
  confirmedCount: number;
  hasPendingRating: boolean;
  /** A hire is done, or was ended after work began. */
  hasFinishedHire: boolean;
}

/** A job and its relation to one viewer. It holds private fields: respond with buildJob. */
export interface JobView extends JobRecord {
  employer: UserSummary;
  /** Null unless the viewer is the employer. */
  employerDetails: EmployerDetails | null;
  application: ApplicationView | null;
  isInvited: boolean;
  canInteract: boolean;
}

const PLACE = sql<Place>`(
  SELECT json_build_object(
    'id', places.id,
    'label', places.label,
    'lat', places.lat,
    'lng', places.lng,
    'timeZone', places.time_zone,
    'currency', places.currency
  )
  FROM places
  WHERE places.id = jobs.place_id
)`;

function selectEmployerDetails(viewerId: string, now: Date): RawBuilder<EmployerDetails | null> {
  const waitingCount = sql<number>`count(*) FILTER (WHERE ${AWAITS_DECISION})`;
  return sql`(CASE WHEN jobs.employer_id = ${viewerId} THEN (
    SELECT json_build_object(
      'place', ${PLACE},
      'applicantCount', ${buildApplicantCount(waitingCount, now)},
      'newApplicantCount', count(*) FILTER (WHERE ${buildIsNewApplication(now)}),
      'confirmedCount', count(applications.confirmed_at),
      'hasPendingRating', count(*) FILTER (WHERE ${buildIsRatingPending(viewerId, now)}) > 0,
      'hasFinishedHire', count(applications.rating_deadline) > 0
    )
    FROM applications
    WHERE applications.job_id = jobs.id
  ) END)`;
}

function selectOwnApplication(viewerId: string, now: Date): RawBuilder<ApplicationView | null> {
  return sql`(
    SELECT ${buildApplicationView(viewerId, now)}
    FROM applications
    WHERE applications.job_id = jobs.id AND applications.worker_id = ${viewerId}
  )`;
}

function buildHasOpenInvitation(viewerId: string): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM invitations WHERE job_id = jobs.id AND worker_id = ${viewerId} AND NOT is_dismissed
  )`;
}

/**
 * Every job in a response comes from this one statement, in no particular order. Planning it takes
 * longer than running it, so pass the context's preparedDb or one of its transactions.
 */
export function findJobViews(
  preparedDb: Database,
  viewerId: string,
  jobIds: string[],
  now: Date,
): Promise<JobView[]> {
  return selectJobRecords(preparedDb, now)
    .select([
      selectUserSummary('jobs.employerId').as('employer'),
      selectEmployerDetails(viewerId, now).as('employerDetails'),
      selectOwnApplication(viewerId, now).as('application'),
      buildHasOpenInvitation(viewerId).as('isInvited'),
      buildCanInteract(viewerId, sql.ref('jobs.employerId')).as('canInteract'),
    ])
    .where(buildIdFilter('jobs.id', jobIds))
    .execute();
}
