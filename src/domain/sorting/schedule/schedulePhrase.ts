import type { Weekday } from '../../dates/localDate';
import type { Bucket } from '../../tasks/task';
import type { Token } from '../tokens/token';
import type { DateExpression } from './dateExpression';

/** Decides which neighbouring words can show that a phrase is not a schedule. */
export type PhraseForm =
  /** None: "no rush", "(2h)". */
  | 'standalone'
  /** The next word: "on Friday", "every day". */
  | 'prefixed'
  /** The previous and the next word: "Friday", "10 min". */
  | 'bare'
  /** "for tomorrow" describes the object, unless the clause asks to schedule something. */
  | 'purpose'
  /** "tomorrow's" describes the object, unless it directly follows a request. */
  | 'possessive';

export type ScheduleValue =
  | { type: 'bucket'; bucket: Bucket }
  | { type: 'weekend' }
  | { type: 'date'; expression: DateExpression; isDueDate: boolean }
  | { type: 'duration'; minutes: number }
  | { type: 'recurrence'; weekdays: Weekday[] }
  /** Stays in the title. `isToday` is true for an offset such as "in 40 minutes". */
  | { type: 'time'; isToday: boolean };

export type SchedulePhrase = ScheduleValue & { form: PhraseForm };

/** True when `token` names the day of a task. */
export function isDayToken(token: Token | undefined): boolean {
  const type = token?.phrase?.type;
  return type === 'bucket' || type === 'weekend' || type === 'date';
}

export function isTimeToken(token: Token | undefined): boolean {
  return token?.phrase?.type === 'time';
}
