import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/apiError';

/**
 * Returns a function that shows an API error's field errors on `form` and focuses the first one.
 * It returns false when no error belongs to a form field. `fieldAliases` maps an API field to a
 * form field that has another name.
 */
export function useServerFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldAliases: Partial<Record<string, FieldPath<Values>>> = {},
): (error: unknown) => boolean {
  const { t } = useTranslation();

  function isFormField(name: string): name is FieldPath<Values> {
    return name in form.getValues();
  }

  return function showFieldErrors(error) {
    if (!(error instanceof ApiError)) return false;

    let hasShownError = false;
    for (const [apiField, { code }] of Object.entries(error.fieldErrors)) {
      const name = fieldAliases[apiField] ?? apiField;
      if (!isFormField(name)) continue;

      const message = t([`errors.fields.${code}`, 'errors.fields.invalid']);
      form.setError(name, { type: 'server', message }, { shouldFocus: !hasShownError });
      hasShownError = true;
    }
    return hasShownError;
  };
}
