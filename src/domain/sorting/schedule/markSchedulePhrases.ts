import { mergeTokens, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { canStartSchedulePhrase } from './canStartSchedulePhrase';
import { readSchedulePhrase } from './readSchedulePhrase';
import { isTimeToken } from './schedulePhrase';

const OPENING_BRACKETS = '([';
const BRACKETED_TEXT = /^[([]([^([]+)[)\]]$/;

/** Turns "(due Friday, 2h)" into "(due Friday)" and "(2h)". Any other token is returned as it is. */
function markBracketedPhrases(token: Token): Token[] {
  const content = BRACKETED_TEXT.exec(token.text)?.[1].trim();
  if (!content) {
    return [token];
  }
  const parts = markSchedulePhrases(tokenize(content)).filter(
    part => part.kind !== 'punctuation',
  );
  if (parts.every(isTimeToken) || parts.some(part => part.phrase === null)) {
    return [token];
  }
  return parts.map(part => ({
    ...part,
    text: parts.length === 1 ? token.text : `(${part.text})`,
    hasLeadingSpace: true,
    phrase: part.phrase && { ...part.phrase, form: 'standalone' },
  }));
}

/**
 * Merges each run of words that can state a schedule into one token, so that no later step splits
 * "Feb. 2, 2027". `rejectDoubtfulPhrases` decides later whether the words are meant that way.
 */
export function markSchedulePhrases(tokens: Token[]): Token[] {
  const markedTokens: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const phrase = canStartSchedulePhrase(tokens, index)
      ? readSchedulePhrase(tokens, index)
      : null;
    if (phrase) {
      markedTokens.push(
        mergeTokens(
          tokens.slice(index, phrase.endIndex),
          'schedule',
          phrase.value,
        ),
      );
      index = phrase.endIndex;
    } else if (OPENING_BRACKETS.includes(tokens[index].text[0])) {
      markedTokens.push(...markBracketedPhrases(tokens[index++]));
    } else {
      markedTokens.push(tokens[index++]);
    }
  }
  return markedTokens;
}
