import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { CATEGORIES } from '../../constants/categories';
import { LIMITS } from '../../constants/limits';
import type { Category, Me, MeUpdate, Place, SpokenLanguage } from '../api/models';
import { createTextSchema } from './textSchema';

/** Rejects a number without its area code. The server applies the rules of the home area's country. */
const MIN_PHONE_DIGIT_COUNT = 8;

export interface NameAndPhone {
  displayName: string;
  phone: string;
}

export interface ProfileFormValues extends NameAndPhone {
  homePlace: Pick<Place, 'id' | 'label'>;
  bio: string;
  skills: Category[];
  yearsExperience: string;
  languages: SpokenLanguage[];
}

export function createNameAndPhoneShape(
  t: TFunction,
): Record<keyof NameAndPhone, z.ZodType<string>> {
  return {
    displayName: createTextSchema(t, LIMITS.displayName.max).refine(
      Boolean,
      t('profile.fields.nameRequired'),
    ),
    phone: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
        t('errors.fields.phone_invalid'),
      ),
  };
}

export function createProfileSchema(t: TFunction): z.ZodType<ProfileFormValues> {
  return z.object({
    ...createNameAndPhoneShape(t),
    homePlace: z.object({ id: z.string(), label: z.string() }),
    bio: createTextSchema(t, LIMITS.bio.max),
    skills: z.array(z.enum(CATEGORIES)),
    yearsExperience: z
      .string()
      .trim()
      .refine(
        (text) => /^\d*$/.test(text) && Number(text) <= LIMITS.yearsExperience.max,
        t('profile.edit.yearsInvalid', { max: LIMITS.yearsExperience.max }),
      ),
    languages: z.array(z.custom<SpokenLanguage>()),
  });
}

export function toProfileFormValues(me: Me): ProfileFormValues {
  return {
    displayName: me.displayName,
    phone: me.phone ?? '',
    homePlace: { id: me.homePlaceId, label: me.homeLabel },
    bio: me.bio ?? '',
    skills: me.skills,
    yearsExperience: me.yearsExperience?.toString() ?? '',
    languages: me.languages,
  };
}

export function toMeUpdate(values: ProfileFormValues): MeUpdate {
  return {
    displayName: values.displayName,
    phone: values.phone || null,
    homePlaceId: values.homePlace.id,
    bio: values.bio || null,
    skills: values.skills,
    yearsExperience: values.yearsExperience === '' ? null : Number(values.yearsExperience),
    languages: values.languages,
  };
}
