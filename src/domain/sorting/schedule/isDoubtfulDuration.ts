import { getKey, isWord, type Token } from '../tokens/token';
import { isVerb } from '../tokens/verbPhrases';
import {
  DISTANCE_VERBS,
  OFFSET_WORDS,
  TIMED_NOUNS,
} from '../wordLists/scheduleContextWords';
import { CHORE_NOUNS } from '../wordLists/nouns';
import { SHOPPING_VERBS } from '../wordLists/verbs';

/** "15m" is minutes or metres. */
const NUMBER_WITH_M = /^[\d.]+ ?m$/;
const MAX_MINUTES_WITH_M = 90;
const MINUTE_ROUNDING = 5;

function canBeDistance(tokens: Token[], minutes: number): boolean {
  const firstKey = tokens.find(isWord)?.key ?? '';
  const isActivity =
    (isVerb(firstKey) || CHORE_NOUNS.has(firstKey)) &&
    !SHOPPING_VERBS.has(firstKey) &&
    !DISTANCE_VERBS.has(firstKey);
  return (
    !isActivity ||
    minutes > MAX_MINUTES_WITH_M ||
    minutes % MINUTE_ROUNDING !== 0
  );
}

/** True when the `minutes` at `index` may not be working time: "10 minutes early", "swim 50m". */
export function isDoubtfulDuration(
  tokens: Token[],
  index: number,
  minutes: number,
): boolean {
  const { key, phrase } = tokens[index];
  return (
    TIMED_NOUNS.has(getKey(tokens, index - 1)) ||
    (phrase?.form === 'bare' && OFFSET_WORDS.has(getKey(tokens, index + 1))) ||
    (NUMBER_WITH_M.test(key) && canBeDistance(tokens, minutes))
  );
}
