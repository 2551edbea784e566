import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import type { NameAndPhone } from '../../lib/utils/profileForm';
import { FormTextField } from '../ui/FormTextField';

/** Edits `displayName` and `phone` of the nearest FormProvider's form. */
export function NameAndPhoneFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<NameAndPhone>();

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.fields.name')}
        hint={t('profile.fields.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('profile.fields.phone')}
        hint={t('profile.fields.phoneHint')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        maxLength={LIMITS.phone.max}
      />
    </>
  );
}
