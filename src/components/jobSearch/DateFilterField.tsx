import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchCentre } from '../../context/JobSearchContext';
import { useDateFilterLabel } from '../../lib/hooks/useSearchLabels';
import { getToday } from '../../lib/utils/calendarDate';
import { DATE_PRESETS, type JobFilters } from '../../lib/utils/jobFilters';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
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
  const rangeLabel = range ? valueLabel : t('jobs.filters.pickDates');
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);

  return (
    <Field label={t('jobs.filters.when')}>
      <ChipGroup>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`jobs.filters.${preset}`)}
            isSelected={value === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label={rangeLabel}
          isSelected={range !== null}
          onPress={() => setIsCalendarVisible(true)}
        />
      </ChipGroup>
      <Sheet
        isVisible={isCalendarVisible}
        onClose={() => setIsCalendarVisible(false)}
        title={rangeLabel}
        footer={<Button label={t('common.done')} onPress={() => setIsCalendarVisible(false)} />}
      >
        <AppText variant="small" color="textMuted">
          {t('jobs.filters.pickDatesHint')}
        </AppText>
        <DateRangeCalendar range={range} today={getToday(timeZone)} onChange={onChange} />
      </Sheet>
    </Field>
  );
}
