import { WEEKDAY_NAMES } from '../../dates/weekdayNames';
import { matchOptional, matchPhrases, matchSequence } from '../tokens/matchers';
import {
  getKey,
  skipKey,
  startsWithDigit,
  type ReadResult,
  type Token,
} from '../tokens/token';
import {
  AMBIGUOUS_WEEKDAY_NAMES,
  DAYS_BY_UNIT,
  MONTHS_BY_NAME,
  WEEKDAYS_BY_NAME,
} from '../wordLists/scheduleWords';
import { readCalendarDate } from './readCalendarDate';
import { readQuantity } from './readNumber';
import type { DateExpression } from './schedulePhrase';

type DateResult = ReadResult<DateExpression> | null;

export function createRelativeDate(
  text: string,
  extraDayCount = 0,
): DateExpression {
  return { type: 'relative', text, extraDayCount };
}

const matchNextPrefix = matchPhrases(['next', 'next week', 'next week on']);
const matchThisPrefix = matchPhrases([
  'this',
  'this coming',
  'this upcoming',
  'the coming',
  'coming',
]);
const matchNextWeek = matchPhrases(['next week', 'of next week']);
const matchThisWeek = matchPhrases(['this week', 'of this week']);

/** "Friday", "next Monday", "Tuesday next week", "Friday 15 January". */
function readWeekdayDate(
  tokens: Token[],
  index: number,
  hasPreposition: boolean,
): DateResult {
  const nextPrefixEndIndex = matchNextPrefix(tokens, index);
  const nameIndex =
    nextPrefixEndIndex ?? matchThisPrefix(tokens, index) ?? index;
  const name = getKey(tokens, nameIndex);
  const weekday = WEEKDAYS_BY_NAME.get(name);
  if (weekday === undefined) {
    return null;
  }
  const calendarDate = readCalendarDate(
    tokens,
    skipKey(tokens, nameIndex + 1, ','),
    true,
  );
  if (calendarDate && getKey(tokens, calendarDate.endIndex) !== 'thing') {
    return calendarDate;
  }
  const hasDateContext =
    hasPreposition ||
    nameIndex > index ||
    startsWithDigit(getKey(tokens, skipKey(tokens, nameIndex + 1, 'at')));
  if (AMBIGUOUS_WEEKDAY_NAMES.has(name) && !hasDateContext) {
    return null;
  }
  const nextWeekEndIndex = matchNextWeek(tokens, nameIndex + 1);
  const isNextWeek = nextPrefixEndIndex !== null || nextWeekEndIndex !== null;
  return {
    value: createRelativeDate(
      (isNextWeek ? 'next ' : '') + WEEKDAY_NAMES[weekday],
    ),
    endIndex:
      nextWeekEndIndex ?? matchThisWeek(tokens, nameIndex + 1) ?? nameIndex + 1,
  };
}

/** "from now", "from tomorrow" or "on Friday", after "a week". The value is a chrono-node phrase. */
function readOffsetOrigin(
  tokens: Token[],
  index: number,
): ReadResult<string> | null {
  const preposition = getKey(tokens, index);
  const key = getKey(tokens, index + 1);
  const weekday = WEEKDAYS_BY_NAME.get(key);
  if (
    weekday !== undefined &&
    (preposition === 'from' || preposition === 'on')
  ) {
    return { value: WEEKDAY_NAMES[weekday], endIndex: index + 2 };
  }
  return preposition === 'from' && ['now', 'today', 'tomorrow'].includes(key)
    ? { value: key, endIndex: index + 2 }
    : null;
}

const matchOffsetPrefix = matchPhrases([
  'in',
  'within',
  'in the next',
  'within the next',
]);
const POSSESSIVE_SUFFIX = /'s?$/;

/** "in 2 weeks", "in a month's time", "a week from today". */
function readOffsetDate(tokens: Token[], index: number): DateResult {
  const countIndex = matchOffsetPrefix(tokens, index) ?? index;
  const count = readQuantity(tokens, countIndex);
  if (count === null || !Number.isInteger(count.value)) {
    return null;
  }
  const origin = readOffsetOrigin(tokens, count.endIndex + 1);
  if (origin === null && countIndex === index) {
    return null;
  }
  const endIndex =
    origin?.endIndex ?? skipKey(tokens, count.endIndex + 1, 'time');
  const unit = getKey(tokens, count.endIndex).replace(POSSESSIVE_SUFFIX, '');
  const daysPerUnit = DAYS_BY_UNIT.get(unit);
  if (daysPerUnit !== undefined) {
    const dayCount = count.value * daysPerUnit;
    return {
      value: createRelativeDate(origin?.value ?? 'today', dayCount),
      endIndex,
    };
  }
  return ['month', 'months', 'year', 'years'].includes(unit)
    ? { value: createRelativeDate(`in ${count.value} ${unit}`), endIndex }
    : null;
}

const END_OF_DAY = createRelativeDate('today');
const END_OF_WEEK = createRelativeDate('Friday');
const END_OF_MONTH: DateExpression = { type: 'monthEnd', text: 'today' };

const PERIOD_ENDS = new Map<string, DateExpression>([
  ['day', END_OF_DAY],
  ['today', END_OF_DAY],
  ['tomorrow', createRelativeDate('tomorrow')],
  ['week', END_OF_WEEK],
  ['next week', createRelativeDate('next Friday')],
  ['month', END_OF_MONTH],
  ['next month', { type: 'monthEnd', text: 'next month' }],
  ['year', { type: 'monthEnd', text: '31 december' }],
]);

const PERIOD_END_ABBREVIATIONS = new Map([
  ['eod', END_OF_DAY],
  ['eow', END_OF_WEEK],
  ['eom', END_OF_MONTH],
]);

const matchEndOf = matchSequence(
  matchPhrases(['end of', 'the end of', 'at the end of']),
  matchOptional(matchPhrases(['the', 'this'])),
);

/** "end of month", "the end of next week", "end of March", "EOD". */
function readPeriodEnd(tokens: Token[], index: number): DateResult {
  const periodIndex = matchEndOf(tokens, index);
  if (periodIndex === null) {
    const value = PERIOD_END_ABBREVIATIONS.get(getKey(tokens, index));
    return value ? { value, endIndex: index + 1 } : null;
  }
  const endIndex = skipKey(tokens, periodIndex, 'next') + 1;
  const period = tokens
    .slice(periodIndex, endIndex)
    .map(token => token.key)
    .join(' ');
  const month = MONTHS_BY_NAME.get(period);
  const value: DateExpression | undefined = month
    ? { type: 'monthEnd', text: month }
    : PERIOD_ENDS.get(period);
  return value ? { value, endIndex } : null;
}

const matchDayAfterTomorrow = matchPhrases([
  'day after tomorrow',
  'the day after tomorrow',
]);

/** Reads any date other than "today" and "tomorrow". `hasPreposition` is true after "on", "by" or "due". */
export function readDate(
  tokens: Token[],
  index: number,
  hasPreposition: boolean,
): DateResult {
  const endIndex = matchDayAfterTomorrow(tokens, index);
  if (endIndex !== null) {
    return { value: createRelativeDate('tomorrow', 1), endIndex };
  }
  return (
    readWeekdayDate(tokens, index, hasPreposition) ??
    readCalendarDate(tokens, index, hasPreposition) ??
    readOffsetDate(tokens, index) ??
    readPeriodEnd(tokens, index)
  );
}
