import { useRef, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { TermsField } from '../../components/onboarding/TermsField';
import { NameAndPhoneFields } from '../../components/profile/NameAndPhoneFields';
import { Button } from '../../components/ui/Button';
import { useOnboardingForm } from '../../context/OnboardingFormContext';
import type { OnboardingFormValues } from '../../lib/utils/onboarding';
import type { RootScreenProps } from '../../navigation/types';

export function OnboardingDetailsScreen({
  navigation,
}: RootScreenProps<'OnboardingDetails'>): ReactElement {
  const { t } = useTranslation();
  const form = useOnboardingForm();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function handleValidation(errors: FieldErrors<OnboardingFormValues>): void {
    // A submit validates the whole form, but the home area is the next step's question.
    form.clearErrors('homePlace');
    if (errors.displayName || errors.phone) return;

    Keyboard.dismiss();
    if (errors.hasAcceptedTerms) {
      // The end of the content includes the error only after the next layout.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    } else {
      navigation.navigate('OnboardingArea');
    }
  }

  function submitForm(): void {
    void form.handleSubmit(() => handleValidation({}), handleValidation)();
  }

  return (
    <OnboardingStep
      name="details"
      scrollRef={scrollRef}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <NameAndPhoneFields />
      <TermsField />
    </OnboardingStep>
  );
}
