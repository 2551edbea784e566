import { useTranslation } from 'react-i18next';

import type { WorkRecordEntry, WorkRecordMonth } from '../api/models';
import { useDisplayName } from './useDisplayName';
import { useFormat } from './useFormat';
import { useJobText } from './useJobText';

interface WorkRecordText {
  /** "January 2027" */
  formatMonthTitle: (month: WorkRecordMonth) => string;
  /** "$1,240", or "$1,240 + CA$90" when the month has several currencies */
  formatTotalPay: (month: WorkRecordMonth) => string;
  /** The plain text of one job, for sharing. */
  describeEntry: (entry: WorkRecordEntry) => string;
  /** The plain text of a month's totals and jobs, for sharing. */
  describeMonth: (month: WorkRecordMonth) => string;
}

export function useWorkRecordText(): WorkRecordText {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatMoney } = useFormat();
  const jobText = useJobText();
  const getDisplayName = useDisplayName();

  function formatMonthTitle({ month }: WorkRecordMonth): string {
    // Spanish month names are lowercase.
    const title = formatDate(`${month}-01`, 'longMonthYear');
    return title.charAt(0).toUpperCase() + title.slice(1);
  }

  function formatTotalPay({ totalPay, entries }: WorkRecordMonth): string {
    const currencies = [...new Set(entries.map((entry) => entry.job.currency))];
    return currencies
      .map((currency) => {
        const total = totalPay.find((pay) => pay.currency === currency);
        return formatMoney(total?.agreedPayCents ?? 0, currency);
      })
      .join(' + ');
  }

  function describeEntry(entry: WorkRecordEntry): string {
    const { job } = entry;
    const total = formatMoney(entry.agreedPayCents, job.currency);
    const amount = job.payType === 'hourly' ? `${total} (${jobText.formatPay(job)})` : total;
    const date = formatDate(job.date, 'monthDayYear');
    const lines = [
      jobText.getTitle(job),
      `${date} · ${formatTime(job.startTime)} · ${jobText.formatDuration(job)}`,
      entry.placeLabel,
      t('workRecord.share.employer', { name: getDisplayName(entry.employer) }),
      t('workRecord.share.pay', { amount }),
    ];
    if (entry.wasEndedEarly) lines.push(t('workRecord.endedEarly'));
    return lines.join('\n');
  }

  function describeMonth(month: WorkRecordMonth): string {
    const totals = t('workRecord.share.totals', {
      count: month.jobCount,
      hours: t('format.hours', { count: month.totalHours }),
      amount: formatTotalPay(month),
    });
    const summary = `${formatMonthTitle(month)}\n${totals}`;
    return [summary, ...month.entries.map(describeEntry)].join('\n\n');
  }

  return { formatMonthTitle, formatTotalPay, describeEntry, describeMonth };
}
