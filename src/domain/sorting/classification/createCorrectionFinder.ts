import { DEFAULT_TYPE_IDS } from '../../taskTypes/taskType';
import { createSubstringSearch } from './createSubstringSearch';
import {
  getTitleFeatures,
  haveSameAction,
  haveSameSubject,
  type TitleFeatures,
} from './titleSimilarity';
import type { TypeCorrection } from './typeCorrection';
import { getInvariantPrefix } from './wordForms';

/** A default type names a kind of action. A user-made type, such as "Music", names a subject. */
function isCorrectionApplicable(
  typeId: string,
  correctedTitle: TitleFeatures,
  title: TitleFeatures,
): boolean {
  const isDefaultType = Object.values(DEFAULT_TYPE_IDS).includes(typeId);
  return isDefaultType
    ? haveSameAction(correctedTitle, title)
    : haveSameSubject(correctedTitle, title);
}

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
      isCorrectionApplicable(
        corrections[index].typeId,
        getCorrectionFeatures(index),
        features,
      ),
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
