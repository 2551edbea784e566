import type { ReactElement } from 'react';

import { useFormat } from '../../lib/hooks/useFormat';
import type { CalendarDate } from '../../lib/utils/calendarDate';
import { SectionHeader } from '../ui/SectionHeader';

interface DateHeaderProps {
  date: CalendarDate;
  /** Today in the time zone of the section's jobs. */
  today: CalendarDate;
}

export function DateHeader({ date, today }: DateHeaderProps): ReactElement {
  const { formatDate, formatRelativeDay } = useFormat();
  const dateText = formatDate(date, 'weekdayMonthDay');
  const relativeDay = formatRelativeDay(date, today);

  return relativeDay ? (
    <SectionHeader title={relativeDay} detail={dateText} />
  ) : (
    <SectionHeader title={dateText} />
  );
}
