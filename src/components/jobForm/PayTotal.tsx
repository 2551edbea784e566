import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useFormat } from '../../lib/hooks/useFormat';
import { getEmployerTotalCents, getWorkerTotalCents, parsePayCents } from '../../lib/utils/money';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import type { JobFormControlProps } from './jobFormControl';

interface PayTotalProps extends JobFormControlProps {
  currency: string;
}

/** Renders nothing until the typed pay is valid. */
export function PayTotal({ control, currency }: PayTotalProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const styles = useStyles();
  const [payText, payType, durationHours, workersNeeded] = useWatch({
    control,
    name: ['pay', 'payType', 'durationHours', 'workersNeeded'],
  });

  const pay = parsePayCents(payText);
  if (!pay.isValid) return null;
  const terms = { payCents: pay.cents, payType, durationHours, workersNeeded };

  return (
    <Field hint={t('jobForm.paymentHint')}>
      <View accessible style={styles.total}>
        <View style={styles.text}>
          <AppText variant="label">{t('jobForm.total')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('jobForm.totalDetail', {
              count: workersNeeded,
              duration: t('format.hours', { count: durationHours }),
              amount: formatMoney(getWorkerTotalCents(terms), currency),
            })}
          </AppText>
        </View>
        <AppText variant="title" color="primary">
          {formatMoney(getEmployerTotalCents(terms), currency)}
        </AppText>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  text: { maxWidth: '100%' },
}));
