import { getKey, isCapitalized, isWord, type Token } from '../tokens/token';
import {
  NON_FINAL_WORDS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../wordLists/functionWords';
import { parseWordList } from '../wordLists/parseWordList';
import { DAY_NAME_MODIFIERS } from '../wordLists/scheduleContextWords';
import { WEEKDAYS_BY_NAME } from '../wordLists/scheduleWords';
import { isDayToken } from './schedulePhrase';

/** A schedule phrase before any other word modifies that word. */
const FOLLOWING_WORDS: ReadonlySet<string> = new Set([
  ...[...PREPOSITIONS].filter(word => !['of', 'than', 'except'].includes(word)),
  ...SUBORDINATORS,
  ...SUBJECT_PRONOUNS,
  ...parseWordList(
    'again, but, early, first, instead, online, or, sharp, so, starting, urgent, using',
  ),
]);

const RANGE_WORDS = new Set(
  parseWordList('-, and, or, through, till, to, until'),
);
const TITLE_CASE_DISTANCE = 5;
const STARTS_WITH_LETTER = /^[a-zà-ÿ]/;
const CAPITALIZED_DAY_WORD =
  /\b(Today|Tonight|Tomorrow|Later|Daily|Day|Night|Minutes)\b/;

/** "Psychology Today", "The Day After Tomorrow". Capitals mean nothing in a clause that has only those. */
export function isPartOfName(tokens: Token[], index: number): boolean {
  if (index === 0 || !CAPITALIZED_DAY_WORD.test(tokens[index].text)) {
    return false;
  }
  const nearbyWords = tokens
    .slice(Math.max(1, index - 1), index + 2)
    .flatMap(token => token.text.split(' '));
  const isTitleCase = tokens
    .slice(
      Math.max(0, index - TITLE_CASE_DISTANCE),
      index + TITLE_CASE_DISTANCE,
    )
    .every(({ text }) => !STARTS_WITH_LETTER.test(text));
  return !isTitleCase && nearbyWords.filter(isCapitalized).length > 1;
}

function continuesAsRange(
  tokens: Token[],
  index: number,
  step: 1 | -1,
): boolean {
  if (!RANGE_WORDS.has(getKey(tokens, index + step))) {
    return false;
  }
  const otherToken = tokens[index + 2 * step];
  return isDayToken(otherToken) && otherToken.phrase?.form !== 'standalone';
}

/** "Monday to Friday", "today or tomorrow". */
export function isPartOfRange(tokens: Token[], index: number): boolean {
  return (
    isDayToken(tokens[index]) &&
    (continuesAsRange(tokens, index, -1) || continuesAsRange(tokens, index, 1))
  );
}

/** "mon wed fri", "Monday, Thursday". */
export function isPartOfWeekdayList(tokens: Token[], index: number): boolean {
  const isWeekdayAt = (otherIndex: number) =>
    WEEKDAYS_BY_NAME.has(getKey(tokens, otherIndex).replace(/^on /, ''));
  return (
    isWeekdayAt(index) &&
    [-1, 1].some(step =>
      isWeekdayAt(
        index + (getKey(tokens, index + step) === ',' ? 2 * step : step),
      ),
    )
  );
}

/** "Sunday roast", "2 minute noodles". */
export function modifiesNextWord(tokens: Token[], index: number): boolean {
  const nextKey = getKey(tokens, index + 1);
  return (
    isWord(tokens[index + 1]) &&
    STARTS_WITH_LETTER.test(nextKey) &&
    !FOLLOWING_WORDS.has(nextKey)
  );
}

/** "about Friday", "the daily", "Black Friday", "plan next week". */
export function completesPreviousWord(tokens: Token[], index: number): boolean {
  const previousKey = getKey(tokens, index - 1);
  return (
    isWord(tokens[index - 1]) &&
    (NON_FINAL_WORDS.has(previousKey) ||
      DAY_NAME_MODIFIERS.has(previousKey) ||
      (previousKey === 'plan' && !isWord(tokens[index - 2])))
  );
}
