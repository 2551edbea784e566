import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import type { JobFormControlProps } from './jobFormControl';

export function ArrivalSection({ control }: JobFormControlProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <FormTextField
        control={control}
        name="arrivalNotes"
        label={t('jobForm.arrivalNotes')}
        placeholder={t('jobForm.arrivalNotesPlaceholder')}
        hint={t('jobForm.privateFieldHint')}
        maxCodePoints={LIMITS.arrivalNotes.max}
        multiline
      />
    </Card>
  );
}
