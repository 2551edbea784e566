import { useImperativeHandle, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import type { OnboardingControl } from '../../lib/hooks/useOnboardingForm';
import { LegalLinks } from '../auth/LegalLinks';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Divider } from '../ui/Divider';
import { FieldError } from '../ui/FieldError';
import { FormTextField } from '../ui/FormTextField';

interface DetailsStepProps {
  control: OnboardingControl;
  onNameSubmit: () => void;
  onTermsError: () => void;
}

export function DetailsStep({
  control,
  onNameSubmit,
  onTermsError,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation();
  const { field: terms, fieldState } = useController({ control, name: 'hasAcceptedTerms' });
  const termsError = fieldState.error?.message;
  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(terms.ref, () => ({ focus: onTermsError }));

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.details.nameLabel')}
        hint={t('auth.details.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onNameSubmit}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.details.phoneLabel')}
        hint={t('auth.details.phoneHint')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        maxLength={LIMITS.phone.max}
      />
      <Card variant="outlined" style={styles.termsCard}>
        <ChoiceRow
          role="checkbox"
          label={t('auth.details.termsLabel')}
          description={t('auth.details.termsDescription')}
          isChecked={terms.value}
          onPress={() => terms.onChange(!terms.value)}
        />
        {termsError !== undefined && (
          <View style={styles.termsError}>
            <FieldError message={termsError} />
          </View>
        )}
        <Divider />
        <LegalLinks />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
  termsError: { paddingBottom: spacing.sm },
  termsCard: { gap: 0, paddingTop: spacing.xs, paddingBottom: 0 },
});
