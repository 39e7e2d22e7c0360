import { add, type Duration } from 'date-fns';
import type { Clock } from '../../src/clock.ts';

/** A Saturday, 08:00 in Chicago. */
export const TEST_START_TIME = '2027-01-09T14:00:00.000Z';

export class TestClock implements Clock {
  private time = new Date(TEST_START_TIME);

  now(): Date {
    return this.time;
  }

  setTime(instant: string): void {
    this.time = new Date(instant);
  }

  advanceTime(duration: Duration): void {
    this.time = add(this.time, duration);
  }

  getInstantAfter(duration: Duration): string {
    return add(this.time, duration).toISOString();
  }
}
