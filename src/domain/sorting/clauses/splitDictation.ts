import { isDayToken } from '../schedule/schedulePhrase';
import {
  getKey,
  getPairKey,
  isCapitalized,
  isEmoji,
  isTaskOpener,
  isWord,
  type Token,
} from '../tokens/token';
import {
  includesNoun,
  matchShortage,
  readVerbPhrase,
  type VerbPhrase,
} from '../tokens/verbPhrases';
import {
  DETERMINERS,
  NON_FINAL_WORDS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../wordLists/functionWords';
import {
  CHORE_NOUNS,
  COMPOUND_HEADS,
  COMPOUND_NOUNS,
  MEAL_NOUNS,
  OBJECT_NOUNS,
  PERSON_NOUNS,
} from '../wordLists/nouns';
import {
  CAUSATIVE_VERBS,
  INTRANSITIVE_VERBS,
  PERCEPTION_VERBS,
  PHRASAL_VERBS,
  SELF_CONTAINED_VERBS,
  UNAMBIGUOUS_VERBS,
} from '../wordLists/verbs';

/** How many words the subject of an embedded verb can have: "check if the kids eat lunch". */
const MAX_SUBJECT_LENGTH = 2;

/** Not "glass", "status" or "Sam's". */
const PLURAL_NOUN = /[^su']s$/;

/** False for the second word of "help with", "have a" and "have lunch". */
function canStartSubject(key: string): boolean {
  return !PREPOSITIONS.has(key) && !MEAL_NOUNS.has(key) && key !== 'a';
}

/** True when the words before `index` are the subject of the verb there: "help Sam move the sofa". */
function hasEmbeddedSubject(
  tokens: Token[],
  index: number,
  firstWordIndex: number,
): boolean {
  const firstIndex = Math.max(firstWordIndex, index - MAX_SUBJECT_LENGTH - 1);
  const followsPerson = PERSON_NOUNS.has(tokens[index - 1].key);
  return tokens
    .slice(firstIndex, index - 1)
    .some(
      ({ key }, offset) =>
        (CAUSATIVE_VERBS.has(key) ||
          SUBORDINATORS.has(key) ||
          (followsPerson && PERCEPTION_VERBS.has(key))) &&
        canStartSubject(getKey(tokens, firstIndex + offset + 1)),
    );
}

/** True when `token` usually ends a task, so that an ambiguous verb after it starts the next. */
function isTypicalEnding(token: Token): boolean {
  return (
    !isWord(token) ||
    OBJECT_NOUNS.has(token.key) ||
    PERSON_NOUNS.has(token.key) ||
    OBJECT_PRONOUNS.has(token.key) ||
    PARTICLES.has(token.key) ||
    PLURAL_NOUN.test(token.key)
  );
}

function isClearVerbPhrase(
  tokens: Token[],
  index: number,
  phrase: VerbPhrase,
): boolean {
  const previous = tokens[index - 1];
  if (!phrase.hasObject) {
    return SELF_CONTAINED_VERBS.has(phrase.verb) && isTypicalEnding(previous);
  }
  if (UNAMBIGUOUS_VERBS.has(tokens[index].key)) {
    return true;
  }
  const object = tokens[phrase.objectIndex];
  const canBeCompound =
    includesNoun(COMPOUND_HEADS, object.key) && !isCapitalized(object.text);
  return phrase.confidence === 'high'
    ? !canBeCompound || isTypicalEnding(previous)
    : phrase.confidence === 'medium' &&
        !canBeCompound &&
        isTypicalEnding(previous);
}

/** True for the schedule phrase in "print tomorrow's" and "book 30 minute", which a noun must follow. */
function isAttributive({ phrase }: Token, followsFirstWord: boolean): boolean {
  return (
    phrase?.form === 'possessive' ||
    (followsFirstWord && phrase?.form === 'bare' && phrase.type !== 'bucket')
  );
}

/** True when the words from `firstWordIndex` to `lastWordIndex` can be a whole task. */
function isCompleteTask(
  tokens: Token[],
  firstWordIndex: number,
  lastWordIndex: number,
): boolean {
  if (tokens[lastWordIndex + 1].kind === 'schedule') {
    return (
      !DETERMINERS.has(tokens[lastWordIndex].key) &&
      !isAttributive(
        tokens[lastWordIndex + 1],
        lastWordIndex === firstWordIndex,
      )
    );
  }
  const lastKey = tokens[lastWordIndex].key;
  if (NON_FINAL_WORDS.has(lastKey) || lastKey.endsWith("'s")) {
    return false;
  }
  const leadingPhrase = readVerbPhrase(tokens, firstWordIndex);
  if (leadingPhrase) {
    return (
      lastWordIndex >= leadingPhrase.objectIndex ||
      INTRANSITIVE_VERBS.has(leadingPhrase.verb) ||
      SELF_CONTAINED_VERBS.has(leadingPhrase.verb)
    );
  }
  return lastWordIndex > firstWordIndex || CHORE_NOUNS.has(lastKey);
}

function startsNewVerbPhrase(
  tokens: Token[],
  index: number,
  firstWordIndex: number,
  lastWordIndex: number,
): boolean {
  const phrase = readVerbPhrase(tokens, index);
  if (phrase === null) {
    return (
      matchShortage(tokens, index) !== null &&
      isCompleteTask(tokens, firstWordIndex, lastWordIndex)
    );
  }
  const previousPairKey = getPairKey(tokens, index - 1);
  return (
    isClearVerbPhrase(tokens, index, phrase) &&
    isCompleteTask(tokens, firstWordIndex, lastWordIndex) &&
    !includesNoun(COMPOUND_NOUNS, previousPairKey) &&
    !PHRASAL_VERBS.has(previousPairKey) &&
    !hasEmbeddedSubject(tokens, index, firstWordIndex)
  );
}

/** A day or an emoji between two tasks belongs to the first, unless that already has one. */
function findBoundaryIndex(
  tokens: Token[],
  startIndex: number,
  lastWordIndex: number,
  nextIndex: number,
): number {
  const hasEmojiBullets =
    isEmoji(tokens[startIndex]) &&
    isEmoji(tokens[lastWordIndex]) &&
    lastWordIndex > startIndex;
  if (hasEmojiBullets) {
    return lastWordIndex;
  }
  let hasDay = false;
  for (let index = startIndex; index < nextIndex; index++) {
    if (isDayToken(tokens[index])) {
      if (hasDay && index > lastWordIndex) {
        return index;
      }
      hasDay = true;
    }
  }
  return nextIndex;
}

/** Splits `tokens`, which contain no separator, before each new verb phrase or "I need to". */
export function splitDictation(tokens: Token[]): Token[][] {
  const parts: Token[][] = [];
  let startIndex = 0;
  let firstWordIndex: number | null = null;
  let lastWordIndex = 0;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (
      firstWordIndex !== null &&
      (isTaskOpener(token) ||
        startsNewVerbPhrase(tokens, index, firstWordIndex, lastWordIndex))
    ) {
      const boundaryIndex = findBoundaryIndex(
        tokens,
        startIndex,
        lastWordIndex,
        index,
      );
      parts.push(tokens.slice(startIndex, boundaryIndex));
      startIndex = boundaryIndex;
      firstWordIndex = null;
    }
    if (isWord(token)) {
      firstWordIndex = firstWordIndex ?? index;
      lastWordIndex = index;
    }
  }
  parts.push(tokens.slice(startIndex));
  return parts;
}
