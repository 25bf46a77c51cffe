import { createSubstringSearch } from './createSubstringSearch';
import {
  areTitlesSimilar,
  getTitleFeatures,
  type TitleFeatures,
} from './titleSimilarity';
import type { TypeCorrection } from './typeCorrection';
import { getInvariantPrefix } from './wordForms';

/**
 * Returns a function that finds the correction of the same title, else the newest correction of a
 * similar title. `corrections` is newest first.
 */
export function createCorrectionFinder(
  corrections: TypeCorrection[],
): (normalizedTitle: string) => TypeCorrection | undefined {
  const titles = corrections.map(correction => correction.normalizedTitle);
  const searchTitles = createSubstringSearch(titles);
  const cachedFeatures: (TitleFeatures | undefined)[] = new Array(
    titles.length,
  );

  function getCorrectionFeatures(index: number): TitleFeatures {
    return (cachedFeatures[index] ??= getTitleFeatures(titles[index]));
  }

  /** Analysing every correction is slow, so only those that may share a word are compared. */
  function listCandidateIndexes(features: TitleFeatures): number[] {
    return features.distinctiveWords
      .map(getInvariantPrefix)
      .flatMap(searchTitles)
      .sort((first, second) => first - second);
  }

  function findSimilarIndex(normalizedTitle: string): number | undefined {
    const features = getTitleFeatures(normalizedTitle);
    return listCandidateIndexes(features).find(index =>
      areTitlesSimilar(features, getCorrectionFeatures(index)),
    );
  }

  return normalizedTitle => {
    if (corrections.length === 0) {
      return undefined;
    }
    const sameIndex = titles.indexOf(normalizedTitle);
    const index =
      sameIndex === -1 ? findSimilarIndex(normalizedTitle) : sameIndex;
    return index === undefined ? undefined : corrections[index];
  };
}
