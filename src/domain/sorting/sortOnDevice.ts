import type { LocalDate } from '../dates/localDate';
import type { Bucket } from '../tasks/task';
import {
  createClassifier,
  type Classification,
  type ClassifierOptions,
} from './classification/createClassifier';
import { parseCapture } from './parseCapture';
import type { ParsedItem } from './parsedItem';

export const MAX_CAPTURE_LENGTH = 20_000;

export interface SortedItem extends ParsedItem, Classification {
  bucket: Bucket;
  sortSource: 'device' | 'cloud';
}

interface SortContext extends ClassifierOptions {
  today: LocalDate;
}

export function sortOnDevice(text: string, context: SortContext): SortedItem[] {
  const classifyTitle = createClassifier(context);
  return parseCapture(text, context.today).map(item => ({
    ...item,
    ...classifyTitle(item.title),
    bucket: item.statedBucket ?? 'today',
    sortSource: 'device',
  }));
}
