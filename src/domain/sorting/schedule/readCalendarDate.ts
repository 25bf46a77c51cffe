import { matchPhrases } from '../tokens/matchers';
import {
  getKey,
  skipKey,
  startsWithDigit,
  type ReadResult,
  type Token,
} from '../tokens/token';
import { MINUTES_BY_UNIT, MONTHS_BY_NAME } from '../wordLists/scheduleWords';
import { readCardinal, readOrdinal } from './readNumber';
import type { DateExpression } from './dateExpression';

type DateResult = ReadResult<DateExpression> | null;

const CENTURY_START = 2000;
const MONTH_COUNT = 12;
const MAX_DAY_OF_MONTH = 31;

const YEAR = /^(19|20)\d\d$/;
const ISO_DATE = /^\d{4}[-/]\d\d?[-/]\d\d?$/;
const NUMERIC_DATE_WITHOUT_YEAR = /^\d\d?\/\d\d?$/;
const NUMERIC_DATE_WITH_YEAR =
  /^\d\d?\/\d\d?\/\d\d$|^\d\d?[-./]\d\d?[-./]\d{4}$/;
const DATE_DELIMITER = /[-./]/;

const matchCentury = matchPhrases([
  'twenty',
  'two thousand',
  'two thousand and',
]);
const matchThisMonth = matchPhrases(['of the month', 'of this month']);
const matchNextMonth = matchPhrases(['of next month', 'next month']);

function readDayNumber(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const dayIndex = skipKey(tokens, index, 'the');
  const day = readOrdinal(tokens, dayIndex) ?? readCardinal(tokens, dayIndex);
  return day && Number.isInteger(day.value) && day.value <= MAX_DAY_OF_MONTH
    ? day
    : null;
}

/** "2027", "twenty twenty seven" or "two thousand and twenty seven". */
function readYearNumber(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const key = getKey(tokens, index);
  if (YEAR.test(key)) {
    return { value: Number(key), endIndex: index + 1 };
  }
  const centuryEndIndex = matchCentury(tokens, index);
  const year =
    centuryEndIndex === null ? null : readCardinal(tokens, centuryEndIndex);
  return year && { value: CENTURY_START + year.value, endIndex: year.endIndex };
}

/** Completes `dayAndMonth` with the year at `index`, if there is one. */
function readYear(
  tokens: Token[],
  index: number,
  dayAndMonth: string,
): DateResult {
  const year = readYearNumber(tokens, skipKey(tokens, index, ','));
  const text = year ? `${dayAndMonth} ${year.value}` : dayAndMonth;
  return {
    value: { type: 'calendar', text, isYearInferred: year === null },
    endIndex: year?.endIndex ?? index,
  };
}

/** "March 3rd", "Feb. 2, 2027". */
function readMonthFirstDate(tokens: Token[], index: number): DateResult {
  const month = MONTHS_BY_NAME.get(getKey(tokens, index));
  const day = month ? readDayNumber(tokens, index + 1) : null;
  if (day === null) {
    return null;
  }
  // In "call April 10 min" and "meet Jan 3 pm", the number belongs to the next word.
  const nextKey = getKey(tokens, day.endIndex);
  return MINUTES_BY_UNIT.has(nextKey) || nextKey === 'am' || nextKey === 'pm'
    ? null
    : readYear(tokens, day.endIndex, `${day.value} ${month}`);
}

/** "20 Jan", "the third of March". */
function readDayFirstDate(tokens: Token[], index: number): DateResult {
  const day = readDayNumber(tokens, index);
  if (day === null) {
    return null;
  }
  const monthIndex = skipKey(tokens, day.endIndex, 'of');
  const month = MONTHS_BY_NAME.get(getKey(tokens, monthIndex));
  return month
    ? readYear(tokens, monthIndex + 1, `${day.value} ${month}`)
    : null;
}

/** False for "3/4", which is a different date in Britain and in America. */
function hasClearFieldOrder(numericDate: string): boolean {
  const [first, second] = numericDate.split(DATE_DELIMITER).map(Number);
  return first === second || first > MONTH_COUNT || second > MONTH_COUNT;
}

/** "2027-02-10", "25/1/2027", and after a preposition "25/1", which could be a fraction. */
function readNumericDate(
  tokens: Token[],
  index: number,
  hasPreposition: boolean,
): DateResult {
  const text = getKey(tokens, index);
  const isShortDate =
    hasPreposition && NUMERIC_DATE_WITHOUT_YEAR.test(text) && text !== '24/7';
  const isDate =
    ISO_DATE.test(text) ||
    ((isShortDate || NUMERIC_DATE_WITH_YEAR.test(text)) &&
      hasClearFieldOrder(text));
  return isDate
    ? {
        value: { type: 'calendar', text, isYearInferred: isShortDate },
        endIndex: index + 1,
      }
    : null;
}

/** "the 20th", and after a preposition "20th" or "the second". */
function readDayOfMonth(
  tokens: Token[],
  index: number,
  hasPreposition: boolean,
): DateResult {
  const dayIndex = skipKey(tokens, index, 'the');
  const day = readOrdinal(tokens, dayIndex);
  if (day === null || day.value < 1 || day.value > MAX_DAY_OF_MONTH) {
    return null;
  }
  if (
    !hasPreposition &&
    !(dayIndex > index && startsWithDigit(tokens[dayIndex].key))
  ) {
    return null;
  }
  const nextMonthEndIndex = matchNextMonth(tokens, day.endIndex);
  return {
    value: {
      type: 'dayOfMonth',
      day: day.value,
      isNextMonth: nextMonthEndIndex !== null,
    },
    endIndex:
      nextMonthEndIndex ?? matchThisMonth(tokens, day.endIndex) ?? day.endIndex,
  };
}

/** Reads a date that has a day number. `hasPreposition` is true after "on", "by" or "due". */
export function readCalendarDate(
  tokens: Token[],
  index: number,
  hasPreposition: boolean,
): DateResult {
  if (index >= tokens.length) {
    return null;
  }
  return (
    readMonthFirstDate(tokens, index) ??
    readDayFirstDate(tokens, index) ??
    readNumericDate(tokens, index, hasPreposition) ??
    readDayOfMonth(tokens, index, hasPreposition)
  );
}
