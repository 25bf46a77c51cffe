import { isTimeToken } from '../schedule/schedulePhrase';
import { isSeparator, isTaskOpener, isWord, type Token } from '../tokens/token';

function isSchedule(token: Token): boolean {
  return token.kind === 'schedule';
}

function isContent({ kind }: Token): boolean {
  return kind === 'word' || kind === 'schedule';
}

function findLastWordIndex(tokens: Token[]): number {
  let index = tokens.length - 1;
  while (index >= 0 && !isWord(tokens[index])) {
    index--;
  }
  return index;
}

/** Keeps the schedule phrases after the last word, each with the separator before it. */
function trimEnding(ending: Token[]): Token[] {
  return ending.filter(
    (token, index) =>
      isSchedule(token) ||
      (isSeparator(token) && ending[index + 1]?.kind === 'schedule'),
  );
}

/**
 * Removes the filler phrases and outer separators of a clause. Filler between two words stays:
 * "buy milk and maybe eggs". A clause with no word keeps its opener: "remind me at 5".
 */
export function removeFillerPhrases(tokens: Token[]): Token[] {
  if (tokens.every(isContent)) {
    return tokens;
  }
  const firstWordIndex = tokens.findIndex(isWord);
  if (firstWordIndex === -1) {
    const isTask = tokens.some(
      token => isSchedule(token) || token.kind === 'request',
    );
    return isTask
      ? tokens.filter(token => token.kind !== 'filler' && !isSeparator(token))
      : [];
  }
  const endingIndex = findLastWordIndex(tokens) + 1;
  const opening = tokens.slice(0, firstWordIndex);
  const body = tokens
    .slice(firstWordIndex, endingIndex)
    .filter(token => !isTaskOpener(token) && token.kind !== 'destination')
    .concat(trimEnding(tokens.slice(endingIndex)));

  if (!opening.some(isTaskOpener)) {
    const keptOpening = opening.filter(
      (token, index) =>
        isSchedule(token) ||
        (token.kind === 'punctuation' && isTimeToken(opening[index - 1])),
    );
    return keptOpening.concat(body);
  }
  // "remind me at 5 to call mum" reads best as "call mum at 5".
  const times = opening
    .filter(isTimeToken)
    .map(token => ({ ...token, hasLeadingSpace: true }));
  return opening
    .filter(token => isSchedule(token) && !isTimeToken(token))
    .concat(body, times);
}
