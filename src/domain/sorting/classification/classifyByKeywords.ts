import { PREFERRED_TYPE_IDS, type LifeArea } from '../../profile/profile';
import {
  DEFAULT_TYPE_IDS,
  type DefaultTypeName,
} from '../../taskTypes/taskType';
import { findKeywords, type KeywordMatch } from './findKeywords';
import type { KeywordKind } from './keywords/listKeywords';
import { PREPOSITIONS } from './wordLists';

const KEYWORD_WEIGHTS: Record<KeywordKind, number> = {
  strongVerbs: 10,
  strongTerms: 8,
  verbs: 6,
  terms: 4,
  weakVerbs: 2,
  weakTerms: 1,
};

/** Decides between equal weights, and between a weak verb and a weak term. */
const LIFE_AREA_BONUS = 1.5;

/** Decides between equal weights: a "gift for client" is a gift. */
const AFTER_PREPOSITION_PENALTY = 0.25;

/** One or two words in the Latin alphabet. */
const BARE_NAME = /^[a-z]+( [a-z]+)?$/;

/** No table lists every product or project, and most unknown bare names are one of the two. */
const BARE_NAME_TYPES: Record<LifeArea, DefaultTypeName> = {
  work: 'Work',
  home: 'Errands',
  both: 'Errands',
};

function getScore(
  { keyword, wordIndex }: KeywordMatch,
  prepositionIndex: number,
  lifeArea: LifeArea,
): number {
  const isPreferredType = PREFERRED_TYPE_IDS[lifeArea].includes(
    DEFAULT_TYPE_IDS[keyword.typeName],
  );
  const isAfterPreposition =
    prepositionIndex !== -1 && wordIndex > prepositionIndex;
  return (
    KEYWORD_WEIGHTS[keyword.kind] +
    (isPreferredType ? LIFE_AREA_BONUS : 0) -
    (isAfterPreposition ? AFTER_PREPOSITION_PENALTY : 0)
  );
}

/**
 * The type of the keyword with the highest score. The last of equal scores wins, because the last
 * noun of a compound is its head: a "client gift" is a gift.
 */
export function classifyByKeywords(
  words: string[],
  lifeArea: LifeArea,
): DefaultTypeName {
  const matches = findKeywords(words);
  if (matches.length === 0) {
    return BARE_NAME.test(words.join(' '))
      ? BARE_NAME_TYPES[lifeArea]
      : 'Other';
  }
  const prepositionIndex = words.findIndex(word => PREPOSITIONS.has(word));
  const scores = matches.map(match =>
    getScore(match, prepositionIndex, lifeArea),
  );
  const bestMatch = matches[scores.lastIndexOf(Math.max(...scores))];
  return bestMatch.keyword.typeName;
}
