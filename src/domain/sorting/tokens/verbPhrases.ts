import {
  AUXILIARY_VERBS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
} from '../wordLists/functionWords';
import { COMPOUND_NOUNS, OBJECT_NOUNS, PERSON_NOUNS } from '../wordLists/nouns';
import {
  AMBIGUOUS_VERBS,
  INTRANSITIVE_VERBS,
  NOUN_LIKE_VERBS,
  OPTIONAL_OBJECT_VERBS,
  PHRASAL_VERBS,
  SHORTAGE_PHRASES,
  UNAMBIGUOUS_VERBS,
  VERB_OBJECT_PAIRS,
} from '../wordLists/verbs';
import { matchPhrases, type Matcher } from './matchers';
import { getKey, getPairKey, isCapitalized, isWord, type Token } from './token';

export interface VerbPhrase {
  /** The verb with its particle, if any: "call", "pick up". */
  verb: string;
  /** How sure it is that the word is a verb here, judged by the words after it. */
  confidence: 'high' | 'medium' | 'low';
  /** The index after `verb`. */
  objectIndex: number;
  hasObject: boolean;
}

const VERBS = new Set([
  ...UNAMBIGUOUS_VERBS,
  ...AMBIGUOUS_VERBS,
  ...NOUN_LIKE_VERBS,
]);

const TASK_START_WORDS = new Set(
  [...VERBS, ...PHRASAL_VERBS, ...VERB_OBJECT_PAIRS, ...SHORTAGE_PHRASES].map(
    phrase => phrase.split(' ', 1)[0],
  ),
);

/** False when neither a verb phrase nor "we're out of" can start with `key`. */
export function canStartTask(key: string): boolean {
  return TASK_START_WORDS.has(key);
}

export function isVerb(key: string): boolean {
  return VERBS.has(key);
}

/** True when `verb` is a whole task without an object. */
export function isStandaloneVerb(verb: string): boolean {
  return INTRANSITIVE_VERBS.has(verb) || OPTIONAL_OBJECT_VERBS.has(verb);
}

/** True when `nouns` has `key`, or has it without a plural "s". */
export function includesNoun(nouns: ReadonlySet<string>, key: string): boolean {
  return nouns.has(key) || (key.endsWith('s') && nouns.has(key.slice(0, -1)));
}

function isName(verb: Token, object: Token): boolean {
  return isCapitalized(object.text) && !isCapitalized(verb.text);
}

function isTypicalObject(verb: Token, object: Token): boolean {
  return (
    OBJECT_PRONOUNS.has(object.key) ||
    PERSON_NOUNS.has(object.key) ||
    OBJECT_NOUNS.has(object.key) ||
    object.key.endsWith("'s") ||
    isName(verb, object)
  );
}

function getConfidence(
  tokens: Token[],
  index: number,
): VerbPhrase['confidence'] {
  const verb = tokens[index];
  if (
    UNAMBIGUOUS_VERBS.has(verb.key) ||
    DETERMINERS.has(getKey(tokens, index + 1)) ||
    VERB_OBJECT_PAIRS.has(getPairKey(tokens, index))
  ) {
    return 'high';
  }
  const object = tokens[index + 1];
  if (NOUN_LIKE_VERBS.has(verb.key)) {
    return isWord(object) && isName(verb, object) ? 'medium' : 'low';
  }
  return isWord(object) && isTypicalObject(verb, object) ? 'high' : 'medium';
}

export function canStartObject(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  return (
    isWord(tokens[index]) &&
    !PREPOSITIONS.has(key) &&
    !PARTICLES.has(key) &&
    !AUXILIARY_VERBS.has(key)
  );
}

const OBJECT_PREPOSITIONS = new Set([
  'about',
  'for',
  'from',
  'of',
  'on',
  'to',
  'with',
]);

/** Returns null when the token at `index` cannot be a verb. */
export function readVerbPhrase(
  tokens: Token[],
  index: number,
): VerbPhrase | null {
  if (
    tokens[index]?.kind !== 'word' ||
    !TASK_START_WORDS.has(tokens[index].key)
  ) {
    return null;
  }
  const { key } = tokens[index];
  const pairKey = getPairKey(tokens, index);
  const isPhrasal = PHRASAL_VERBS.has(pairKey);
  const isListed = isVerb(key) || VERB_OBJECT_PAIRS.has(pairKey);
  if (!isPhrasal && (!isListed || includesNoun(COMPOUND_NOUNS, pairKey))) {
    return null;
  }
  const objectIndex = index + (isPhrasal ? 2 : 1);
  // After an ambiguous verb, a preposition suggests a noun: "a plan for the garden".
  const hasPrepositionalObject =
    (isPhrasal || UNAMBIGUOUS_VERBS.has(key)) &&
    OBJECT_PREPOSITIONS.has(getKey(tokens, objectIndex));
  return {
    verb: isPhrasal ? pairKey : key,
    confidence: isPhrasal ? 'high' : getConfidence(tokens, index),
    objectIndex,
    hasObject: hasPrepositionalObject || canStartObject(tokens, objectIndex),
  };
}

/** True when the token at `index` is most likely the verb of a task. */
export function startsAction(tokens: Token[], index: number): boolean {
  const phrase = readVerbPhrase(tokens, index);
  if (phrase === null) {
    return false;
  }
  return phrase.hasObject
    ? phrase.confidence !== 'low'
    : phrase.confidence === 'high' || isStandaloneVerb(phrase.verb);
}

/** Succeeds where an action starts, and consumes no token. */
export const matchActionStart: Matcher = (tokens, index) =>
  startsAction(tokens, index) ? index : null;

/** "we're out of". */
export const matchShortage: Matcher = matchPhrases(SHORTAGE_PHRASES);
