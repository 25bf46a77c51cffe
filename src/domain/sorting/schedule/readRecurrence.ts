import { ALL_WEEKDAYS, type Weekday } from '../../dates/localDate';
import { matchPhrases } from '../tokens/matchers';
import { getKey, type ReadResult, type Token } from '../tokens/token';
import {
  DAY_PARTS,
  WEEKDAYS_BY_ADVERB,
  WEEKDAYS_BY_GROUP_NAME,
  WEEKDAYS_BY_NAME,
  WEEKDAYS_BY_PERIOD,
} from '../wordLists/scheduleWords';
import type { SchedulePhrase } from './schedulePhrase';

type WeekdaysResult = ReadResult<Weekday[]> | null;

const matchEvery = matchPhrases([
  'every',
  'each',
  'every single',
  'on every',
  'every week on',
  'each week on',
  'weekly on',
]);
const matchPreposition = matchPhrases(['on', 'at', 'on the']);
const matchListDelimiter = matchPhrases([',', 'and', ', and']);
const matchRangeDelimiter = matchPhrases([
  'to',
  'through',
  'thru',
  'till',
  'until',
]);
const matchException = matchPhrases([
  'except',
  'except on',
  'except for',
  'but not',
  'apart from',
]);
const matchDayPart = matchPhrases(DAY_PARTS);

function parseWeekday(name: string): Weekday | undefined {
  return WEEKDAYS_BY_NAME.get(name.endsWith('days') ? name.slice(0, -1) : name);
}

function isPluralDay(key: string): boolean {
  return key.endsWith('days') || WEEKDAYS_BY_GROUP_NAME.has(key);
}

function listWeekdayRange(first: Weekday, last: Weekday): Weekday[] {
  const twoWeeks = [...ALL_WEEKDAYS, ...ALL_WEEKDAYS];
  const firstIndex = twoWeeks.indexOf(first);
  return twoWeeks.slice(firstIndex, twoWeeks.indexOf(last, firstIndex) + 1);
}

/** "Monday", "Mondays", "mon/wed/fri" or "mon-fri". */
function parseWeekdayWord(key: string): Weekday[] | null {
  const isRange = key.includes('-');
  const weekdays = key.split(isRange ? '-' : '/').map(parseWeekday);
  if (!weekdays.every(weekday => weekday !== undefined)) {
    return null;
  }
  return isRange && weekdays.length === 2
    ? listWeekdayRange(weekdays[0], weekdays[1])
    : weekdays;
}

/** One word of weekdays, or "Monday to Friday". */
function readWeekdayGroup(tokens: Token[], index: number): WeekdaysResult {
  const key = getKey(tokens, index);
  const namedGroup = WEEKDAYS_BY_GROUP_NAME.get(key);
  if (namedGroup) {
    return { value: namedGroup, endIndex: index + 1 };
  }
  const weekdays = parseWeekdayWord(key);
  if (weekdays === null) {
    return null;
  }
  const isRange =
    matchRangeDelimiter(tokens, index + 1) !== null ||
    tokens[index + 1]?.text === '-';
  const last = isRange ? parseWeekday(getKey(tokens, index + 2)) : undefined;
  return last === undefined
    ? { value: weekdays, endIndex: index + 1 }
    : { value: listWeekdayRange(weekdays[0], last), endIndex: index + 3 };
}

/** True for the singular in "on Mondays, Saturday call Jo", unless "and" joins it to the plural. */
function isSeparateDate(
  tokens: Token[],
  listEndIndex: number,
  dayIndex: number,
): boolean {
  return (
    isPluralDay(getKey(tokens, listEndIndex - 1)) &&
    getKey(tokens, dayIndex - 1) !== 'and' &&
    getKey(tokens, dayIndex).endsWith('day')
  );
}

/** "Monday, Wednesday and Friday". The first word can also be a key of `namedSets`. */
function readWeekdayList(
  tokens: Token[],
  index: number,
  namedSets: ReadonlyMap<string, Weekday[]>,
): WeekdaysResult {
  const namedSet = namedSets.get(getKey(tokens, index));
  let list = namedSet
    ? { value: namedSet, endIndex: index + 1 }
    : readWeekdayGroup(tokens, index);
  while (list && list.value.length < ALL_WEEKDAYS.length) {
    const groupIndex =
      matchListDelimiter(tokens, list.endIndex) ?? list.endIndex;
    const group = readWeekdayGroup(tokens, groupIndex);
    if (group === null || isSeparateDate(tokens, list.endIndex, groupIndex)) {
      break;
    }
    list = { value: [...list.value, ...group.value], endIndex: group.endIndex };
  }
  return list;
}

/** Without "every", only an adverb or a plural recurs: "daily", "Mondays". */
function readPluralWeekdays(tokens: Token[], index: number): WeekdaysResult {
  const key = getKey(tokens, index);
  return WEEKDAYS_BY_ADVERB.has(key) || isPluralDay(key)
    ? readWeekdayList(tokens, index, WEEKDAYS_BY_ADVERB)
    : null;
}

/** Reads words that can set `weekdays`: "every Tue and Thu", "on weekdays", "daily except Sunday". */
export function readRecurrence(
  tokens: Token[],
  index: number,
): ReadResult<SchedulePhrase> | null {
  const everyEndIndex = matchEvery(tokens, index);
  const daysIndex = everyEndIndex ?? matchPreposition(tokens, index) ?? index;
  const included =
    everyEndIndex === null
      ? readPluralWeekdays(tokens, daysIndex)
      : readWeekdayList(tokens, daysIndex, WEEKDAYS_BY_PERIOD);
  if (included === null) {
    return null;
  }
  const endIndex = matchDayPart(tokens, included.endIndex) ?? included.endIndex;
  const excludedIndex = matchException(tokens, endIndex);
  const excluded =
    excludedIndex === null
      ? null
      : readWeekdayList(tokens, excludedIndex, WEEKDAYS_BY_ADVERB);
  const weekdays = ALL_WEEKDAYS.filter(
    weekday =>
      included.value.includes(weekday) && !excluded?.value.includes(weekday),
  ).sort((first, second) => first - second);
  if (weekdays.length === 0) {
    return null;
  }
  return {
    value: {
      type: 'recurrence',
      weekdays,
      form: daysIndex > index ? 'prefixed' : 'bare',
    },
    endIndex: excluded?.endIndex ?? endIndex,
  };
}
