import { parseWordSet } from './parseWordList';

/** A day after one of these is part of a name or of another expression: "Black Friday". */
export const DAY_NAME_MODIFIERS = parseWordSet(`
  ash, black, cyber, days, easter, first, fourth, hours, minutes, mr, mrs, ms, once, palm, past,
  previous, second, shrove, spend, taco, third, times, twice, usa, weeks, years
`);

/** Words of a recurrence that weekdays cannot express: "on the 1st of every month". */
export const RECURRENCE_WORDS = parseWordSet(`
  annually, biweekly, every, fortnightly
`);

/** A day after one of these belongs to an embedded statement: "ask if the shop opens on Sunday". */
export const EMBEDDING_WORDS = parseWordSet(`
  because, he's, i'll, i'm, if, she's, they're, we'll, we're, whether, who's
`);

/** A length of time before one of these is an offset: "10 minutes early". */
export const OFFSET_WORDS = parseWordSet(
  `after, ahead, before, early, from, later, per, prior`,
);

/** A length of time after one of these is its setting: "a timer for 10 minutes". */
export const TIMED_NOUNS = parseWordSet(`alarm, parking, timeout, timer`);

export const DISTANCE_VERBS = parseWordSet(`cut, jog, measure, run, swim`);
