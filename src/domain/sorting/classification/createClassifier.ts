import type { LifeArea } from '../../profile/profile';
import {
  DEFAULT_TYPE_IDS,
  type DefaultTypeName,
} from '../../taskTypes/taskType';
import { normalizeForSearch } from '../../text/text';
import type { TypeCorrection } from './typeCorrection';

const KEYWORDS: [DefaultTypeName, string[]][] = [
  ['Contact', ['call', 'email', 'text', 'reply']],
  ['Work', ['report', 'slides', 'meeting', 'invoice']],
  ['Errands', ['buy', 'pay', 'book', 'return']],
  ['Chores', ['clean', 'wash', 'laundry', 'dishes']],
];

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

export function createClassifier(
  _options: ClassifierOptions,
): (title: string) => Classification {
  return title => {
    const words = normalizeForSearch(title).split(' ');
    const match = KEYWORDS.find(([, keywords]) =>
      keywords.some(keyword => words.includes(keyword)),
    );
    return {
      typeId: DEFAULT_TYPE_IDS[match?.[0] ?? 'Other'],
      isTypeLearned: false,
    };
  };
}
