import { isDayToken } from '../schedule/schedulePhrase';
import { getKey, getPairKey, hasOnlyWords, isWord } from '../tokens/token';
import {
  canStartObject,
  isStandaloneVerb,
  readVerbPhrase,
  type VerbPhrase,
} from '../tokens/verbPhrases';
import { PERSON_NOUNS, SHOP_NOUNS } from '../wordLists/nouns';
import {
  CLEANING_VERBS,
  CONTACT_VERBS,
  DELEGATING_VERBS,
  INTRANSITIVE_VERBS,
  LIGHT_VERBS,
  MOTION_VERBS,
  OPTIONAL_OBJECT_VERBS,
  PREPARATORY_VERBS,
  PURPOSE_PHRASES,
  SHOPPING_VERBS,
  UPKEEP_VERBS,
} from '../wordLists/verbs';
import type { Segment } from './splitSegments';
import {
  followsTaskComma,
  standsBetweenTasks,
  type SplitContext,
} from './splitContext';

function isBareVerb({ verbPhrase, body }: Segment): boolean {
  return verbPhrase !== null && verbPhrase.objectIndex === body.length;
}

/** "wash and fold the laundry", "print, sign and scan the form". */
function sharesObject({ previous, segment, following }: SplitContext): boolean {
  const verb = previous.verbPhrase?.verb ?? '';
  if (!isBareVerb(previous) || INTRANSITIVE_VERBS.has(verb)) {
    return false;
  }
  const last = [segment, ...following].find(
    candidate => candidate.boundary !== 'comma' || !isBareVerb(candidate),
  );
  if (!last?.verbPhrase || last.boundary === 'sentence') {
    return false;
  }
  const lastVerb = last.body[0].key;
  const hasOwnObject =
    CONTACT_VERBS.has(lastVerb) ||
    SHOPPING_VERBS.has(lastVerb) ||
    LIGHT_VERBS.has(lastVerb);
  if (!OPTIONAL_OBJECT_VERBS.has(verb)) {
    // "print, sign, scan the form", but not "fix bug, deploy, write docs".
    const opensVerbList =
      previous.boundary !== 'comma' &&
      previous.verbPhrase?.confidence !== 'low' &&
      !hasOwnObject;
    return last.boundary !== 'comma' || opensVerbList;
  }
  // "sweep and mop the floor", but not "vacuum and call mum".
  return (
    last.boundary === 'and' &&
    last.verbPhrase.hasObject &&
    !hasOwnObject &&
    (!CLEANING_VERBS.has(verb) || CLEANING_VERBS.has(lastVerb))
  );
}

/** "learn to read and write Japanese", "ask Lee to water the plants and feed the cat". */
function continuesInfinitive({
  previous: { body },
  segment,
}: SplitContext): boolean {
  const verbIndex = body.map(token => token.key).lastIndexOf('to') + 1;
  const infinitive = verbIndex > 0 ? readVerbPhrase(body, verbIndex) : null;
  if (
    segment.boundary !== 'and' ||
    infinitive === null ||
    infinitive.confidence === 'low'
  ) {
    return false;
  }
  const isDelegated =
    DELEGATING_VERBS.has(body[0].key) &&
    segment.separators.length === 1 &&
    hasOnlyWords(body);
  return infinitive.objectIndex === body.length || isDelegated;
}

/** "go to the shop and buy milk", but not "go to the shop and pick up the kids". */
function statesPurchase({ previous, segment }: SplitContext): boolean {
  return (
    segment.boundary === 'and' &&
    previous.body.some(token => SHOP_NOUNS.has(token.key)) &&
    MOTION_VERBS.has(previous.body[0].key) &&
    SHOPPING_VERBS.has(segment.body[0].key) &&
    !segment.body.some(token => PERSON_NOUNS.has(token.key))
  );
}

/** "find the receipt and send it to Jo": alone, the second part would not name its object. */
export function refersToPreviousTask({
  body,
  verbPhrase,
  tokens,
}: Segment): boolean {
  const hasOwnDay = tokens.some(isDayToken);
  return (
    !hasOwnDay &&
    ((verbPhrase !== null &&
      (['it', 'them'].includes(getKey(body, 1)) ||
        (getKey(body, 1) === 'that' && !isWord(body[2])))) ||
      PURPOSE_PHRASES.has(getPairKey(body, 0)))
  );
}

function followsPreparation({ previous: { body } }: SplitContext): boolean {
  return body.length <= 2 && PREPARATORY_VERBS.has(getPairKey(body, 0).trim());
}

/** Decides for a doubtful verb without an object: "call mum, vacuum" but "buy bread, water". */
function isTaskWithoutObject(
  context: SplitContext,
  { verb, confidence }: VerbPhrase,
): boolean {
  const leadingVerb = context.first.body[0].key;
  if (confidence === 'medium') {
    return isStandaloneVerb(verb) || followsTaskComma(context);
  }
  const canBeObject = INTRANSITIVE_VERBS.has(verb)
    ? UPKEEP_VERBS.has(leadingVerb) && context.segment.boundary === 'and'
    : SHOPPING_VERBS.has(leadingVerb);
  return (
    (isStandaloneVerb(verb) && !canBeObject) || standsBetweenTasks(context)
  );
}

/** Decides whether a segment that starts with `verbPhrase` is a task of its own. */
export function isNewAction(
  context: SplitContext,
  verbPhrase: VerbPhrase,
): boolean {
  const { first, segment } = context;
  if (
    (isBareVerb(first) && sharesObject(context)) ||
    continuesInfinitive(context) ||
    followsPreparation(context) ||
    statesPurchase(context)
  ) {
    return false;
  }
  if (segment.boundary === 'dash') {
    // "kitchen - wipe the shelves" is one task under a topic.
    return (
      first.verbPhrase !== null &&
      verbPhrase.hasObject &&
      verbPhrase.confidence === 'high'
    );
  }
  if (verbPhrase.confidence === 'high') {
    return true;
  }
  if (!verbPhrase.hasObject) {
    return isTaskWithoutObject(context, verbPhrase);
  }
  if (verbPhrase.confidence === 'medium' || segment.boundary === 'then') {
    return true;
  }
  // "and file insurance claim" is an action, but "and oil level" is a compound noun.
  const hasLongObject = canStartObject(
    segment.body,
    verbPhrase.objectIndex + 1,
  );
  return (
    !SHOPPING_VERBS.has(first.body[0].key) &&
    (segment.boundary === 'comma' || hasLongObject)
  );
}
