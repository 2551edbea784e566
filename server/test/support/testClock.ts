import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { Clock } from '../../src/clock.ts';

/** Thursday 2027-01-14, 09:00 in Chicago. */
export const START_TIME = '2027-01-14T15:00:00.000Z';

export class TestClock implements Clock {
  private timeMs = Date.parse(START_TIME);

  now() {
    return new Date(this.timeMs);
  }

  setTime(time: string | Date) {
    this.timeMs = new Date(time).getTime();
  }

  advanceTime(duration: Duration) {
    this.timeMs += milliseconds(duration);
  }
}
