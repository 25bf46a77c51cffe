import type { LocalDate } from '../../dates/localDate';
import type { DateExpression } from './dateExpression';
import { parseWithChrono } from './parseWithChrono';

// Every Date here is midnight UTC, where days have 24 hours. The dayjs helpers in dates/ would
// take longer on Hermes than chrono-node does.

interface ResolvedDate {
  date: LocalDate;
  /** Days from today to `date`. */
  dayCount: number;
}

const SUNDAY = 0;
const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
/** A date without a year that is further ahead passed in the last week, and may mean an overdue task. */
const MAX_DAYS_AHEAD_WITHOUT_YEAR = 357;
/** A date further in the past or future has a mistyped year. */
const MAX_DAYS_FROM_TODAY = 100 * 365;

/** `monthOffset` counts from the month of `date`. Day 0 is the last day of the month before. */
function getDayInMonth(date: Date, monthOffset: number, day: number): Date {
  return new Date(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, day),
  );
}

function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

/** 0 to 6. */
function countDaysUntil(weekday: number, currentWeekday: number): number {
  return (weekday - currentWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** The first date from `today` on that `dayAndMonth` names: "20 january" or "25/1". */
function findDayOfYear(dayAndMonth: string, today: Date): Date | null {
  const prefix = dayAndMonth + (dayAndMonth.includes('/') ? '/' : ' ');
  const year = today.getUTCFullYear();
  const date = parseWithChrono(`${prefix}${year}`, today);
  return date && date >= today
    ? date
    : parseWithChrono(`${prefix}${year + 1}`, today);
}

/** chrono-node does not read "the 20th". */
function findDayOfMonth(
  day: number,
  monthOffsets: number[],
  today: Date,
): Date | null {
  for (const monthOffset of monthOffsets) {
    const date = getDayInMonth(today, monthOffset, day);
    if (date.getUTCDate() === day && date >= today) {
      return date;
    }
  }
  return null;
}

function evaluateExpression(
  expression: DateExpression,
  today: Date,
): Date | null {
  switch (expression.type) {
    case 'dayOffset': {
      const weekday = expression.weekday ?? today.getUTCDay();
      return addDays(
        today,
        countDaysUntil(weekday, today.getUTCDay()) + expression.dayCount,
      );
    }
    case 'nextWeek': {
      const sunday = addDays(today, countDaysUntil(SUNDAY, today.getUTCDay()));
      return addDays(
        sunday,
        expression.weekday === SUNDAY ? DAYS_PER_WEEK : expression.weekday,
      );
    }
    case 'calendar':
      return expression.isYearInferred
        ? findDayOfYear(expression.text, today)
        : parseWithChrono(expression.text, today);
    case 'dayOfMonth':
      return findDayOfMonth(
        expression.day,
        expression.isNextMonth ? [1] : [0, 1, 2],
        today,
      );
    case 'monthEnd': {
      const date = evaluateExpression(
        expression.monthStart,
        getDayInMonth(today, 0, 1),
      );
      return date && getDayInMonth(date, 1, 0);
    }
  }
}

/** Returns null when `expression` names no date ("Feb 30") or its year is in doubt. */
export function resolveDate(
  expression: DateExpression,
  today: LocalDate,
): ResolvedDate | null {
  const todayDate = new Date(today);
  const date = evaluateExpression(expression, todayDate);
  if (date === null) {
    return null;
  }
  const dayCount =
    (date.getTime() - todayDate.getTime()) / MILLISECONDS_PER_DAY;
  const isYearInferred =
    expression.type === 'calendar' && expression.isYearInferred;
  const maxDayCount = isYearInferred
    ? MAX_DAYS_AHEAD_WITHOUT_YEAR
    : MAX_DAYS_FROM_TODAY;
  return Math.abs(dayCount) > maxDayCount
    ? null
    : { date: date.toISOString().split('T')[0], dayCount };
}
