// A schedule phrase is looked for only where a word of this file or a number stands.
import type { Weekday } from '../../dates/localDate';
import { parseWordList, parseWordSet } from './parseWordList';

function mapNames<Value>(rows: [string, Value][]): ReadonlyMap<string, Value> {
  return new Map(
    rows.flatMap(([names, value]) =>
      parseWordList(names).map(name => [name, value] as const),
    ),
  );
}

export const WEEKDAYS_BY_NAME = mapNames<Weekday>([
  ['sunday, sun', 0],
  ['monday, mon', 1],
  ['tuesday, tue, tues', 2],
  ['wednesday, wed, weds', 3],
  ['thursday, thu, thur, thurs', 4],
  ['friday, fri', 5],
  ['saturday, sat', 6],
]);

/** Short weekday names that are also ordinary words. */
export const AMBIGUOUS_WEEKDAY_NAMES = parseWordSet('sat, sun');

export const MONTHS_BY_NAME = mapNames([
  ['january, jan', 'january'],
  ['february, feb', 'february'],
  ['march, mar', 'march'],
  ['april, apr', 'april'],
  ['may', 'may'],
  ['june, jun', 'june'],
  ['july, jul', 'july'],
  ['august, aug', 'august'],
  ['september, sep, sept', 'september'],
  ['october, oct', 'october'],
  ['november, nov', 'november'],
  ['december, dec', 'december'],
]);

/** What can follow "every", other than weekday names. */
export const WEEKDAYS_BY_PERIOD = mapNames<Weekday[]>([
  ['day, morning, afternoon, evening, night', [0, 1, 2, 3, 4, 5, 6]],
  ['weekday, workday, weeknight', [1, 2, 3, 4, 5]],
  ['weekend', [0, 6]],
]);

/** Words that can be listed with weekday names: "Fridays and weekends". */
export const WEEKDAYS_BY_GROUP_NAME = mapNames<Weekday[]>([
  ['weekdays, workdays, weeknights', [1, 2, 3, 4, 5]],
  ['weekends', [0, 6]],
]);

/** Words that state a recurrence without "every". */
export const WEEKDAYS_BY_ADVERB = mapNames<Weekday[]>([
  ['daily, everyday, nightly', [0, 1, 2, 3, 4, 5, 6]],
  ...WEEKDAYS_BY_GROUP_NAME,
]);

export const MINUTES_BY_UNIT = mapNames([
  ['m, min, mins, minute, minutes', 1],
  ['h, hr, hrs, hour, hours', 60],
]);

export const DAYS_BY_UNIT = mapNames([
  ['day, days', 1],
  ['week, weeks, wk, wks', 7],
  ['fortnight', 14],
]);

export const DAY_PARTS = parseWordList(`
  morning, mornings, afternoon, afternoons, evening, evenings, night, nights, lunchtime, am, pm
`);

export const TODAY_PHRASES = parseWordList(`
  today, tonight, this morning, this afternoon, this evening, this lunchtime
`);

export const URGENT_PHRASES = parseWordList(`
  as soon as i can, as soon as possible, asap, immediately, right away, right now, straight away,
  urgently
`);

/** These set a task aside only where they do not modify a noun: "a later train". */
export const LATER_PHRASES = parseWordList(`
  another day, another time, at a later date, at a later time, in the future, later,
  later in the month, later in the week, later in the year, later on, later this month,
  later this week, later this year, next month, next week, next weekend, next year, one day,
  some day, someday/maybe, whenever
`);

/** These set a task aside wherever they stand. */
export const NO_RUSH_PHRASES = parseWordList(`
  at some point, at some point in the future, at some point this week, at some stage, can wait,
  down the line, eventually, if i get time, if i have time, if there's time, in a couple of months,
  in a few days, in a few months, in a few weeks, it can wait, it's not urgent, low priority,
  no hurry, no rush, no rush on that, not for today, not now, not right now, not this month,
  not this week, not today, not tonight, not urgent, one of these days, some other day,
  some other time, someday, sometime, sometime in the future, sometime soon, sometime this month,
  sometime this week, sometime this year, that can wait, there's no hurry, there's no rush,
  when i can, when i get a chance, when i get a minute, when i get around to it,
  when i get round to it, when i get the chance, when i get time, when i have a moment,
  when i have the time, when i have time, when possible, when there's time, whenever i can,
  whenever i get a chance, whenever i have time
`);

export const WEEKEND_PHRASES = parseWordList(`
  at the weekend, on the weekend, over the weekend, the weekend, this coming weekend, this weekend
`);

/** Words before a day that do not change it: "later today", "first thing tomorrow". */
export const DAY_QUALIFIERS = parseWordList(`
  anytime, at some point, first thing, later, later on, some time, sometime
`);

export const DUE_PREFIXES = parseWordList(`
  before, by, deadline, deadline :, deadline is, due, due :, due back, due back by, due back on,
  due before, due by, due date, due date :, due for, due in by, due on, no later than,
  not later than, on or before
`);

/** Verbs that join an event to its day: "the party is on Friday". */
export const COPULAS = parseWordList(`
  are, coming up, happening, is, is coming up, is scheduled, it is, it's, scheduled, that is,
  that is scheduled, that's, they're, which is, which is scheduled
`);

export const DURATION_PREFIXES = parseWordList(`
  est, for, it should take, it takes, it will take, it'll take, might take, only takes,
  should only take, should take, takes, that should take, that takes, that will take, that'll take,
  which takes, which will take, will take
`);

export const APPROXIMATIONS = parseWordList(`
  about, approx, approximately, around, at least, just, like, maybe, only, roughly, ~
`);

/** Times of day that have no number. They stay in the title. */
export const NAMED_TIMES = parseWordList(`
  after breakfast, after class, after dinner, after lunch, after school, after work, at bedtime,
  at lunch, at lunchtime, at night, before bed, before breakfast, before dinner, before lunch,
  before school, before work, in a bit, in a few hours, in a few minutes, in a while,
  in the afternoon, in the evening, in the morning, on my way home, on the way home, this week
`);

/** Words that the readers in schedule/ spell out themselves. */
export const GRAMMAR_WORDS = parseWordList(`
  @, a, an, but, coming, couple, each, end, eod, eom, eow, every, from, half, midday, midnight,
  noon, quarter, single, today's, tomorrow, tomorrow's, tonight's, until, upcoming, weekly, within
`);
