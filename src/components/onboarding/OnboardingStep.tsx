import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { FormScreen } from '../ui/FormScreen';
import { ProgressBar } from '../ui/ProgressBar';
import { StackHeader } from '../ui/StackHeader';

const STEP_NAMES = ['role', 'details', 'area'] as const;

interface OnboardingStepProps extends Pick<
  ComponentProps<typeof FormScreen>,
  'footer' | 'scrollRef' | 'children'
> {
  name: (typeof STEP_NAMES)[number];
  /** Defaults to opening the previous step. */
  onBack?: () => void;
}

/** The frame of an onboarding screen: its progress, its title and its fixed button. */
export function OnboardingStep({
  name,
  onBack,
  children,
  ...formScreenProps
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  const progressLabel = t('auth.step', { stepNumber, stepCount: STEP_NAMES.length });

  const header = (
    <StackHeader onBack={onBack}>
      <View style={styles.progress}>
        <ProgressBar progress={stepNumber / STEP_NAMES.length} label={progressLabel} />
        <AppText aria-hidden variant="small" color="textMuted">
          {progressLabel}
        </AppText>
      </View>
    </StackHeader>
  );

  return (
    <FormScreen background="surface" header={header} {...formScreenProps}>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {t(`auth.${name}.title`)}
          </AppText>
          <AppText color="textMuted">{t(`auth.${name}.subtitle`)}</AppText>
        </View>
        {children}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { gap: spacing.lg },
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
});
