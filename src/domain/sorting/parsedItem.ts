import type { LocalDate, Weekday } from '../dates/localDate';
import type { Bucket } from '../tasks/task';

/** A value that was extracted from the title. */
export interface InferredValue<Value> {
  value: Value;
  /** The removed words, as written. Review puts them back when the value is removed. */
  sourceText: string;
}

/** One task as read from the capture text, before classification. */
export interface ParsedItem {
  title: string;
  /** The clause without filler phrases, date words included. Cloud sorting sends this. */
  clauseText: string;
  /** The bucket that date words, a deadline or a day label set. null when there are none. */
  statedBucket: Bucket | null;
  deadline: InferredValue<LocalDate> | null;
  remainingMinutes: InferredValue<number> | null;
  weekdays: InferredValue<Weekday[]> | null;
}
