import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { useFormat } from '../../lib/hooks/useFormat';
import { useJobText } from '../../lib/hooks/useJobText';
import { useToday } from '../../lib/hooks/useToday';
import type { CalendarDate } from '../../lib/utils/calendarDate';
import { getUpcomingStartTime } from '../../lib/utils/jobFormValues';
import { SectionCard } from '../ui/SectionCard';
import { SelectField } from '../ui/SelectField';
import { Stepper } from '../ui/Stepper';
import { DateField } from './DateField';
import { DateTimePickerTrigger } from './DateTimePickerTrigger';
import { FieldPair } from './FieldPair';
import type { JobFormControlProps } from './jobFormControl';

export function ScheduleSection({ control }: JobFormControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { formatTimeRange } = useJobText();
  const { timeZone } = useWatch({ control, name: 'place' });
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: startTime, fieldState: startTimeState } = useController({
    control,
    name: 'startTime',
  });
  const { field: duration, fieldState: durationState } = useController({
    control,
    name: 'durationHours',
  });
  const today = useToday(timeZone);
  const timeRange = formatTimeRange({ startTime: startTime.value, durationHours: duration.value });

  function handleDateChange(newDate: CalendarDate): void {
    date.onChange(newDate);
    if (newDate === today) startTime.onChange(getUpcomingStartTime(startTime.value, timeZone));
  }

  return (
    <SectionCard title={t('jobForm.when')} icon="time">
      <DateField
        value={date.value}
        today={today}
        error={dateState.error?.message}
        onChange={handleDateChange}
      />
      <FieldPair
        firstError={startTimeState.error?.message}
        secondError={durationState.error?.message}
        hint={`${formatDate(date.value, 'weekdayMonthDay')} · ${timeRange}`}
      >
        <DateTimePickerTrigger
          mode="time"
          title={t('jobForm.startTime')}
          value={startTime.value}
          onChange={startTime.onChange}
        >
          {(openPicker) => (
            <SelectField
              label={t('jobForm.startTime')}
              value={formatTime(startTime.value)}
              onPress={openPicker}
            />
          )}
        </DateTimePickerTrigger>
        <Stepper
          {...LIMITS.durationHours}
          label={t('jobForm.hours')}
          value={duration.value}
          onChange={duration.onChange}
        />
      </FieldPair>
    </SectionCard>
  );
}
