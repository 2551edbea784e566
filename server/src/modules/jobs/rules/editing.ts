import { createFieldError } from '../../../http/errors.ts';
import type { JobRecord } from '../queries/recordQueries.ts';
import type { JobFields, JobUpdate } from '../schemas.ts';
import type { JobColumns } from './posting.ts';
import { hasJobStarted } from './schedule.ts';

const TERM_COLUMNS = [
  'date',
  'startTime',
  'durationHours',
  'payCents',
  'payType',
  'placeId',
  'address',
  'lat',
  'lng',
] as const;

/** An omitted field keeps its value, unless the update makes that value untrue. */
export function mergeJobUpdate(job: JobRecord, update: JobUpdate): JobFields {
  const isKept = (field: keyof JobUpdate): boolean =>
    update[field] === undefined || update[field] === job[field];
  return {
    ...job,
    // Only a deleted employer's job has no address, and such a job cannot be edited.
    address: job.address ?? '',
    isTemplateTitle: job.isTemplateTitle && isKept('category') && isKept('title'),
    isTemplateDescription: job.isTemplateDescription && isKept('category') && isKept('description'),
    lat: isKept('placeId') ? job.lat : null,
    lng: isKept('placeId') ? job.lng : null,
    ...update,
  };
}

export function hasChangedTerms(job: JobRecord, edited: JobColumns): boolean {
  return TERM_COLUMNS.some((column) => edited[column] !== job[column]);
}

function assertPayIsKept(job: JobRecord, edited: JobColumns): void {
  if (edited.payType !== job.payType) {
    throw createFieldError('payType', 'pay_type_locked', `must stay ${job.payType} after a hire`);
  }
  if (edited.currency !== job.currency) {
    throw createFieldError(
      'placeId',
      'currency_locked',
      `currency must stay ${job.currency} after a hire`,
    );
  }
  if (edited.payCents < job.payCents) {
    throw createFieldError('payCents', 'pay_decreased', `must be >= ${job.payCents} after a hire`);
  }
  // Cross-multiplied, because two equal rates can differ after a floating-point division.
  const isRateLower = edited.payCents * job.durationHours < job.payCents * edited.durationHours;
  if (job.payType === 'fixed' && isRateLower) {
    throw createFieldError(
      'payCents',
      'pay_decreased',
      `payCents / durationHours must be >= ${job.payCents} / ${job.durationHours} after a hire`,
    );
  }
}

export function assertHiresAreProtected(job: JobRecord, edited: JobColumns, now: Date): void {
  if (job.hiredCount === 0) return;

  assertPayIsKept(job, edited);
  if (hasJobStarted(edited, now)) {
    throw createFieldError('startTime', 'start_in_past', 'must be in the future after a hire');
  }
  if (edited.workersNeeded < job.hiredCount) {
    throw createFieldError(
      'workersNeeded',
      'below_hired_count',
      `workersNeeded (${edited.workersNeeded}) must be >= hiredCount (${job.hiredCount})`,
    );
  }
}
