import { getKey, skipKey, type Token } from '../tokens/token';
import { DETERMINERS, PREPOSITIONS } from '../wordLists/functionWords';
import { CARDINAL_NUMBERS, ORDINAL_NUMBERS } from '../wordLists/numberWords';
import * as scheduleWords from '../wordLists/scheduleWords';

const PHRASES = [
  ...Object.values(scheduleWords),
  CARDINAL_NUMBERS,
  ORDINAL_NUMBERS,
]
  .flatMap(list => (Array.isArray(list) ? list : [...list.keys()]))
  .map(phrase => phrase.split(' '));

const FIRST_WORDS = new Set(PHRASES.map(words => words[0]));
const ALL_WORDS = new Set(PHRASES.flat());
const FUNCTION_WORDS = new Set([...DETERMINERS, ...PREPOSITIONS]);

const NUMBER_STARTS = new Set('0123456789~½');
const WEEKDAY_PREFIX_LENGTH = 3;

/** "3pm", "~20", "½", "Mondays", "mon-fri". */
function isUnlistedForm(key: string): boolean {
  return (
    NUMBER_STARTS.has(key[0]) ||
    scheduleWords.WEEKDAYS_BY_NAME.has(key.slice(0, WEEKDAY_PREFIX_LENGTH))
  );
}

/** A cheap test that spares most words the phrase readers. */
export function canStartSchedulePhrase(
  tokens: Token[],
  index: number,
): boolean {
  const { key } = tokens[index];
  if (!FIRST_WORDS.has(key)) {
    return isUnlistedForm(key);
  }
  if (!FUNCTION_WORDS.has(key)) {
    return true;
  }
  const nextKey = getKey(tokens, skipKey(tokens, index + 1, 'the'));
  return ALL_WORDS.has(nextKey) || isUnlistedForm(nextKey);
}
