import { getUpcomingStartTime } from './jobFormValues';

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
