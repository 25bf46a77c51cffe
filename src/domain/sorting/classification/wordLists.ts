import { parseWordSet } from '../wordLists/parseWordList';

/** Determiners and adverbs that would hide a phrase ("make the bed") or a leading verb. */
export const IGNORED_WORDS = parseWordSet(`
  a, an, the, my, our, your, his, her, their, some, actually, also, definitely, finally, just,
  maybe, please, probably, quickly, really, urgent, urgently
`);

/** Verbs whose particle may follow the object: "put the shopping away". */
export const SEPARABLE_VERBS = parseWordSet(`
  bring, clean, clear, cut, drop, fill, give, hand, hang, let, look, pick, put, send, set, sign,
  sort, take, throw, top, turn, write
`);

export const PARTICLES = parseWordSet(`
  away, back, down, in, off, out, together, up
`);

/** What follows one of these describes the subject of a title: "flowers for the office". */
export const PREPOSITIONS = parseWordSet(`
  about, after, at, before, by, for, from, in, on, re, to, with
`);

/** Words that say nothing about the subject of a title, so sharing one is no sign of similarity. */
export const GENERIC_WORDS = parseWordSet(`
  about, after, again, all, am, and, another, any, are, around, as, at, away, back, be, before, by,
  down, each, for, from, if, in, into, is, it, me, more, no, not, of, off, on, or, out, over, pm,
  re, so, that, them, then, these, this, those, to, together, up, us, with,
  arrange, begin, check, close, consider, continue, do, finish, get, go, have, help, keep, look,
  make, need, open, put, set, start, stop, take, try, use,
  bit, lot, stuff, thing, things, something,
  big, small, little, large, new, old, good, first, last, next, other, extra, quick, spare,
  black, white, grey, gray, red, green, blue, yellow, brown, pink,
  one, two, three, four, five, six, seven, eight, nine, ten,
  today, tonight, tomorrow, morning, afternoon, evening, night, day, week, weekend, month, year,
  time, min, mins, minute, minutes, hour, hours,
  monday, tuesday, wednesday, thursday, friday, saturday, sunday
`);

/** Spellings that one person may mix. The two of a pair have the same `getInvariantPrefix`. */
export const AMERICAN_SPELLINGS: ReadonlyMap<string, string> = new Map([
  ['catalogue', 'catalog'],
  ['centre', 'center'],
  ['colour', 'color'],
  ['jewellery', 'jewelry'],
  ['licence', 'license'],
  ['neighbour', 'neighbor'],
  ['organise', 'organize'],
  ['practise', 'practice'],
  ['programme', 'program'],
  ['theatre', 'theater'],
]);
