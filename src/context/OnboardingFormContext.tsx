import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createOnboardingSchema,
  type OnboardingFormValues,
  type ValidOnboardingValues,
} from '../lib/utils/onboarding';
import { useOnboardingSession } from './SessionContext';

type OnboardingForm = UseFormReturn<OnboardingFormValues, unknown, ValidOnboardingValues>;

/** Holds one form for all the steps, so that going back a step loses no answer. */
export function OnboardingFormProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { suggestedDisplayName } = useOnboardingSession();
  const form: OnboardingForm = useForm({
    resolver: standardSchemaResolver(createOnboardingSchema(t)),
    defaultValues: {
      roleChoice: 'worker',
      displayName: suggestedDisplayName ?? '',
      phone: '',
      hasAcceptedTerms: false,
      homePlace: null,
      isListedInDirectory: true,
    },
  });

  return <FormProvider {...form}>{children}</FormProvider>;
}

export function useOnboardingForm(): OnboardingForm {
  return useFormContext();
}
