import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DAYS_AHEAD } from '../../constants/limits';
import { useFormat } from '../../lib/hooks/useFormat';
import { addCalendarDays, type CalendarDate } from '../../lib/utils/calendarDate';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { DateTimePickerTrigger } from './DateTimePickerTrigger';

interface DateFieldProps {
  value: CalendarDate;
  today: CalendarDate;
  error?: string;
  onChange: (date: CalendarDate) => void;
}

export function DateField({ value, today, error, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const tomorrow = addCalendarDays(today, 1);
  const isCustomDate = value !== today && value !== tomorrow;

  return (
    <Field error={error}>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('format.today')}
          isSelected={value === today}
          onPress={() => onChange(today)}
        />
        <Chip
          role="radio"
          label={t('format.tomorrow')}
          isSelected={value === tomorrow}
          onPress={() => onChange(tomorrow)}
        />
        <DateTimePickerTrigger
          mode="date"
          title={t('jobForm.date')}
          value={value}
          minimumDate={today}
          maximumDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
          onChange={onChange}
        >
          {(openPicker) => (
            <Chip
              role="radio"
              icon="calendar-outline"
              label={isCustomDate ? formatDate(value, 'monthDay') : t('jobForm.pickDate')}
              isSelected={isCustomDate}
              onPress={openPicker}
            />
          )}
        </DateTimePickerTrigger>
      </ChipGroup>
    </Field>
  );
}
