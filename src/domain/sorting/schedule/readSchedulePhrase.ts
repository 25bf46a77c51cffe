import type { ReadResult, Token } from '../tokens/token';
import { readDayPhrase } from './readDayPhrase';
import { readDuration } from './readDuration';
import { readRecurrence } from './readRecurrence';
import { readTime } from './readTime';
import type { SchedulePhrase } from './schedulePhrase';

/** Reads the schedule phrase of any kind that starts at `index`. */
export function readSchedulePhrase(
  tokens: Token[],
  index: number,
): ReadResult<SchedulePhrase> | null {
  return (
    readRecurrence(tokens, index) ??
    readDayPhrase(tokens, index) ??
    readTime(tokens, index) ??
    readDuration(tokens, index)
  );
}
