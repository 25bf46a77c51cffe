import {
  matchFirst,
  matchLookahead,
  matchNegativeLookahead,
  matchPhrases,
  matchRepeated,
  matchSequence,
  matchToken,
} from '../tokens/matchers';
import {
  getKey,
  isSeparator,
  isWord,
  mergeTokens,
  type ReadResult,
  type Token,
  type TokenKind,
} from '../tokens/token';
import { matchActionStart } from '../tokens/verbPhrases';
import {
  ACTION_LINKING_WORDS,
  CLOSING_PHRASES,
  DISCOURSE_PHRASES,
  LINKING_WORDS,
  REMINDER_PHRASES,
} from '../wordLists/fillerPhrases';
import { NON_FINAL_WORDS } from '../wordLists/functionWords';
import { UNAMBIGUOUS_VERBS } from '../wordLists/verbs';
import {
  matchCompleteDestination,
  matchDestination,
} from './destinationGrammar';
import { matchIntent } from './intentGrammar';
import { matchOpeningPhrase, readOpening } from './readOpening';
import { matchReminderRequest } from './requestGrammar';
import { startsMidClauseOpening } from './startsMidClauseOpening';

const matchDiscoursePhrase = matchPhrases(DISCOURSE_PHRASES);
const matchLinkingWord = matchPhrases(LINKING_WORDS);

const matchClosingPhrase = matchSequence(
  matchPhrases(CLOSING_PHRASES),
  matchRepeated(matchPhrases([...CLOSING_PHRASES, ...DISCOURSE_PHRASES])),
  matchNegativeLookahead(matchToken(isWord)),
);

/** The "okay so" of "buy milk okay so I need to call mum", and the "plus" of "buy milk plus call mum". */
const matchLink = matchFirst(
  matchSequence(
    matchLinkingWord,
    matchRepeated(matchLinkingWord),
    matchLookahead(
      matchFirst(
        matchIntent,
        matchReminderRequest,
        matchCompleteDestination,
        matchPhrases([...REMINDER_PHRASES, 'yeah', 'then', 'also']),
      ),
    ),
  ),
  matchSequence(matchPhrases(ACTION_LINKING_WORDS), matchActionStart),
);

const matchInnerPhrase = matchFirst(
  matchDestination,
  matchClosingPhrase,
  matchLink,
  matchDiscoursePhrase,
);

/** True for the last word of "say thanks" and "check mum is okay". */
function completesPhrase(tokens: Token[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1);
  return NON_FINAL_WORDS.has(previousKey) || UNAMBIGUOUS_VERBS.has(previousKey);
}

function readInnerPhrase(
  tokens: Token[],
  index: number,
  expectsDestination: boolean,
): ReadResult<TokenKind> | null {
  if (matchInnerPhrase(tokens, index) === null) {
    return null;
  }
  const destinationEndIndex = expectsDestination
    ? matchDestination(tokens, index)
    : matchCompleteDestination(tokens, index);
  if (destinationEndIndex !== null) {
    return { value: 'destination', endIndex: destinationEndIndex };
  }
  const edgeEndIndex =
    matchClosingPhrase(tokens, index) ?? matchLink(tokens, index);
  const endIndex =
    edgeEndIndex === null || completesPhrase(tokens, index)
      ? matchDiscoursePhrase(tokens, index)
      : edgeEndIndex;
  return endIndex === null ? null : { value: 'filler', endIndex };
}

const matchAnyFiller = matchFirst(matchOpeningPhrase, matchInnerPhrase);

function hasFillerPhrase(tokens: Token[]): boolean {
  for (let index = 0; index < tokens.length; index++) {
    if (matchAnyFiller(tokens, index) !== null) {
      return true;
    }
  }
  return false;
}

/** Merges each filler phrase of a line into one token of kind filler, intent, request or destination. */
export function markFillerPhrases(tokens: Token[]): Token[] {
  if (!hasFillerPhrase(tokens)) {
    return tokens;
  }
  const markedTokens: Token[] = [];
  let expectsDestination = false;
  let index = 0;
  while (index < tokens.length) {
    const isClauseStart = index === 0 || isSeparator(tokens[index - 1]);
    if (isClauseStart || startsMidClauseOpening(tokens, index, markedTokens)) {
      const opening = readOpening(tokens, index);
      opening.tokens.forEach(token => markedTokens.push(token));
      expectsDestination ||= opening.tokens.some(
        token => token.kind === 'request',
      );
      index = opening.endIndex;
    }
    const phrase = readInnerPhrase(tokens, index, expectsDestination);
    if (phrase) {
      markedTokens.push(
        mergeTokens(tokens.slice(index, phrase.endIndex), phrase.value),
      );
      expectsDestination = expectsDestination && phrase.value !== 'destination';
      index = phrase.endIndex;
    } else if (index < tokens.length) {
      markedTokens.push(tokens[index++]);
    }
  }
  return markedTokens;
}
