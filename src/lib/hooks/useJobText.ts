import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../api/models';
import { addClockHours, type CalendarDate } from '../utils/calendarDate';
import {
  getJobDescription,
  getJobTitle,
  type DescribedJob,
  type TitledJob,
} from '../utils/jobText';
import { getWorkerTotalCents } from '../utils/money';
import { useFormat } from './useFormat';

type JobPay = Pick<Job, 'payCents' | 'payType' | 'currency'>;
type JobStart = Pick<Job, 'date' | 'startTime'>;

export interface JobText {
  getTitle: (job: TitledJob) => string;
  getDescription: (job: DescribedJob) => string;
  /** "Jan 15 · Help with a move". The date comes first so that truncation keeps it. */
  formatDatedTitle: (job: TitledJob & Pick<Job, 'date'>) => string;
  /** "$25" */
  formatPayAmount: (job: JobPay) => string;
  /** "/hr", or an empty string for fixed pay */
  getPaySuffix: (job: Pick<Job, 'payType'>) => string;
  /** "$25/hr" or "$140" */
  formatPay: (job: JobPay) => string;
  /** "$100 total", or "per person" for fixed pay */
  formatPayTotal: (job: JobPay & Pick<Job, 'durationHours'>) => string;
  /** "4 hours" */
  formatDuration: (job: Pick<Job, 'durationHours'>) => string;
  /** "Tomorrow, Fri, Jan 15" or "Mon, Jan 18" */
  formatDay: (job: Pick<Job, 'date'>, today: CalendarDate) => string;
  /** "8:00 AM to 12:00 PM" */
  formatTimeRange: (job: Pick<Job, 'startTime' | 'durationHours'>) => string;
  /** "Fri, Jan 15 · 8:00 AM" */
  formatSchedule: (job: JobStart) => string;
  /** "Tomorrow, Jan 15 · 8:00 AM" or "Mon, Jan 18 · 8:00 AM" */
  formatRelativeSchedule: (job: JobStart, today: CalendarDate) => string;
  /** "Fri, Jan 15 · 8:00 AM · $25/hr" */
  formatSummary: (job: JobStart & JobPay) => string;
}

/** Returns functions that describe a job in the reader's language. */
export function useJobText(): JobText {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatRelativeDay, formatMoney } = useFormat();

  return useMemo(() => {
    const jobText: JobText = {
      getTitle: (job) => getJobTitle(t, job),
      getDescription: (job) => getJobDescription(t, job),
      formatDatedTitle: (job) => `${formatDate(job.date, 'monthDay')} · ${getJobTitle(t, job)}`,
      formatPayAmount: (job) => formatMoney(job.payCents, job.currency),
      getPaySuffix: (job) => (job.payType === 'hourly' ? t('format.hourlySuffix') : ''),
      formatPay: (job) => jobText.formatPayAmount(job) + jobText.getPaySuffix(job),
      formatPayTotal: (job) =>
        job.payType === 'hourly'
          ? t('format.total', { amount: formatMoney(getWorkerTotalCents(job), job.currency) })
          : t('format.perPerson'),
      formatDuration: (job) => t('format.hours', { count: job.durationHours }),
      formatDay: (job, today) => {
        const relativeDay = formatRelativeDay(job.date, today);
        const date = formatDate(job.date, 'weekdayMonthDay');
        return relativeDay ? `${relativeDay}, ${date}` : date;
      },
      formatTimeRange: (job) =>
        t('format.timeRange', {
          start: formatTime(job.startTime),
          end: formatTime(addClockHours(job.startTime, job.durationHours)),
        }),
      formatSchedule: (job) =>
        `${formatDate(job.date, 'weekdayMonthDay')} · ${formatTime(job.startTime)}`,
      formatRelativeSchedule: (job, today) => {
        const relativeDay = formatRelativeDay(job.date, today);
        if (!relativeDay) return jobText.formatSchedule(job);
        return `${relativeDay}, ${formatDate(job.date, 'monthDay')} · ${formatTime(job.startTime)}`;
      },
      formatSummary: (job) => `${jobText.formatSchedule(job)} · ${jobText.formatPay(job)}`,
    };
    return jobText;
  }, [t, formatDate, formatTime, formatRelativeDay, formatMoney]);
}
