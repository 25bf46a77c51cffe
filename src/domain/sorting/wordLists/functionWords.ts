import { parseWordList, parseWordSet } from './parseWordList';

export const DETERMINERS = parseWordSet(`
  a, all, an, another, any, both, each, every, his, its, more, my, our, some, the, their, these,
  this, those, your
`);

export const SUBJECT_PRONOUNS = parseWordSet(`
  he, he'll, he's, i, i'd, i'll, i'm, i've, it'll, it's, she, she'll, she's, that's, there's, they,
  they'll, they're, they've, we, we'll, we're, we've, you, you'll, you're
`);

export const OBJECT_PRONOUNS = parseWordSet(`
  everything, her, him, it, me, myself, someone, something, them, us
`);

export const PREPOSITIONS = parseWordSet(`
  about, above, across, after, against, around, as, at, before, behind, below, between, by, during,
  except, for, from, in, including, inside, into, like, near, of, on, onto, outside, over, per, re,
  regarding, since, than, through, till, to, towards, under, until, via, with, within, without, @
`);

/** Words that can complete a verb after its object: "put the washing on". */
export const PARTICLES = parseWordSet(`
  around, away, back, down, in, inside, off, on, out, outside, over, through, up
`);

/** Words that open a subordinate clause. */
export const SUBORDINATORS = parseWordSet(`
  although, because, cause, cos, cuz, how, if, once, sure, unless, what, what's, when, whenever,
  where, whether, which, while, who, who's, why
`);

export const AUXILIARY_VERBS = parseWordSet(`
  are, aren't, be, been, can, can't, cannot, could, couldn't, did, didn't, does, doesn't, don't,
  had, has, hasn't, haven't, is, isn't, might, must, mustn't, needs, shall, should, shouldn't, was,
  were, won't, would, wouldn't
`);

/** Adjectives and adverbs that come before the word that they modify. */
export const MODIFIERS = parseWordSet(`
  always, annual, big, brief, especially, extra, few, final, free, fresh, full, good, just, large,
  last, latest, little, long, monthly, never, new, next, no, not, old, only, other, quarterly,
  quick, same, short, small, spare, weekly, whole, yearly
`);

/** A phrase cannot end with one of these, so the next word continues it. */
export const NON_FINAL_WORDS: ReadonlySet<string> = new Set([
  ...DETERMINERS,
  ...SUBJECT_PRONOUNS,
  ...SUBORDINATORS,
  ...AUXILIARY_VERBS,
  ...MODIFIERS,
  ...[...PREPOSITIONS].filter(word => !PARTICLES.has(word)),
  ...parseWordList('and/or, but, e.g, i.e, nor, or, so, vs'),
]);

/** After a comma, these start a remark about the previous words. */
export const COMMENT_WORDS = parseWordSet(`
  eg, especially, etc, ideally, ie, important, just, not, only, preferably, urgent
`);
