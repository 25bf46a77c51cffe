import type { SortedItem } from '../sorting/sortOnDevice';
import type { Bucket } from '../tasks/task';
import { DEFAULT_TYPE_IDS, type DefaultTypeName } from '../taskTypes/taskType';
import { countCodePoints } from '../text/text';

export const MAX_ITEMS_PER_CALL = 10;
const MAX_CHARACTERS_PER_CALL = 3000;

export type FallbackReason =
  | 'offline'
  | 'limitReached'
  | 'noAnswer'
  | 'tooManyItems';

interface CloudResult {
  bucket: Bucket;
  typeName: DefaultTypeName;
}

/** The texts of the leading items that fit in one call. */
export function getCloudBatch(items: SortedItem[]): string[] {
  const texts = items.slice(0, MAX_ITEMS_PER_CALL).map(item => item.clauseText);
  while (countCodePoints(texts.join('')) > MAX_CHARACTERS_PER_CALL) {
    texts.pop();
  }
  return texts;
}

/** `results[i]` belongs to `items[i]`. Date words and the user's corrections take precedence. */
export function applyCloudResults(
  items: SortedItem[],
  results: CloudResult[],
): SortedItem[] {
  return items.map((item, index) =>
    index < results.length
      ? {
          ...item,
          bucket: item.statedBucket ?? results[index].bucket,
          typeId: item.isTypeLearned
            ? item.typeId
            : DEFAULT_TYPE_IDS[results[index].typeName],
          sortSource: 'cloud',
        }
      : item,
  );
}
