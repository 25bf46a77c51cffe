import { MAX_REMAINING_MINUTES } from '../../tasks/taskValidation';
import { matchPhrases } from '../tokens/matchers';
import { getKey, skipKey, type ReadResult, type Token } from '../tokens/token';
import {
  APPROXIMATIONS,
  DURATION_PREFIXES,
  MINUTES_BY_UNIT,
} from '../wordLists/scheduleWords';
import { readQuantity } from './readNumber';
import type { SchedulePhrase } from './schedulePhrase';

const MINUTES_PER_HOUR = 60;

/** "20min", "1.5h", "~10m". */
const NUMBER_WITH_UNIT = /^~?(\d+(?:\.\d+)?)([a-z]+)$/;
/** "1h30", "1h30m". Two digits before the "h" are a clock time. */
const HOURS_WITH_MINUTES = /^~?(\d)hr?(\d\d)(?:m|mins?)?$/;

const matchPrefix = matchPhrases(DURATION_PREFIXES);
const matchApproximation = matchPhrases(APPROXIMATIONS);
const matchSuffix = matchPhrases(['or so', 'max', 'tops', 'ish']);
const matchAndAHalf = matchPhrases(['and a half']);

function readCompactAmount(key: string): number | null {
  const hoursWithMinutes = HOURS_WITH_MINUTES.exec(key);
  if (hoursWithMinutes) {
    return (
      Number(hoursWithMinutes[1]) * MINUTES_PER_HOUR +
      Number(hoursWithMinutes[2])
    );
  }
  const amount = NUMBER_WITH_UNIT.exec(key);
  const minutesPerUnit = amount && MINUTES_BY_UNIT.get(amount[2]);
  return minutesPerUnit ? Number(amount[1]) * minutesPerUnit : null;
}

/** One count with its unit, in minutes: "2h", "two and a half hours", "an hour and a half". */
function readAmount(tokens: Token[], index: number): ReadResult<number> | null {
  const count = readQuantity(tokens, index);
  if (count === null) {
    const value = readCompactAmount(getKey(tokens, index));
    return value === null ? null : { value, endIndex: index + 1 };
  }
  const unitIndex = matchAndAHalf(tokens, count.endIndex) ?? count.endIndex;
  const minutesPerUnit = MINUTES_BY_UNIT.get(getKey(tokens, unitIndex));
  if (minutesPerUnit === undefined) {
    return null;
  }
  const endIndex = matchAndAHalf(tokens, unitIndex + 1) ?? unitIndex + 1;
  const hasHalf = endIndex > count.endIndex + 1;
  return {
    value: (count.value + (hasHalf ? 0.5 : 0)) * minutesPerUnit,
    endIndex,
  };
}

/** Reads a length of time in minutes: "20 min", "half an hour", "1 hour and 15 minutes". */
export function readMinutes(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const first = readAmount(tokens, index);
  if (first === null || first.value < MINUTES_PER_HOUR) {
    return first;
  }
  const second = readAmount(tokens, skipKey(tokens, first.endIndex, 'and'));
  return second && second.value < MINUTES_PER_HOUR
    ? { value: first.value + second.value, endIndex: second.endIndex }
    : first;
}

/** Reads words that can set `remainingMinutes`: "10 min", "should take about an hour". */
export function readDuration(
  tokens: Token[],
  index: number,
): ReadResult<SchedulePhrase> | null {
  const prefixEndIndex = matchPrefix(tokens, index) ?? index;
  const amountIndex =
    matchApproximation(tokens, prefixEndIndex) ?? prefixEndIndex;
  const amount = readMinutes(tokens, amountIndex);
  if (amount === null) {
    return null;
  }
  const minutes = Math.round(amount.value);
  if (minutes < 1 || minutes > MAX_REMAINING_MINUTES) {
    return null;
  }
  return {
    value: {
      type: 'duration',
      minutes,
      form: prefixEndIndex > index ? 'prefixed' : 'bare',
    },
    endIndex: matchSuffix(tokens, amount.endIndex) ?? amount.endIndex,
  };
}
