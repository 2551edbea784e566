import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { Locale, OnboardingInput, Place } from '../api/models';
import { createNameAndPhoneShape, type NameAndPhone } from './profileForm';

export const ROLE_CHOICES = ['worker', 'employer', 'both'] as const;

export type RoleChoice = (typeof ROLE_CHOICES)[number];

export interface OnboardingFormValues extends NameAndPhone {
  roleChoice: RoleChoice;
  hasAcceptedTerms: boolean;
  homePlace: Place | null;
  isListedInDirectory: boolean;
}

export type ValidOnboardingValues = OnboardingFormValues & { homePlace: Place };

export function createOnboardingSchema(
  t: TFunction,
): z.ZodType<ValidOnboardingValues, z.ZodTypeDef, OnboardingFormValues> {
  return z.object({
    ...createNameAndPhoneShape(t),
    roleChoice: z.enum(ROLE_CHOICES),
    hasAcceptedTerms: z.boolean().refine(Boolean, t('auth.details.termsRequired')),
    homePlace: z.custom<Place | null>().pipe(z.custom<Place>(Boolean, t('auth.area.homeRequired'))),
    isListedInDirectory: z.boolean(),
  });
}

export function toOnboardingInput(values: ValidOnboardingValues, locale: Locale): OnboardingInput {
  return {
    displayName: values.displayName,
    phone: values.phone || null,
    homePlaceId: values.homePlace.id,
    roles: values.roleChoice === 'both' ? ['worker', 'employer'] : [values.roleChoice],
    hasAcceptedTerms: true,
    locale,
    // An employer is not shown the switch, and so has not agreed to a listing as a worker later.
    isListedInDirectory: values.roleChoice !== 'employer' && values.isListedInDirectory,
  };
}
