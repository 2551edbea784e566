import fc from 'fast-check';

import {
  formatMoney,
  formatPayInput,
  getCurrencySymbol,
  getEmployerTotalCents,
  getWorkerTotalCents,
  parsePayCents,
} from './money';

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 2000 };
const validCents = fc.integer({ min: 1, max: 10_000_000 });

describe('parsePayCents', () => {
  it.each([
    ['25', 2500],
    ['$25', 2500],
    [' $ 25 ', 2500],
    ['25.', 2500],
    ['25.5', 2550],
    ['25,50', 2550],
    ['19.99', 1999],
    ['.5', 50],
    ['0.01', 1],
    ['1,200', 120000],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    ['100000', 10000000],
    ['100,000.00', 10000000],
  ])('parses %p as %p cents', (text, cents) => {
    expect(parsePayCents(text)).toEqual({ isValid: true, cents });
  });

  it.each([
    ['', 'required'],
    [' $ ', 'required'],
    ['0', 'notPositive'],
    ['0.00', 'notPositive'],
    ['-5', 'notPositive'],
    ['25.505', 'tooManyDecimals'],
    ['0,505', 'tooManyDecimals'],
    ['100000.01', 'tooLarge'],
    ['abc', 'notANumber'],
    ['.', 'notANumber'],
    ['1e3', 'notANumber'],
    ['20-25', 'notANumber'],
    ['25 50', 'notANumber'],
    ['1,2,3', 'notANumber'],
  ])('rejects %p with the error %p', (text, error) => {
    expect(parsePayCents(text)).toEqual({ isValid: false, error });
  });

  it.each([
    ['a decimal point', (cents: number) => formatPayInput(cents)],
    ['a decimal comma', (cents: number) => formatPayInput(cents).replace('.', ',')],
    ['English currency format', (cents: number) => formatMoney(cents, 'USD', 'en-US')],
    ['Spanish currency format', (cents: number) => formatMoney(cents, 'USD', 'es-US')],
  ])('round-trips any valid amount written with %s', (_notation, formatCents) => {
    const property = fc.property(validCents, (cents) => {
      expect(parsePayCents(formatCents(cents))).toEqual({ isValid: true, cents });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns an error or an integer within the limits for any keypad input', () => {
    const keypadText = fc.stringMatching(/^[0-9.,$ -]{0,12}$/);
    const property = fc.property(keypadText, (text) => {
      const pay = parsePayCents(text);
      return !pay.isValid || (Number.isInteger(pay.cents) && pay.cents >= 1 && pay.cents <= 1e7);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatMoney', () => {
  it.each([
    [2500, 'USD', 'en-US', '$25'],
    [2550, 'USD', 'en-US', '$25.50'],
    [10000000, 'USD', 'en-US', '$100,000'],
    [120050, 'USD', 'es-US', '$1,200.50'],
    [2200, 'USD', 'es-MX', '$22'],
    [2500, 'CAD', 'en-US', 'CA$25'],
  ] as const)('formats %p cents of %s in %s as %p', (cents, currency, locale, expected) => {
    expect(formatMoney(cents, currency, locale)).toBe(expected);
  });
});

describe('getCurrencySymbol', () => {
  it.each([
    ['USD', 'es-US', '$'],
    ['EUR', 'en-US', '€'],
    ['MXN', 'es-US', 'MXN'],
    ['MXN', 'es-MX', '$'],
  ] as const)('returns the symbol of %s in %s', (currency, locale, expected) => {
    expect(getCurrencySymbol(currency, locale)).toBe(expected);
  });
});

describe('getWorkerTotalCents', () => {
  it.each([
    ['hourly', 2500, 4, 10000],
    ['hourly', 1999, 1.5, 2999],
    ['fixed', 14000, 5, 14000],
  ] as const)('totals %s pay of %p over %p hours', (payType, payCents, durationHours, expected) => {
    expect(getWorkerTotalCents({ payType, payCents, durationHours })).toBe(expected);
  });
});

describe('getEmployerTotalCents', () => {
  it.each([
    ['hourly', 30000],
    ['fixed', 7500],
  ] as const)('multiplies %s pay by workersNeeded', (payType, expected) => {
    const terms = { payType, payCents: 2500, durationHours: 4, workersNeeded: 3 };

    expect(getEmployerTotalCents(terms)).toBe(expected);
  });
});
