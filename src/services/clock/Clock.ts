import type { Timestamp } from '../../domain/dates/localDate';

export interface Clock {
  getTimestamp(): Timestamp;
}
