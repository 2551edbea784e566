import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/apiError';

/** Returns a function that describes any error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t('errors.unknown');

      const [fieldError] = Object.values(error.fieldErrors);
      // The second key of each pair covers a code that a newer server has added.
      if (fieldError) return t([`errors.fields.${fieldError.code}`, 'errors.fields.invalid']);
      if (error.code !== 'rate_limited' || error.retryAfterSeconds === undefined) {
        return t([`errors.codes.${error.code}`, 'errors.unknown']);
      }

      const minuteCount = Math.max(Math.ceil(error.retryAfterSeconds / 60), 1);
      return minuteCount < 60
        ? t('errors.retryInMinutes', { count: minuteCount })
        : t('errors.retryInHours', { count: Math.ceil(minuteCount / 60) });
    },
    [t],
  );
}
