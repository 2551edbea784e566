import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildJobSchedule } from '../../src/modules/jobs/rules/schedule.ts';

const NOW = new Date('2027-01-14T15:00:00Z');

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Australia/Brisbane'])(
  'buildJobSchedule on a server in %s',
  (serverTimeZone) => {
    it.each([
      ['2027-03-14', '07:00', 'America/Los_Angeles', '2027-03-14T14:00Z'],
      ['2027-03-14', '02:30', 'America/Phoenix', '2027-03-14T09:30Z'],
      ['2027-11-07', '07:00', 'America/Los_Angeles', '2027-11-07T15:00Z'],
      ['2027-01-16', '00:00', 'Asia/Kathmandu', '2027-01-15T18:15Z'],
    ])('starts %s %s in %s at %s', (date, startTime, timeZone, expectedTime) => {
      vi.stubEnv('TZ', serverTimeZone);

      expect(buildJobSchedule({ date, startTime, timeZone }, NOW).startsAt).toEqual(
        new Date(expectedTime),
      );
    });

    it.each([
      ['2027-03-14', 'America/Los_Angeles', '2027-03-15T07:00Z'],
      ['2027-01-15', 'Australia/Brisbane', '2027-01-15T14:00Z'],
      // Havana's clocks skip from 00:00 to 01:00 that night.
      ['2027-03-13', 'America/Havana', '2027-03-14T05:00Z'],
    ])('expires %s in %s at %s', (date, timeZone, expectedTime) => {
      vi.stubEnv('TZ', serverTimeZone);

      expect(buildJobSchedule({ date, startTime: '08:00', timeZone }, NOW).expiresAt).toEqual(
        new Date(expectedTime),
      );
    });
  },
);
