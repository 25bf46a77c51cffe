import { isDayToken, isTimeToken } from '../schedule/schedulePhrase';
import { getKey, isWord } from '../tokens/token';
import {
  COMMENT_WORDS,
  DETERMINERS,
  MODIFIERS,
  NON_FINAL_WORDS,
  PREPOSITIONS,
} from '../wordLists/functionWords';
import {
  APPOINTMENT_NOUNS,
  CHORE_NOUNS,
  ERRAND_NOUNS,
  MEAL_NOUNS,
} from '../wordLists/nouns';
import { CHORE_VERBS, CONTACT_VERBS } from '../wordLists/verbs';
import {
  followsTaskComma,
  standsBetweenTasks,
  type SplitContext,
} from './splitContext';
import type { Segment } from './splitSegments';

const LIST_PREPOSITIONS = new Set(['about', 'for', 'with']);

/** The last word before any preposition or schedule phrase: "appointment" in "vet appointment for Rex". */
function getHeadNoun({ body }: Segment): string {
  const endIndex = body.findIndex(
    token => !isWord(token) || PREPOSITIONS.has(token.key),
  );
  return getKey(body, (endIndex === -1 ? body.length : endIndex) - 1);
}

function isTaskNoun(noun: string): boolean {
  return CHORE_NOUNS.has(noun) || APPOINTMENT_NOUNS.has(noun);
}

function hasListPreposition({ body }: Segment): boolean {
  return body.some(token => LIST_PREPOSITIONS.has(token.key));
}

function hasSchedule({ tokens }: Segment): boolean {
  return tokens.some(token => token.kind === 'schedule');
}

/** "e.g. the lemon one", "if it is open", "it's leaking". */
function isComment({ body }: Segment): boolean {
  const { key, text } = body[0];
  return (
    text.startsWith('(') ||
    PREPOSITIONS.has(key) ||
    COMMENT_WORDS.has(key) ||
    (NON_FINAL_WORDS.has(key) && !DETERMINERS.has(key) && !MODIFIERS.has(key))
  );
}

/** True when a noun after the clause can be one more object: "buy eggs", "meeting with Tom", "kit: towel". */
function hasOpenList({ first, previous }: SplitContext): boolean {
  const { verbPhrase, body } = first;
  return (
    previous !== first ||
    (verbPhrase !== null &&
      verbPhrase.confidence !== 'low' &&
      body.length > verbPhrase.objectIndex) ||
    body[0].key === 'need' ||
    hasListPreposition(first)
  );
}

function hasSeparator({ separators }: Segment, key: string): boolean {
  return separators.some(token => token.key === key);
}

/** "call mum, laundry" names two tasks, and "do laundry, dishes" one. */
function isUnlikelyObject(context: SplitContext, noun: string): boolean {
  const { first, segment } = context;
  const verb = first.body[0].key;
  if (CHORE_NOUNS.has(noun)) {
    return !CHORE_VERBS.has(verb);
  }
  if (APPOINTMENT_NOUNS.has(noun) || ERRAND_NOUNS.has(noun)) {
    return hasSchedule(segment) || !CONTACT_VERBS.has(verb);
  }
  return hasListPreposition(segment) && followsTaskComma(context);
}

/** Decides for a noun phrase that could also be one more object of the clause. */
function isTaskAfterList(context: SplitContext): boolean {
  const { first, previous, segment } = context;
  const noun = getHeadNoun(segment);
  if (segment.boundary === 'and' && !hasSeparator(segment, ',')) {
    return (
      APPOINTMENT_NOUNS.has(noun) &&
      hasSchedule(segment) &&
      !CONTACT_VERBS.has(first.body[0].key)
    );
  }
  const isNextInSequence =
    hasSeparator(segment, 'then') ||
    isDayToken(previous.tokens[previous.tokens.length - 1]);
  if (
    segment.tokens.some(isTimeToken) ||
    (isNextInSequence && (isTaskNoun(noun) || MEAL_NOUNS.has(noun)))
  ) {
    return true;
  }
  return (
    !DETERMINERS.has(segment.body[0].key) &&
    (isUnlikelyObject(context, noun) || standsBetweenTasks(context))
  );
}

/** Decides whether a segment that does not start with a verb is a task of its own. */
export function isNewNounPhrase(context: SplitContext): boolean {
  const { first, previous, segment } = context;
  if (segment.boundary === 'dash' || isComment(segment)) {
    return false;
  }
  const statesNeed = segment.body.some(
    ({ key }) => key === 'needs' || key === 'need',
  );
  if (statesNeed || (hasSchedule(previous) && hasSchedule(segment))) {
    return true;
  }
  if (hasOpenList(context)) {
    return isTaskAfterList(context);
  }
  if (segment.boundary !== 'and') {
    return true;
  }
  const endsCommaList = first.boundary === 'comma';
  return (
    endsCommaList ||
    (!first.hasOpener &&
      isTaskNoun(getHeadNoun(previous)) &&
      isTaskNoun(getHeadNoun(segment)))
  );
}
