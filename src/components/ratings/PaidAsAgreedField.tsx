import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface PaidAsAgreedFieldProps {
  /** Null while the question is unanswered. */
  value: boolean | null;
  onChange: (wasPaidAsAgreed: boolean) => void;
}

export function PaidAsAgreedField({ value, onChange }: PaidAsAgreedFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderOption(answer: boolean, label: string): ReactElement {
    const isSelected = value === answer;
    return (
      <ScalePressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(answer)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        {isSelected && <Icon name="checkmark-circle" color="primary" />}
        <AppText variant="button" color={isSelected ? 'primary' : 'text'}>
          {label}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <Field label={t('ratings.paidAsAgreed')}>
      <View role="radiogroup" aria-label={t('ratings.paidAsAgreed')} style={styles.options}>
        {renderOption(true, t('ratings.yes'))}
        {renderOption(false, t('ratings.no'))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
