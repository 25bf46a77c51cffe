import {
  getKey,
  getPairKey,
  isCapitalized,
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
  CONTACT_VERBS,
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
  // In "finish the sales plan call the bank", the second verb is the one that starts a task.
  const nextPhrase = readVerbPhrase(tokens, phrase.objectIndex);
  if (
    nextPhrase?.confidence === 'high' &&
    nextPhrase.hasObject &&
    !OBJECT_NOUNS.has(nextPhrase.verb)
  ) {
    return SELF_CONTAINED_VERBS.has(phrase.verb);
  }
  const object = tokens[phrase.objectIndex];
  const canBeCompound =
    includesNoun(COMPOUND_HEADS, object.key) && !isCapitalized(object.text);
  // "email sarah call john".
  const followsName = CONTACT_VERBS.has(getKey(tokens, index - 2));
  return phrase.confidence === 'high'
    ? !canBeCompound || isTypicalEnding(previous)
    : phrase.confidence === 'medium' &&
        !canBeCompound &&
        (isTypicalEnding(previous) || followsName);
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

/** True for the "call" of "phone call", except in "charge my phone call the bank". */
function endsCompound(tokens: Token[], index: number): boolean {
  const pairKey = getPairKey(tokens, index - 1);
  const nextKey = getKey(tokens, index + 1);
  const hasClearObject = DETERMINERS.has(nextKey) || PERSON_NOUNS.has(nextKey);
  return (
    PHRASAL_VERBS.has(pairKey) ||
    (includesNoun(COMPOUND_NOUNS, pairKey) && !hasClearObject)
  );
}

/** True when a task starts at `index`, after the words from `firstWordIndex` to `lastWordIndex`. */
export function startsNewVerbPhrase(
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
  return (
    isClearVerbPhrase(tokens, index, phrase) &&
    isCompleteTask(tokens, firstWordIndex, lastWordIndex) &&
    !endsCompound(tokens, index) &&
    !hasEmbeddedSubject(tokens, index, firstWordIndex)
  );
}
