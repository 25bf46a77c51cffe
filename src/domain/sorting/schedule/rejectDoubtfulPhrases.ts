import { matchPhrases } from '../tokens/matchers';
import { hasOnlyWords, isWord, type Token } from '../tokens/token';
import { readVerbPhrase } from '../tokens/verbPhrases';
import { DETERMINERS } from '../wordLists/functionWords';
import { SCHEDULING_VERBS } from '../wordLists/requestWords';
import {
  EMBEDDING_WORDS,
  RECURRENCE_WORDS,
} from '../wordLists/scheduleContextWords';
import { isDoubtfulDuration } from './isDoubtfulDuration';
import {
  completesPreviousWord,
  isPartOfName,
  isPartOfRange,
  isPartOfWeekdayList,
  modifiesNextWord,
} from './phraseNeighbours';
import { isDayToken, type SchedulePhrase } from './schedulePhrase';

interface ClauseContext {
  tokens: Token[];
  /** The index of the first word, or the token count when there is none. */
  firstWordIndex: number;
  /** The index at which "if the shop is open" starts, or the token count. */
  embeddingIndex: number;
  hasRequest: boolean;
  hasUnsupportedRecurrence: boolean;
}

const matchSchedulingVerb = matchPhrases(SCHEDULING_VERBS);

function getClauseContext(tokens: Token[]): ClauseContext {
  let firstWordIndex = tokens.length;
  let embeddingIndex = tokens.length;
  let hasRequest = false;
  let hasUnsupportedRecurrence = false;
  for (let index = 0; index < tokens.length; index++) {
    const { kind, key } = tokens[index];
    if (kind === 'word' && index < firstWordIndex) {
      firstWordIndex = index;
      hasRequest ||= matchSchedulingVerb(tokens, index) !== null;
    } else if (kind === 'word' && EMBEDDING_WORDS.has(key)) {
      embeddingIndex = Math.min(embeddingIndex, index);
    }
    hasRequest ||= kind === 'request' || kind === 'destination';
    hasUnsupportedRecurrence ||= RECURRENCE_WORDS.has(key);
  }
  return {
    tokens,
    firstWordIndex,
    embeddingIndex,
    hasRequest,
    hasUnsupportedRecurrence,
  };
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
  const { tokens, embeddingIndex, hasRequest } = context;
  const isEmbedded = embeddingIndex < index && isWord(tokens[index - 1]);
  const isTomorrow = phrase.type === 'bucket' && phrase.bucket === 'tomorrow';
  if (
    (isEmbedded && !hasRequest) ||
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
    isPartOfName(tokens, index) ||
    isPartOfRange(tokens, index) ||
    isPartOfWeekdayList(tokens, index) ||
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
  if (hasOnlyWords(tokens)) {
    return tokens;
  }
  const context = getClauseContext(tokens);
  return tokens.map((token, index) =>
    token.phrase === null || isTrusted(context, index, token.phrase)
      ? token
      : { ...token, kind: 'word', phrase: null },
  );
}
