import { LIMITS } from '../../constants/limits';
import { memoizeFunction } from './memoize';

export type PayError = 'required' | 'notANumber' | 'notPositive' | 'tooManyDecimals' | 'tooLarge';

type ParsedPay = { isValid: true; cents: number } | { isValid: false; error: PayError };

interface PayTerms {
  payCents: number;
  payType: 'hourly' | 'fixed';
  durationHours: number;
}

// Each pattern captures the whole part and the decimal part. A phone's keypad offers "." or ","
// according to its region, not the app's language, so both are accepted in either language.
const AMOUNT_PATTERNS = [
  // 1,200 and 1,200.50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  // 1.200,50. The comma is required so that 25.505 is rejected instead of read as 25505.
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
  // 25, 25.5 and 25,50
  /^(\d*)(?:[.,](\d*))?$/,
];

/** Converts typed pay to integer cents without floating-point arithmetic. */
export function parsePayCents(text: string): ParsedPay {
  const amountText = text.replace(/^\s*[$€£]|[$€£]\s*$/, '').trim();
  if (amountText === '') return { isValid: false, error: 'required' };

  const isNegative = amountText.startsWith('-');
  const unsignedText = isNegative ? amountText.slice(1) : amountText;
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) return { isValid: false, error: 'notANumber' };

  const [, wholePart = '', decimalPart = ''] = match;
  if (decimalPart.length > 2) return { isValid: false, error: 'tooManyDecimals' };

  const cents = Number(wholePart.replace(/[.,]/g, '') + decimalPart.padEnd(2, '0'));
  if (isNegative || cents === 0) return { isValid: false, error: 'notPositive' };
  if (cents > LIMITS.payCents.max) return { isValid: false, error: 'tooLarge' };
  return { isValid: true, cents };
}

function getFractionDigitCount(cents: number): number {
  return cents % 100 === 0 ? 0 : 2;
}

/** Returns the text that a pay field starts with: "25" or "25.50". */
export function formatPayInput(cents: number): string {
  return (cents / 100).toFixed(getFractionDigitCount(cents));
}

// Constructing an Intl.NumberFormat is slow on Hermes, and lists call formatMoney for every row.
const getMoneyFormatter = memoizeFunction(
  (locale: string, currency: string, fractionDigitCount: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }),
);

/** Omits the decimals of a whole amount: "$25", but "$25.50". */
export function formatMoney(cents: number, currency: string, locale: string): string {
  // Locales such as es-MX write "USD 25", and Hermes on Android ignores
  // currencyDisplay: 'narrowSymbol'.
  const moneyLocale = currency === 'USD' ? 'en-US' : locale;
  return getMoneyFormatter(moneyLocale, currency, getFractionDigitCount(cents)).format(cents / 100);
}

export function getCurrencySymbol(currency: string, locale: string): string {
  // Hermes has no NumberFormat.formatToParts on iOS.
  return formatMoney(0, currency, locale).replace('0', '').trim();
}

/** Returns what one worker earns for the whole job. */
export function getWorkerTotalCents({ payCents, payType, durationHours }: PayTerms): number {
  return payType === 'hourly' ? Math.round(payCents * durationHours) : payCents;
}

/** Returns what the employer pays all workers. Fixed pay is per person too. */
export function getEmployerTotalCents(terms: PayTerms & { workersNeeded: number }): number {
  return getWorkerTotalCents(terms) * terms.workersNeeded;
}
