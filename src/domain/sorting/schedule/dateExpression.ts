import type { Weekday } from '../../dates/localDate';

/** `dayCount` days after today, or after the coming `weekday` when that is set. */
export interface DayOffset {
  type: 'dayOffset';
  weekday: Weekday | null;
  dayCount: number;
}

/** A date as stated, before it is resolved against today's date. `text` is a phrase for chrono-node. */
export type DateExpression =
  | DayOffset
  | { type: 'nextWeek'; weekday: Weekday }
  /** "20 january", "25/1/2027", "in 3 months". */
  | { type: 'calendar'; text: string; isYearInferred: boolean }
  | { type: 'dayOfMonth'; day: number; isNextMonth: boolean }
  /** The last day of a month. `monthStart` counts from the 1st of this month. */
  | { type: 'monthEnd'; monthStart: DateExpression };

export function createDayOffset(
  dayCount: number,
  weekday: Weekday | null = null,
): DayOffset {
  return { type: 'dayOffset', weekday, dayCount };
}

export const TODAY = createDayOffset(0);
export const TOMORROW = createDayOffset(1);
export const COMING_FRIDAY = createDayOffset(0, 5);
export const COMING_SATURDAY = createDayOffset(0, 6);
export const NEXT_FRIDAY: DateExpression = { type: 'nextWeek', weekday: 5 };
export const END_OF_MONTH: DateExpression = {
  type: 'monthEnd',
  monthStart: TODAY,
};
export const END_OF_NEXT_MONTH: DateExpression = {
  type: 'monthEnd',
  monthStart: { type: 'dayOfMonth', day: 1, isNextMonth: true },
};

export function createMonthEnd(monthName: string): DateExpression {
  return {
    type: 'monthEnd',
    monthStart: {
      type: 'calendar',
      text: `1 ${monthName}`,
      isYearInferred: true,
    },
  };
}
