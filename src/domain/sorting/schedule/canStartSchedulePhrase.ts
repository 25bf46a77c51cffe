import { getKey, skipKey, type Token } from '../tokens/token';
import { DETERMINERS, PREPOSITIONS } from '../wordLists/functionWords';
import { CARDINAL_NUMBERS, ORDINAL_NUMBERS } from '../wordLists/numberWords';
import { listEntries } from '../wordLists/parseWordList';
import * as scheduleWords from '../wordLists/scheduleWords';

const PHRASES = [
  ...Object.values(scheduleWords),
  CARDINAL_NUMBERS,
  ORDINAL_NUMBERS,
]
  .flatMap(listEntries)
  .map(phrase => phrase.split(' '));

const FIRST_WORDS = new Set(PHRASES.map(words => words[0]));
const ALL_WORDS = new Set(PHRASES.flat());
const FUNCTION_WORDS = new Set([...DETERMINERS, ...PREPOSITIONS]);

/** "3pm", "~20", "½", "Mondays", "mon-fri". */
const UNLISTED_FORM = /^(?:[\d~½]|mon|tue|wed|thu|fri|sat|sun)/;

/** A cheap test that spares most words the phrase readers. */
export function canStartSchedulePhrase(
  tokens: Token[],
  index: number,
): boolean {
  const { key } = tokens[index];
  if (!FIRST_WORDS.has(key)) {
    return UNLISTED_FORM.test(key);
  }
  if (!FUNCTION_WORDS.has(key)) {
    return true;
  }
  const nextKey = getKey(tokens, skipKey(tokens, index + 1, 'the'));
  return ALL_WORDS.has(nextKey) || UNLISTED_FORM.test(nextKey);
}
