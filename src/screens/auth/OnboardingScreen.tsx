import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AreaStep } from '../../components/onboarding/AreaStep';
import { DetailsStep } from '../../components/onboarding/DetailsStep';
import { RoleStep } from '../../components/onboarding/RoleStep';
import { StepHeader } from '../../components/onboarding/StepHeader';
import { SubmitButton } from '../../components/query/SubmitButton';
import { AppText } from '../../components/ui/AppText';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { FormScreen } from '../../components/ui/FormScreen';
import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { useOnboardingForm } from '../../lib/hooks/useOnboardingForm';
import { ONBOARDING_STEPS } from '../../lib/utils/onboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { control, step, stepIndex, mutation, submitStep, openPreviousStep, focusPhone } =
    useOnboardingForm();
  const [isLeaveDialogVisible, setIsLeaveDialogVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isFirstStep = stepIndex === 0;
  useBackHandler(!isFirstStep, openPreviousStep);

  function scrollToTerms(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollToEnd();
  }

  return (
    <FormScreen
      // Each step starts scrolled to the top.
      key={step.name}
      background="surface"
      scrollRef={scrollRef}
      header={
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={ONBOARDING_STEPS.length}
          onBack={isFirstStep ? () => setIsLeaveDialogVisible(true) : openPreviousStep}
        />
      }
      footer={
        <SubmitButton
          label={step.name === 'area' ? t('auth.area.finish') : t('common.continue')}
          mutation={mutation}
          onPress={() => void submitStep()}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          {t(`auth.${step.name}.title`)}
        </AppText>
        <AppText color="textMuted">{t(`auth.${step.name}.subtitle`)}</AppText>
      </View>
      {step.name === 'role' && <RoleStep control={control} />}
      {step.name === 'details' && (
        <DetailsStep control={control} onNameSubmit={focusPhone} onTermsError={scrollToTerms} />
      )}
      {step.name === 'area' && (
        <AreaStep
          control={control}
          onHomePlaceError={() => scrollRef.current?.scrollTo({ y: 0 })}
        />
      )}
      <ConfirmDialog
        isVisible={isLeaveDialogVisible}
        title={t('auth.leave.title')}
        message={t('auth.leave.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => void signOut()}
        onCancel={() => setIsLeaveDialogVisible(false)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.md },
});
