import type { ApplicationView } from '../../applications/queries.ts';
import type { JobRecord } from '../queries/recordQueries.ts';

interface PrivateFields {
  address?: string;
  lat?: number;
  lng?: number;
  arrivalNotes?: string;
  /** The phone number of the application's other party. */
  counterpartPhone?: string;
}

/**
 * The only source of private fields in a response. `application` is the viewer's own, or, when the
 * viewer is the employer, an applicant's.
 */
export function getPrivateFields(
  job: JobRecord,
  application: ApplicationView | null,
  viewerId: string,
): PrivateFields {
  const location = {
    address: job.address ?? undefined,
    lat: job.lat ?? undefined,
    lng: job.lng ?? undefined,
    arrivalNotes: job.arrivalNotes ?? undefined,
  };

  if (application?.displayStatus === 'hired') {
    const phone = application.canInteract ? application.counterpartPhone : null;
    return { ...location, counterpartPhone: phone ?? undefined };
  }
  if (viewerId === job.employerId) return location;
  // A worker who was not paid needs the address for a wage claim.
  if (application?.isRatingWindowOpen) return { address: location.address };
  return {};
}
