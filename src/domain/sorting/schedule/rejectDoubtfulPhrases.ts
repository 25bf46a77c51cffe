import { matchPhrases } from '../tokens/matchers';
import { getKey, isCapitalized, isWord, type Token } from '../tokens/token';
import { readVerbPhrase } from '../tokens/verbPhrases';
import {
  DAY_NAME_MODIFIERS,
  EMBEDDING_WORDS,
  RECURRENCE_WORDS,
} from '../wordLists/scheduleContextWords';
import {
  DETERMINERS,
  NON_FINAL_WORDS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../wordLists/functionWords';
import { parseWordList } from '../wordLists/parseWordList';
import { SCHEDULING_VERBS } from '../wordLists/requestWords';
import { isDoubtfulDuration } from './isDoubtfulDuration';
import { isDayToken, type SchedulePhrase } from './schedulePhrase';

interface ClauseContext {
  tokens: Token[];
  /** The index of the first word, or the token count when there is none. */
  firstWordIndex: number;
  /** The index at which "if the shop is open" starts, or -1. */
  subordinateIndex: number;
  hasRequest: boolean;
  hasLowerCaseWord: boolean;
  hasUnsupportedRecurrence: boolean;
}

/** A schedule phrase before any other word modifies that word: "Sunday roast", "2 minute noodles". */
const FOLLOWING_WORDS: ReadonlySet<string> = new Set([
  ...[...PREPOSITIONS].filter(word => !['of', 'than', 'except'].includes(word)),
  ...SUBORDINATORS,
  ...SUBJECT_PRONOUNS,
  ...parseWordList(
    'again, but, early, instead, online, or, sharp, so, starting, urgent, using',
  ),
]);

const RANGE_WORDS = new Set(
  parseWordList('-, and, or, through, till, to, until'),
);
const STARTS_WITH_LETTER = /^[a-zà-ÿ]/;
const CAPITALIZED_DAY_WORD =
  /\b(Today|Tonight|Tomorrow|Later|Daily|Day|Night|Minutes)\b/;

const matchSchedulingVerb = matchPhrases(SCHEDULING_VERBS);

function getClauseContext(tokens: Token[]): ClauseContext {
  const wordIndex = tokens.findIndex(isWord);
  const firstWordIndex = wordIndex === -1 ? tokens.length : wordIndex;
  return {
    tokens,
    firstWordIndex,
    subordinateIndex: tokens.findIndex(
      ({ key }, index) => index > firstWordIndex && EMBEDDING_WORDS.has(key),
    ),
    hasRequest:
      tokens.some(({ kind }) => kind === 'request' || kind === 'destination') ||
      matchSchedulingVerb(tokens, firstWordIndex) !== null,
    hasLowerCaseWord: tokens.some(({ text }) => STARTS_WITH_LETTER.test(text)),
    hasUnsupportedRecurrence: tokens.some(({ key }) =>
      RECURRENCE_WORDS.has(key),
    ),
  };
}

/** "Psychology Today", "The Day After Tomorrow", "Saturday Night Live". */
function isPartOfName(
  { tokens, hasLowerCaseWord }: ClauseContext,
  index: number,
): boolean {
  if (
    index === 0 ||
    !hasLowerCaseWord ||
    !CAPITALIZED_DAY_WORD.test(tokens[index].text)
  ) {
    return false;
  }
  const nearbyWords = tokens
    .slice(Math.max(1, index - 1), index + 2)
    .flatMap(token => token.text.split(' '));
  return nearbyWords.filter(isCapitalized).length > 1;
}

/** "Monday to Friday", "today or tomorrow". */
function isPartOfRange(tokens: Token[], index: number): boolean {
  return [-1, 1].some(step => {
    const otherToken = tokens[index + 2 * step];
    return (
      RANGE_WORDS.has(getKey(tokens, index + step)) &&
      isDayToken(otherToken) &&
      otherToken.phrase?.form !== 'standalone'
    );
  });
}

function modifiesNextWord(tokens: Token[], index: number): boolean {
  const nextKey = getKey(tokens, index + 1);
  return (
    isWord(tokens[index + 1]) &&
    STARTS_WITH_LETTER.test(nextKey) &&
    !FOLLOWING_WORDS.has(nextKey)
  );
}

/** "about Friday", "the daily", "Black Friday", "plan next week". */
function completesPreviousWord(tokens: Token[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1);
  return (
    isWord(tokens[index - 1]) &&
    (NON_FINAL_WORDS.has(previousKey) ||
      DAY_NAME_MODIFIERS.has(previousKey) ||
      (previousKey === 'plan' && !isWord(tokens[index - 2])))
  );
}

/** Judges a phrase that comes before the first word of its clause. */
function isTrustedOpening(
  context: ClauseContext,
  index: number,
  phrase: SchedulePhrase,
): boolean {
  const { tokens, hasRequest } = context;
  if (phrase.form === 'possessive') {
    return hasRequest;
  }
  if (!modifiesNextWord(tokens, index) || phrase.form === 'prefixed') {
    return true;
  }
  const isNearDay = phrase.type === 'bucket' && phrase.bucket !== 'later';
  const verbPhrase = readVerbPhrase(tokens, index + 1);
  return (
    isNearDay ||
    (hasRequest && isDayToken(tokens[index])) ||
    (verbPhrase !== null &&
      verbPhrase.hasObject &&
      verbPhrase.confidence !== 'low')
  );
}

/** Judges a phrase that comes after the first word of its clause. */
function isTrustedAfterWord(
  context: ClauseContext,
  index: number,
  phrase: SchedulePhrase,
): boolean {
  const { tokens, subordinateIndex, hasRequest } = context;
  const isInSubordinateClause =
    subordinateIndex !== -1 &&
    subordinateIndex < index &&
    isWord(tokens[index - 1]);
  const isTomorrow = phrase.type === 'bucket' && phrase.bucket === 'tomorrow';
  if (
    (isInSubordinateClause && !hasRequest) ||
    (modifiesNextWord(tokens, index) && !isTomorrow)
  ) {
    return false;
  }
  if (phrase.form === 'bare') {
    return !completesPreviousWord(tokens, index);
  }
  return (
    phrase.form === 'prefixed' || (phrase.form === 'purpose' && hasRequest)
  );
}

function isTrusted(
  context: ClauseContext,
  index: number,
  phrase: SchedulePhrase,
): boolean {
  const { tokens, firstWordIndex, hasRequest } = context;
  if (
    phrase.type === 'duration' &&
    isDoubtfulDuration(tokens, index, phrase.minutes)
  ) {
    return false;
  }
  if (phrase.form === 'standalone') {
    return true;
  }
  if (
    isPartOfName(context, index) ||
    (isDayToken(tokens[index]) && isPartOfRange(tokens, index)) ||
    (phrase.type === 'date' && context.hasUnsupportedRecurrence)
  ) {
    return false;
  }
  // In "remind me about the Friday meeting", only an article separates the day from the request.
  const followsRequest =
    hasRequest &&
    index === firstWordIndex + 1 &&
    DETERMINERS.has(tokens[firstWordIndex].key) &&
    isDayToken(tokens[index]);
  return index < firstWordIndex || followsRequest
    ? isTrustedOpening(context, index, phrase)
    : isTrustedAfterWord(context, index, phrase);
}

/** Turns each schedule phrase of the clause that may mean something else back into a word. */
export function rejectDoubtfulPhrases(tokens: Token[]): Token[] {
  if (tokens.every(token => token.phrase === null)) {
    return tokens;
  }
  const context = getClauseContext(tokens);
  return tokens.map((token, index) =>
    token.phrase === null || isTrusted(context, index, token.phrase)
      ? token
      : { ...token, kind: 'word', phrase: null },
  );
}
