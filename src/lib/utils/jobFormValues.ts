import type { TFunction } from 'i18next';

import { JOB_TEMPLATES } from '../../constants/jobTemplates';
import type { Category, Job, JobInput, Me } from '../api/models';
import {
  addCalendarDays,
  addClockHours,
  getCurrentTime,
  getToday,
  type ClockTime,
} from './calendarDate';
import { getHomePlace } from './homePlace';
import type { JobFormValues, ValidJobFormValues } from './jobFormSchema';
import { getExactPoint } from './jobLocation';
import { getJobDescription, getJobTitle } from './jobText';
import { formatPayInput } from './money';

/** The request fields that publishing and editing share. */
export type JobFields = Omit<JobInput, 'clientId' | 'invitedWorkerIds'>;

export type InitialJobValues = Omit<JobFormValues, 'invitedWorkerIds'>;

type LocationValues = Pick<JobFormValues, 'place' | 'address' | 'point' | 'arrivalNotes'>;

function getLocationValues(me: Me, job: Job | null): LocationValues {
  return {
    place: job?.place ?? getHomePlace(me),
    address: job?.address ?? '',
    point: job && getExactPoint(job),
    arrivalNotes: job?.arrivalNotes ?? '',
  };
}

/** Returns a template's values, dated tomorrow, at the last posted address or the home area. */
export function getTemplateValues(
  t: TFunction,
  me: Me,
  category: Category,
  lastPostedJob: Job | null,
): InitialJobValues {
  const location = getLocationValues(me, lastPostedJob);
  return {
    ...location,
    title: t(`templates.${category}.title`),
    description: t(`templates.${category}.description`),
    date: addCalendarDays(getToday(location.place.timeZone), 1),
    startTime: JOB_TEMPLATES[category].defaultStartTime,
    durationHours: JOB_TEMPLATES[category].defaultDurationHours,
    pay: '',
    payType: 'hourly',
    workersNeeded: 1,
  };
}

export function getEditValues(t: TFunction, me: Me, job: Job): InitialJobValues {
  return {
    ...getLocationValues(me, job),
    title: getJobTitle(t, job),
    description: getJobDescription(t, job),
    date: job.date,
    startTime: job.startTime,
    durationHours: job.durationHours,
    pay: formatPayInput(job.payCents),
    payType: job.payType,
    workersNeeded: job.workersNeeded,
  };
}

export function getRepostValues(t: TFunction, me: Me, job: Job): InitialJobValues {
  const tomorrow = addCalendarDays(getToday(job.timeZone), 1);
  return { ...getEditValues(t, me, job), date: tomorrow };
}

/** Returns `startTime` if it is still ahead today in `timeZone`, otherwise the next full hour. */
export function getUpcomingStartTime(startTime: ClockTime, timeZone: string): ClockTime {
  const currentTime = getCurrentTime(timeZone);
  if (startTime > currentTime) return startTime;

  const nextHour = addClockHours(`${currentTime.slice(0, 2)}:00`, 1);
  // After 23:00 the next full hour belongs to tomorrow.
  return nextHour > currentTime ? nextHour : '23:59';
}

export function toJobFields(
  t: TFunction,
  category: Category,
  values: ValidJobFormValues,
): JobFields {
  return {
    category,
    title: values.title,
    isTemplateTitle: values.title === t(`templates.${category}.title`),
    description: values.description,
    isTemplateDescription: values.description === t(`templates.${category}.description`),
    date: values.date,
    startTime: values.startTime,
    durationHours: values.durationHours,
    payCents: values.payCents,
    payType: values.payType,
    workersNeeded: values.workersNeeded,
    placeId: values.place.id,
    address: values.address,
    lat: values.point?.lat ?? null,
    lng: values.point?.lng ?? null,
    arrivalNotes: values.arrivalNotes,
  };
}
