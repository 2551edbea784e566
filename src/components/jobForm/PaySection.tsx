import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import { Field } from '../ui/Field';
import { SectionCard } from '../ui/SectionCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stepper } from '../ui/Stepper';
import { FieldPair } from './FieldPair';
import type { JobFormControlProps } from './jobFormControl';
import { PayField } from './PayField';
import { PayTotal } from './PayTotal';

const PAY_TYPES = ['hourly', 'fixed'] as const;

interface PaySectionProps extends JobFormControlProps {
  /** Handles the pay field's return key. */
  onNext?: () => void;
}

export function PaySection({ control, onNext }: PaySectionProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWatch({ control, name: 'place' });
  const { field: payType } = useController({ control, name: 'payType' });
  const { field: workersNeeded } = useController({ control, name: 'workersNeeded' });
  const { errors } = useFormState({ control, name: ['pay', 'payType', 'workersNeeded'] });

  return (
    <SectionCard title={t('jobForm.pay')} icon="cash">
      <Field error={errors.payType?.message}>
        <SegmentedControl
          label={t('jobForm.payType')}
          options={PAY_TYPES.map((value) => ({ value, label: t(`jobForm.payTypes.${value}`) }))}
          value={payType.value}
          onChange={payType.onChange}
        />
      </Field>
      <FieldPair firstError={errors.pay?.message} secondError={errors.workersNeeded?.message}>
        <PayField control={control} currency={currency} payType={payType.value} onNext={onNext} />
        <Stepper
          {...LIMITS.workersNeeded}
          label={t('jobForm.workers')}
          value={workersNeeded.value}
          onChange={workersNeeded.onChange}
        />
      </FieldPair>
      <PayTotal control={control} currency={currency} />
    </SectionCard>
  );
}
