import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PayType } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { useLanguage } from '../../lib/hooks/useLanguage';
import { getCurrencySymbol } from '../../lib/utils/money';
import { TextField } from '../ui/TextField';
import type { JobFormControlProps } from './jobFormControl';

interface PayFieldProps extends JobFormControlProps {
  currency: string;
  payType: PayType;
  /** Moves on to the next required field. Without it, the return key closes the keyboard. */
  onNext?: () => void;
}

/** The field is too narrow for its error message, which the enclosing FieldPair shows. */
export function PayField({ control, currency, payType, onNext }: PayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLanguage();
  const { getPaySuffix } = useJobText();
  const { field, fieldState } = useController({ control, name: 'pay' });

  return (
    <TextField
      label={t('jobForm.perPerson')}
      aria-label={t('jobForm.payPerPerson')}
      accessibilityHint={fieldState.error?.message}
      prefix={getCurrencySymbol(currency, locale)}
      suffix={getPaySuffix({ payType })}
      inputMode="decimal"
      autoComplete="off"
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      isInvalid={fieldState.invalid}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
