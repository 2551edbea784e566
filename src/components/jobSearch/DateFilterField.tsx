import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchCentre } from '../../context/JobSearchContext';
import { useDateFilterLabel } from '../../lib/hooks/useSearchLabels';
import { getToday } from '../../lib/utils/calendarDate';
import { DATE_PRESETS, type DatePreset, type JobFilters } from '../../lib/utils/jobFilters';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { DateRangeCalendar } from './DateRangeCalendar';

interface DateFilterFieldProps {
  value: JobFilters['dates'];
  onChange: (dates: JobFilters['dates']) => void;
}

export function DateFilterField({ value, onChange }: DateFilterFieldProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSearchCentre();
  const valueLabel = useDateFilterLabel(value);
  const range = typeof value === 'string' ? null : value;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function handlePresetPress(preset: DatePreset): void {
    setIsCalendarOpen(false);
    onChange(preset);
  }

  return (
    <Field
      label={t('jobs.filters.when')}
      hint={isCalendarOpen ? t('jobs.filters.pickDatesHint') : undefined}
    >
      <ChipGroup>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`jobs.filters.${preset}`)}
            isSelected={value === preset}
            onPress={() => handlePresetPress(preset)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label={range ? valueLabel : t('jobs.filters.pickDates')}
          isSelected={range !== null}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
      </ChipGroup>
      {isCalendarOpen && (
        <DateRangeCalendar range={range} today={getToday(timeZone)} onChange={onChange} />
      )}
    </Field>
  );
}
