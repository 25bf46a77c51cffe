import { getKey, type Token } from '../tokens/token';
import { DETERMINERS, PREPOSITIONS } from '../wordLists/functionWords';
import { CARDINAL_NUMBERS, ORDINAL_NUMBERS } from '../wordLists/numberWords';
import * as scheduleWords from '../wordLists/scheduleWords';

const VOCABULARY = new Set(
  [...Object.values(scheduleWords), CARDINAL_NUMBERS, ORDINAL_NUMBERS]
    .flatMap(list => (Array.isArray(list) ? list : [...list.keys()]))
    .flatMap(phrase => phrase.split(' ')),
);

/** "3pm", "~20", "½", "forty-five", "mon/wed". */
const NUMBER_OR_COMPOUND = /[\d½/-]/;

function isScheduleWord(key: string): boolean {
  return VOCABULARY.has(key) || NUMBER_OR_COMPOUND.test(key);
}

/** A cheap test that spares most words the phrase readers. */
export function canStartSchedulePhrase(
  tokens: Token[],
  index: number,
): boolean {
  const { key } = tokens[index];
  if (!isScheduleWord(key)) {
    return false;
  }
  const needsNextWord = DETERMINERS.has(key) || PREPOSITIONS.has(key);
  return !needsNextWord || isScheduleWord(getKey(tokens, index + 1));
}
