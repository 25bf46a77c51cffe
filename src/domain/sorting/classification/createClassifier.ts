import type { LifeArea } from '../../profile/profile';
import { DEFAULT_TYPE_IDS } from '../../taskTypes/taskType';
import { normalizeForSearch } from '../../text/text';
import { classifyByKeywords } from './classifyByKeywords';
import { createCorrectionFinder } from './createCorrectionFinder';
import { tokenizeNormalizedTitle } from './tokenizeTitle';
import type { TypeCorrection } from './typeCorrection';

export interface ClassifierOptions {
  lifeArea: LifeArea;
  /** Newest first. */
  corrections: TypeCorrection[];
}

export interface Classification {
  typeId: string;
  /** True when a correction by the user decided `typeId`. The cloud must not override it. */
  isTypeLearned: boolean;
}

/** Indexes `corrections`, so create one classifier for all the titles of a capture. */
export function createClassifier({
  lifeArea,
  corrections,
}: ClassifierOptions): (title: string) => Classification {
  const findCorrection = createCorrectionFinder(corrections);

  return title => {
    const normalizedTitle = normalizeForSearch(title);
    const correction = findCorrection(normalizedTitle);
    if (correction) {
      return { typeId: correction.typeId, isTypeLearned: true };
    }
    const words = tokenizeNormalizedTitle(normalizedTitle);
    return {
      typeId: DEFAULT_TYPE_IDS[classifyByKeywords(words, lifeArea)],
      isTypeLearned: false,
    };
  };
}
