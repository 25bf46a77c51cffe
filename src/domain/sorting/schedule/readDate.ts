import { matchOptional, matchPhrases, matchSequence } from '../tokens/matchers';
import { createPhraseReader } from '../tokens/phraseReader';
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
import {
  COMING_FRIDAY,
  createDayOffset,
  createMonthEnd,
  END_OF_MONTH,
  END_OF_NEXT_MONTH,
  NEXT_FRIDAY,
  TODAY,
  TOMORROW,
  type DateExpression,
  type DayOffset,
} from './dateExpression';

type DateResult = ReadResult<DateExpression> | null;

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
  // "Friday first thing" is not Friday the 1st.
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
    value: isNextWeek
      ? { type: 'nextWeek', weekday }
      : createDayOffset(0, weekday),
    endIndex:
      nextWeekEndIndex ?? matchThisWeek(tokens, nameIndex + 1) ?? nameIndex + 1,
  };
}

/** "from now", "from tomorrow" or "on Friday", after "a week". */
const readOffsetOrigin = createPhraseReader<DayOffset>([
  [['from now', 'from today'], TODAY],
  [['from tomorrow'], TOMORROW],
  ...[...WEEKDAYS_BY_NAME].map(([name, weekday]): [string[], DayOffset] => [
    [`from ${name}`, `on ${name}`],
    createDayOffset(0, weekday),
  ]),
]);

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
    const { dayCount, weekday } = origin?.value ?? TODAY;
    return {
      value: createDayOffset(dayCount + count.value * daysPerUnit, weekday),
      endIndex,
    };
  }
  return ['month', 'months', 'year', 'years'].includes(unit)
    ? {
        value: {
          type: 'calendar',
          text: `in ${count.value} ${unit}`,
          isYearInferred: false,
        },
        endIndex,
      }
    : null;
}

const readPeriod = createPhraseReader<DateExpression>([
  [['day', 'today'], TODAY],
  [['tomorrow'], TOMORROW],
  [['week'], COMING_FRIDAY],
  [['next week'], NEXT_FRIDAY],
  [['month'], END_OF_MONTH],
  [['next month'], END_OF_NEXT_MONTH],
  [['year'], createMonthEnd('december')],
  ...[...MONTHS_BY_NAME].map(([name, month]): [string[], DateExpression] => [
    [name],
    createMonthEnd(month),
  ]),
]);

const readNamedDate = createPhraseReader<DateExpression>([
  [['day after tomorrow', 'the day after tomorrow'], createDayOffset(2)],
  [['eod'], TODAY],
  [['eow'], COMING_FRIDAY],
  [['eom'], END_OF_MONTH],
]);

const matchEndOf = matchSequence(
  matchPhrases(['end of', 'the end of', 'at the end of']),
  matchOptional(matchPhrases(['the', 'this'])),
);

/** "end of month", "the end of next week", "end of March". */
function readPeriodEnd(tokens: Token[], index: number): DateResult {
  const periodIndex = matchEndOf(tokens, index);
  return periodIndex === null ? null : readPeriod(tokens, periodIndex);
}

/** Reads any date other than "today" and "tomorrow". `hasPreposition` is true after "on", "by" or "due". */
export function readDate(
  tokens: Token[],
  index: number,
  hasPreposition: boolean,
): DateResult {
  return (
    readWeekdayDate(tokens, index, hasPreposition) ??
    readCalendarDate(tokens, index, hasPreposition) ??
    readOffsetDate(tokens, index) ??
    readPeriodEnd(tokens, index) ??
    readNamedDate(tokens, index)
  );
}
