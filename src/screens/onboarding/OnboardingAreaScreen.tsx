import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { LocationCard } from '../../components/onboarding/LocationCard';
import { NearbyJobsIllustration } from '../../components/onboarding/NearbyJobsIllustration';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { HomeAreaField } from '../../components/profile/HomeAreaField';
import { SubmitButton } from '../../components/query/SubmitButton';
import { useOnboardingForm } from '../../context/OnboardingFormContext';
import { useCompleteOnboarding } from '../../lib/hooks/useAuth';
import { useIsShortWindow } from '../../lib/hooks/useIsShortWindow';
import { useServerFieldErrors } from '../../lib/hooks/useServerFieldErrors';
import type { ValidOnboardingValues } from '../../lib/utils/onboarding';
import type { RootScreenProps } from '../../navigation/types';

export function OnboardingAreaScreen({
  navigation,
}: RootScreenProps<'OnboardingArea'>): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const form = useOnboardingForm();
  const completeOnboarding = useCompleteOnboarding();
  const showFieldErrors = useServerFieldErrors(form, { homePlaceId: 'homePlace' });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function handleServerError(error: Error): void {
    showFieldErrors(error);
    if (form.getFieldState('displayName').invalid || form.getFieldState('phone').invalid) {
      navigation.popTo('OnboardingDetails');
    }
  }

  function createAccount(values: ValidOnboardingValues): void {
    completeOnboarding.mutate(values, { onError: handleServerError });
  }

  function submitForm(): void {
    void form.handleSubmit(createAccount, () => scrollRef.current?.scrollTo({ y: 0 }))();
  }

  return (
    <OnboardingStep
      name="area"
      scrollRef={scrollRef}
      footer={
        <SubmitButton
          label={t('auth.area.finish')}
          mutation={completeOnboarding}
          onPress={submitForm}
        />
      }
    >
      {!isShortWindow && <NearbyJobsIllustration />}
      <HomeAreaField />
      <LocationCard />
    </OnboardingStep>
  );
}
