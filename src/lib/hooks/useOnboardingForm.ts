import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOnboardingSession } from '../../context/SessionContext';
import {
  createOnboardingSchema,
  ONBOARDING_STEPS,
  toOnboardingInput,
  type OnboardingFormValues,
  type OnboardingStep,
  type ValidOnboardingValues,
} from '../utils/onboarding';
import { useCompleteOnboarding } from './useAuth';
import { useLanguage } from './useLanguage';
import { useServerFieldErrors } from './useServerFieldErrors';

export type OnboardingControl = Control<OnboardingFormValues, unknown, ValidOnboardingValues>;

interface OnboardingForm {
  control: OnboardingControl;
  step: OnboardingStep;
  stepIndex: number;
  mutation: ReturnType<typeof useCompleteOnboarding>;
  /** Validates the current step, then opens the next one or creates the account. */
  submitStep: () => Promise<void>;
  openPreviousStep: () => void;
  focusPhone: () => void;
}

export function useOnboardingForm(): OnboardingForm {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { suggestedDisplayName } = useOnboardingSession();
  const mutation = useCompleteOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useForm<OnboardingFormValues, unknown, ValidOnboardingValues>({
    resolver: standardSchemaResolver(createOnboardingSchema(t)),
    // The default revalidates only after a submit, which the first two steps never perform.
    mode: 'onChange',
    defaultValues: {
      roleChoice: 'worker',
      displayName: suggestedDisplayName ?? '',
      phone: '',
      hasAcceptedTerms: false,
      homePlace: null,
      isListedInDirectory: true,
    },
  });
  const showFieldErrors = useServerFieldErrors(form, { homePlaceId: 'homePlace' });
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];
  const openPreviousStep = useCallback(() => setStepIndex(stepIndex - 1), [stepIndex]);

  function openStepWithError(serverError: Error): void {
    showFieldErrors(serverError);
    const invalidStepIndex = ONBOARDING_STEPS.findIndex(({ fields }) =>
      fields.some((field) => form.getFieldState(field).invalid),
    );
    if (invalidStepIndex !== -1) setStepIndex(invalidStepIndex);
  }

  function submitAccount(values: ValidOnboardingValues): void {
    mutation.mutate(toOnboardingInput(values, language), { onError: openStepWithError });
  }

  async function submitStep(): Promise<void> {
    if (stepIndex === ONBOARDING_STEPS.length - 1) {
      await form.handleSubmit(submitAccount)();
    } else if (await form.trigger(step.fields, { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  return {
    control: form.control,
    step,
    stepIndex,
    mutation,
    submitStep,
    openPreviousStep,
    focusPhone: () => form.setFocus('phone'),
  };
}
