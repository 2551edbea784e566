import type { Database } from '../../../db/database.ts';
import { computeDistanceKm, type Point } from '../../../db/geo.ts';
import { createFieldError } from '../../../http/errors.ts';
import { getPlace } from '../../places/service.ts';
import type { JobRecord } from '../queries/recordQueries.ts';
import type { JobFields } from '../schemas.ts';
import {
  addCalendarDays,
  buildJobSchedule,
  getLocalDate,
  MAX_DAYS_AHEAD,
  type JobSchedule,
} from './schedule.ts';

const MAX_POINT_DISTANCE_KM = 50;

type PlaceColumn = 'placeLabel' | 'timeZone' | 'currency' | 'approxLat' | 'approxLng';

/** The fields that an employer enters, and the columns that follow from them. */
export type JobColumns = Pick<JobRecord, keyof JobFields | PlaceColumn> & JobSchedule;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function assertDateInRange(date: string, timeZone: string, now: Date): void {
  const today = getLocalDate(now, timeZone);
  const lastDate = addCalendarDays(today, MAX_DAYS_AHEAD);
  if (date < today) throw createFieldError('date', 'date_in_past', `must be ${today} or later`);
  if (date > lastDate) {
    throw createFieldError('date', 'date_too_far', `must be ${lastDate} or earlier`);
  }
}

async function resolveExactPoint(
  db: Database,
  { lat = null, lng = null }: JobFields,
  place: Point,
): Promise<Point | null> {
  if (lat === null && lng === null) return null;
  if (lat === null) throw createFieldError('lat', 'required', 'is required with lng');
  if (lng === null) throw createFieldError('lng', 'required', 'is required with lat');

  if ((await computeDistanceKm(db, { lat, lng }, place)) > MAX_POINT_DISTANCE_KM) {
    throw createFieldError(
      'lat',
      'point_too_far',
      `lat and lng must be within ${MAX_POINT_DISTANCE_KM} km of placeId`,
    );
  }
  return { lat, lng };
}

/** Checks `fields` against their place, and throws a 400 that names the field at fault. */
export async function resolveJobColumns(
  db: Database,
  fields: JobFields,
  now: Date,
): Promise<JobColumns> {
  const place = await getPlace(db, fields.placeId, 'placeId');
  assertDateInRange(fields.date, place.timeZone, now);
  const exactPoint = await resolveExactPoint(db, fields, place);
  const point = exactPoint ?? place;

  return {
    category: fields.category,
    title: fields.title,
    description: fields.description,
    isTemplateTitle: fields.isTemplateTitle ?? false,
    isTemplateDescription: fields.isTemplateDescription ?? false,
    date: fields.date,
    startTime: fields.startTime,
    timeZone: place.timeZone,
    ...buildJobSchedule({ ...fields, timeZone: place.timeZone }, now),
    durationHours: fields.durationHours,
    payCents: fields.payCents,
    payType: fields.payType,
    currency: place.currency,
    workersNeeded: fields.workersNeeded,
    placeId: place.id,
    placeLabel: place.label,
    address: fields.address,
    arrivalNotes: fields.arrivalNotes ?? null,
    lat: exactPoint?.lat ?? null,
    lng: exactPoint?.lng ?? null,
    approxLat: roundCoordinate(point.lat),
    approxLng: roundCoordinate(point.lng),
  };
}
