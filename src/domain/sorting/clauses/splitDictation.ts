import { isDayToken } from '../schedule/schedulePhrase';
import { isEmoji, isTaskOpener, type Token } from '../tokens/token';
import { startsNewVerbPhrase } from './startsNewVerbPhrase';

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
    if (token.kind === 'word') {
      firstWordIndex = firstWordIndex ?? index;
      lastWordIndex = index;
    }
  }
  parts.push(tokens.slice(startIndex));
  return parts;
}
