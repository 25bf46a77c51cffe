import { getWeekday, type LocalDate } from '../../dates/localDate';
import type { Bucket } from '../../tasks/task';
import type { ParsedItem } from '../parsedItem';
import type { Token } from '../tokens/token';
import type { DateExpression } from './dateExpression';
import { resolveDate } from './resolveDate';
import { isTimeToken } from './schedulePhrase';

export type Schedule = Omit<ParsedItem, 'title' | 'clauseText'>;

export const EMPTY_SCHEDULE: Schedule = {
  statedBucket: null,
  deadline: null,
  remainingMinutes: null,
  weekdays: null,
};

interface ScheduleExtraction {
  schedule: Schedule;
  /** The tokens that set nothing, and clock times. */
  titleTokens: Token[];
}

/** What the phrases of a clause state. The buckets are in order of precedence. */
interface Fields extends Partial<Omit<Schedule, 'statedBucket'>> {
  /** From "today" or "tomorrow". */
  dayBucket?: Bucket;
  /** From "later" or "this weekend". */
  periodBucket?: Bucket;
  deadlineBucket?: Bucket;
  /** From "in 40 minutes". */
  offsetBucket?: Bucket;
}

/** A task that is due within this many days belongs in Today. */
const DUE_SOON_DAY_COUNT = 2;
const WEEKEND_DAYS = [0, 6];
const DUE_TIME = /^(by|before) /;

/** In "by 5pm on Friday", the preposition of the time also governs the date. */
function followsDueTime(tokens: Token[], index: number): boolean {
  return (
    index > 0 &&
    isTimeToken(tokens[index - 1]) &&
    DUE_TIME.test(tokens[index - 1].key)
  );
}

function getDeadlineBucket(dayCount: number, isDueDate: boolean): Bucket {
  if (dayCount <= (isDueDate ? DUE_SOON_DAY_COUNT : 0)) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : 'later';
}

function getDateFields(
  expression: DateExpression,
  isDueDate: boolean,
  sourceText: string,
  today: LocalDate,
): Fields | null {
  const resolvedDate = resolveDate(expression, today);
  if (resolvedDate === null) {
    return null;
  }
  const { date, dayCount } = resolvedDate;
  // A past date describes the object, unless it is stated as due.
  return dayCount < 0 && !isDueDate
    ? null
    : {
        deadline: { value: date, sourceText },
        deadlineBucket: getDeadlineBucket(dayCount, isDueDate),
      };
}

/** Returns null when the token at `index` adds nothing to `fields`, and so stays in the title. */
function getNewFields(
  tokens: Token[],
  index: number,
  fields: Fields,
  today: LocalDate,
): Fields | null {
  const { phrase, text: sourceText } = tokens[index];
  switch (phrase?.type) {
    case 'bucket':
      if (phrase.bucket === 'later') {
        return { periodBucket: 'later' };
      }
      return fields.dayBucket && fields.dayBucket !== phrase.bucket
        ? null
        : { dayBucket: phrase.bucket };
    case 'weekend':
      return {
        periodBucket: WEEKEND_DAYS.includes(getWeekday(today))
          ? 'today'
          : 'later',
      };
    case 'date': {
      const isDueDate = phrase.isDueDate || followsDueTime(tokens, index);
      return fields.deadline
        ? null
        : getDateFields(phrase.expression, isDueDate, sourceText, today);
    }
    case 'duration':
      return fields.remainingMinutes
        ? null
        : { remainingMinutes: { value: phrase.minutes, sourceText } };
    case 'recurrence':
      return fields.weekdays
        ? null
        : { weekdays: { value: phrase.weekdays, sourceText } };
    default:
      return null;
  }
}

/** Moves the schedule phrases of a clause into fields. A second phrase for a field stays in the title. */
export function extractSchedule(
  tokens: Token[],
  today: LocalDate,
): ScheduleExtraction {
  const fields: Fields = {};
  const titleTokens: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const { phrase } = tokens[index];
    const newFields = phrase && getNewFields(tokens, index, fields, today);
    if (newFields) {
      Object.assign(fields, newFields);
    } else {
      titleTokens.push(tokens[index]);
    }
    if (phrase?.type === 'time' && phrase.isToday) {
      fields.offsetBucket = 'today';
    }
  }
  return {
    schedule: {
      statedBucket:
        fields.dayBucket ??
        fields.periodBucket ??
        fields.deadlineBucket ??
        fields.offsetBucket ??
        null,
      deadline: fields.deadline ?? null,
      remainingMinutes: fields.remainingMinutes ?? null,
      weekdays: fields.weekdays ?? null,
    },
    titleTokens,
  };
}
