import { buildMe } from '../../../test/builders';
import { i18n } from '../i18n';
import { getTemplateValues, getUpcomingStartTime } from './jobFormValues';

describe('getTemplateValues', () => {
  it("uses the category's title, start time and duration", () => {
    expect(getTemplateValues(i18n.t, buildMe(), 'construction', null)).toMatchObject({
      title: 'Construction helper',
      startTime: '07:00',
      durationHours: 8,
    });
  });

  it.each([
    ['America/Chicago', '2027-01-15'],
    ['Australia/Brisbane', '2027-01-16'],
  ])('dates the job tomorrow in %s', (homeTimeZone, expectedDate) => {
    jest.useFakeTimers({ now: new Date('2027-01-15T01:00:00Z') });

    const values = getTemplateValues(i18n.t, buildMe({ homeTimeZone }), 'moving', null);

    expect(values.date).toBe(expectedDate);
  });
});

describe('getUpcomingStartTime', () => {
  it.each([
    ['07:59', '08:00'],
    ['08:00', '09:00'],
    ['14:40', '15:00'],
    ['23:10', '23:59'],
  ])('converts 08:00 at %s to %s', (currentTime, expected) => {
    jest.useFakeTimers({ now: new Date(`2027-01-14T${currentTime}:00-06:00`) });

    expect(getUpcomingStartTime('08:00', 'America/Chicago')).toBe(expected);
  });
});
