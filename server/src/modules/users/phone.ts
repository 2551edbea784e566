import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { createFieldError } from '../../http/errors.ts';

/** Returns `text` in E.164 form. A number without a calling code is read in `countryCode`. */
export function parsePhone(text: string, countryCode: string): string {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phone = parsePhoneNumberFromString(text, defaultCountry);
  if (!phone?.isValid()) {
    throw createFieldError(
      'phone',
      'phone_invalid',
      `must be a valid number in ${countryCode}, or start with a calling code`,
    );
  }
  return phone.number;
}
