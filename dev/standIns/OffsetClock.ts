import dayjs from 'dayjs';
import type { Timestamp } from '../../src/domain/dates/localDate';
import type { Clock } from '../../src/services/clock/Clock';

export class OffsetClock implements Clock {
  private offsetMs = 0;

  getTimestamp(): Timestamp {
    return Date.now() + this.offsetMs;
  }

  advanceDays(dayCount: number): void {
    const now = dayjs(this.getTimestamp());
    this.offsetMs += now.add(dayCount, 'day').diff(now);
  }
}
