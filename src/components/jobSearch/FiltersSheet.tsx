import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_JOB_FILTERS, type JobFilters } from '../../lib/utils/jobFilters';
import { CategoryPicker } from '../categories/CategoryPicker';
import { RadiusField } from '../jobs/RadiusField';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import { TextLink } from '../ui/TextLink';
import { DateFilterField } from './DateFilterField';

interface FiltersSheetProps {
  isVisible: boolean;
  draft: JobFilters;
  onDraftChange: (draft: JobFilters) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function FiltersSheet({
  isVisible,
  draft,
  onDraftChange,
  onSubmit,
  onClose,
}: FiltersSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('jobs.filters.title')}
      headerAction={
        <TextLink label={t('common.clear')} onPress={() => onDraftChange(DEFAULT_JOB_FILTERS)} />
      }
      footer={<Button label={t('jobs.filters.submit')} onPress={onSubmit} />}
    >
      <RadiusField
        value={draft.radiusKm}
        onChange={(radiusKm) => onDraftChange({ ...draft, radiusKm })}
      />
      <DateFilterField
        value={draft.dates}
        onChange={(dates) => onDraftChange({ ...draft, dates })}
      />
      <Field label={t('jobs.filters.categories')}>
        <CategoryPicker
          value={draft.categories}
          onChange={(categories) => onDraftChange({ ...draft, categories })}
        />
      </Field>
    </Sheet>
  );
}
