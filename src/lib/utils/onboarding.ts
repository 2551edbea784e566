import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { LIMITS } from '../../constants/limits';
import type { Locale, OnboardingInput, Place, Role } from '../api/models';
import { createTextSchema } from './textSchema';

export const ONBOARDING_STEPS = [
  { name: 'role', fields: ['roleChoice'] },
  { name: 'details', fields: ['displayName', 'phone', 'hasAcceptedTerms'] },
  { name: 'area', fields: ['homePlace', 'isListedInDirectory'] },
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type RoleChoice = Role | 'both';

export interface OnboardingFormValues {
  roleChoice: RoleChoice;
  displayName: string;
  phone: string;
  hasAcceptedTerms: boolean;
  homePlace: Place | null;
  isListedInDirectory: boolean;
}

export type ValidOnboardingValues = OnboardingFormValues & { homePlace: Place };

export function createOnboardingSchema(
  t: TFunction,
): z.ZodType<ValidOnboardingValues, z.ZodTypeDef, OnboardingFormValues> {
  return z.object({
    roleChoice: z.enum(['worker', 'employer', 'both']),
    displayName: createTextSchema(t, LIMITS.displayName.max).refine(
      Boolean,
      t('auth.details.nameRequired'),
    ),
    // The server validates the number, by the rules of the home area's country.
    phone: z.string().trim(),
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
