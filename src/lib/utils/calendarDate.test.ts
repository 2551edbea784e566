import {
  addCalendarDays,
  addClockHours,
  formatCalendarDate,
  formatClockTime,
  getCurrentTime,
  getRelativeDay,
  getToday,
  toCalendarDate,
} from './calendarDate';

describe('toCalendarDate', () => {
  it.each([
    [20, 30],
    [0, 30],
  ])('returns the local day of a date picked at %p:%p', (hour, minute) => {
    expect(toCalendarDate(new Date(2027, 0, 15, hour, minute))).toBe('2027-01-15');
  });
});

describe('getToday', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-16T01:00:00Z', '2027-01-15'],
    ['America/Los_Angeles', '2027-01-16T08:00:00Z', '2027-01-16'],
    ['Australia/Brisbane', '2027-01-14T14:30:00Z', '2027-01-15'],
  ])('returns the day in %s at %s', (timeZone, now, expected) => {
    expect(getToday(timeZone, new Date(now))).toBe(expected);
  });
});

describe('getCurrentTime', () => {
  it.each([
    ['2027-01-15T06:05:00Z', '00:05'],
    ['2027-01-15T23:30:00Z', '17:30'],
  ])('returns the time in Chicago at %s', (now, expected) => {
    expect(getCurrentTime('America/Chicago', new Date(now))).toBe(expected);
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-01-15', 90, '2027-04-15'],
  ])('moves %s by %p days', (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});

describe('addClockHours', () => {
  it.each([
    ['08:00', 4, '12:00'],
    ['08:45', 1.5, '10:15'],
    ['22:00', 4, '02:00'],
  ])('moves %s by %p hours', (time, hourCount, expected) => {
    expect(addClockHours(time, hourCount)).toBe(expected);
  });
});

describe('getRelativeDay', () => {
  it.each([
    ['2027-01-30', 'yesterday'],
    ['2027-01-31', 'today'],
    ['2027-02-01', 'tomorrow'],
    ['2027-02-02', null],
  ])('describes %s as %p on 2027-01-31', (date, expected) => {
    expect(getRelativeDay(date, '2027-01-31')).toBe(expected);
  });
});

describe('formatCalendarDate', () => {
  it.each([
    ['weekday', 'en', 'Fri'],
    ['monthDay', 'en', 'Jan\u00a015'],
    ['monthDay', 'es', '15\u00a0ene'],
    ['weekdayMonthDay', 'en', 'Fri, Jan\u00a015'],
    ['weekdayMonthDay', 'es', 'vie 15\u00a0ene'],
    ['monthDayYear', 'en', 'Jan\u00a015, 2027'],
    ['shortMonthYear', 'en', 'Jan 2027'],
    ['longMonthYear', 'es', 'enero de 2027'],
  ] as const)('formats the %s style in %s', (style, language, expected) => {
    expect(formatCalendarDate('2027-01-15', style, language)).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it.each([
    ['07:00', 'en', 'en-US', '7:00\u00a0AM'],
    ['02:30', 'en', 'en-US', '2:30\u00a0AM'],
    ['00:00', 'en', 'en-US', '12:00\u00a0AM'],
    ['08:00', 'es', 'es-US', '8:00\u00a0a.m.'],
    ['14:30', 'es', 'es-US', '2:30\u00a0p.m.'],
    ['14:30', 'es', 'es-ES', '14:30'],
  ] as const)('formats %s in %s for the locale %s', (time, language, locale, expected) => {
    expect(formatClockTime(time, language, locale)).toBe(expected);
  });
});
