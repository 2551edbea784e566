import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useOnboardingForm } from '../../context/OnboardingFormContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { PublicPageLinks } from '../auth/PublicPageLinks';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Divider } from '../ui/Divider';
import { Field } from '../ui/Field';

export function TermsField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useOnboardingForm();
  const { field, fieldState } = useController({ control, name: 'hasAcceptedTerms' });

  return (
    <Field error={fieldState.error?.message}>
      <Card variant="outlined" style={[styles.card, fieldState.invalid && styles.invalidCard]}>
        <ChoiceRow
          role="checkbox"
          label={t('auth.details.termsLabel')}
          description={t('auth.details.termsDescription')}
          isChecked={field.value}
          onPress={() => field.onChange(!field.value)}
        />
        <Divider />
        <PublicPageLinks pages={['terms', 'privacy']} />
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingTop: spacing.xxs, paddingBottom: 0 },
  invalidCard: { borderColor: colors.danger },
}));
