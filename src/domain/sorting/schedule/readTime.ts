import {
  matchFirst,
  matchNegativeLookahead,
  matchOptional,
  matchPhrases,
  matchRepeated,
  matchSequence,
  matchToken,
} from '../tokens/matchers';
import { skipKey, type ReadResult, type Token } from '../tokens/token';
import { MONTHS_BY_NAME, NAMED_TIMES } from '../wordLists/scheduleWords';
import { CARDINAL_NUMBERS } from '../wordLists/numberWords';
import { readMinutes } from './readDuration';
import type { SchedulePhrase } from './schedulePhrase';

/** A longer offset, such as "in 48 hours", may end on another day. */
const MAX_SAME_DAY_OFFSET_MINUTES = 12 * 60;

/** "3", "3:30", "3.30", "2-4". */
const CLOCK_DIGITS = /^\d\d?([:.]\d\d)?(-\d\d?([:.]\d\d)?)?$/;
/** "3pm", "2-4pm", "15:30". */
const COMPLETE_TIME = /^\d[\d:.-]*(am|pm|a\.m|p\.m)$|^\d\d?:\d\d$/;

const matchNumber = matchToken(
  ({ key }) => CARDINAL_NUMBERS.has(key) || CLOCK_DIGITS.test(key),
);
const matchMeridiem = matchPhrases([
  'am',
  'pm',
  'a m',
  'p m',
  "o'clock",
  "o'clock am",
  "o'clock pm",
]);

/** "five", "five thirty", "half past five". */
const matchClockNumbers = matchSequence(
  matchOptional(
    matchPhrases(['half', 'half past', 'quarter past', 'quarter to']),
  ),
  matchNumber,
  matchRepeated(
    matchToken(({ key }) => CARDINAL_NUMBERS.has(key) || key === 'hundred'),
  ),
);

const matchCompleteTime = matchFirst(
  matchSequence(matchClockNumbers, matchMeridiem),
  matchToken(({ key }) => COMPLETE_TIME.test(key)),
  matchPhrases(['noon', 'midday', 'midnight', '12 noon', 'twelve noon']),
);

const matchTime = matchFirst(
  matchSequence(
    matchOptional(
      matchPhrases([
        'at',
        '@',
        'at about',
        'at around',
        'around',
        'after',
        'before',
        'by',
        'for',
        'from',
        'until',
      ]),
    ),
    matchCompleteTime,
  ),
  matchSequence(
    matchPhrases(['at', '@', 'at about', 'at around', 'before', 'by']),
    matchClockNumbers,
    matchNegativeLookahead(matchToken(({ key }) => MONTHS_BY_NAME.has(key))),
  ),
  matchPhrases(NAMED_TIMES),
);

const matchOffsetPrefix = matchPhrases([
  'in',
  'in about',
  'after',
  'within',
  'in the next',
]);
const matchFromNow = matchPhrases(['from now']);

/** "in 40 minutes", "for an hour from now". */
function readOffset(tokens: Token[], index: number): ReadResult<number> | null {
  const prefixEndIndex = matchOffsetPrefix(tokens, index);
  const offset = readMinutes(
    tokens,
    prefixEndIndex ?? skipKey(tokens, index, 'for'),
  );
  if (offset === null) {
    return null;
  }
  const endIndex = matchFromNow(tokens, offset.endIndex);
  if (endIndex !== null) {
    return { value: offset.value, endIndex };
  }
  return prefixEndIndex === null ? null : offset;
}

/** Reads a time of day: "at 3pm", "by five", "after work", "in 40 minutes". */
export function readTime(
  tokens: Token[],
  index: number,
): ReadResult<SchedulePhrase> | null {
  const offset = readOffset(tokens, index);
  const endIndex = offset?.endIndex ?? matchTime(tokens, index);
  const isToday =
    offset !== null && offset.value <= MAX_SAME_DAY_OFFSET_MINUTES;
  return endIndex === null
    ? null
    : { value: { type: 'time', isToday, form: 'standalone' }, endIndex };
}
