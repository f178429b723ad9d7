import type {Clock} from '@services/services';

/** Local time, because it has no offset. */
const DEFAULT_TIME = '2027-01-11T12:00';

/** Stands still until a test changes it. */
export class FakeClock implements Clock {
  private time: number;

  /** `time` is any argument of the `Date` constructor. */
  constructor(time: number | string | Date = DEFAULT_TIME) {
    this.time = new Date(time).getTime();
  }

  getTime = (): number => this.time;

  setTime(time: number | string | Date): void {
    this.time = new Date(time).getTime();
  }

  advanceTime(milliseconds: number): void {
    this.time += milliseconds;
  }
}
