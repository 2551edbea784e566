import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { LIMITS, MAX_DAYS_AHEAD } from '../../constants/limits';
import type { PayType, Place } from '../api/models';
import { addCalendarDays, getToday, type CalendarDate, type ClockTime } from './calendarDate';
import type { Coordinates } from './coordinates';
import { formatMoney, parsePayCents } from './money';
import { countCodePoints } from './text';
import { createTextSchema } from './textSchema';

export interface JobFormValues {
  title: string;
  description: string;
  date: CalendarDate;
  startTime: ClockTime;
  durationHours: number;
  /** The amount as typed. */
  pay: string;
  payType: PayType;
  workersNeeded: number;
  place: Place;
  address: string;
  point: Coordinates | null;
  arrivalNotes: string;
  invitedWorkerIds: string[];
}

export type ValidJobFormValues = Omit<JobFormValues, 'pay'> & { payCents: number };

/** `place` is the form's current place, which gives the date limits and the currency. */
export function createJobFormSchema(
  t: TFunction,
  locale: string,
  place: Place,
): z.ZodType<ValidJobFormValues, z.ZodTypeDef, JobFormValues> {
  const today = getToday(place.timeZone);
  const lastDate = addCalendarDays(today, MAX_DAYS_AHEAD);
  const payLimits = {
    zero: formatMoney(0, place.currency, locale),
    max: formatMoney(LIMITS.payCents.max, place.currency, locale),
  };

  return z
    .object({
      title: createTextSchema(t, LIMITS.title.max).refine(
        (title) => countCodePoints(title) >= LIMITS.title.min,
        t('jobForm.errors.titleTooShort', { min: LIMITS.title.min }),
      ),
      description: createTextSchema(t, LIMITS.description.max),
      date: z
        .string()
        .refine((date) => date >= today, t('errors.fields.date_in_past'))
        .refine((date) => date <= lastDate, t('errors.fields.date_too_far')),
      startTime: z.string(),
      durationHours: z.number(),
      pay: z.string().transform((text, context) => {
        const pay = parsePayCents(text);
        if (pay.isValid) return pay.cents;
        context.addIssue({
          code: 'custom',
          message: t(`jobForm.errors.pay.${pay.error}`, payLimits),
        });
        return z.NEVER;
      }),
      payType: z.enum(['hourly', 'fixed']),
      workersNeeded: z.number(),
      place: z.custom<Place>(),
      address: createTextSchema(t, LIMITS.address.max).refine(
        Boolean,
        t('jobForm.errors.addressRequired'),
      ),
      point: z.custom<Coordinates | null>(),
      arrivalNotes: createTextSchema(t, LIMITS.arrivalNotes.max),
      invitedWorkerIds: z.array(z.string()),
    })
    .transform(({ pay, ...values }) => ({ ...values, payCents: pay }));
}
