import type { LocalDate } from '../dates/localDate';
import { BUCKETS } from '../tasks/task';
import { normalizeTitle } from '../tasks/taskValidation';
import type { ParsedItem } from './parsedItem';

const BUCKET_WORD = /\b(today|tomorrow|later)\b/i;

function parseClause(clauseText: string): ParsedItem {
  const bucketWord = BUCKET_WORD.exec(clauseText)?.[0].toLowerCase();
  const title =
    normalizeTitle(clauseText.replace(BUCKET_WORD, '')) || clauseText;
  return {
    title: title.charAt(0).toUpperCase() + title.slice(1),
    clauseText,
    statedBucket: BUCKETS.find(bucket => bucket === bucketWord) ?? null,
    deadline: null,
    remainingMinutes: null,
    weekdays: null,
  };
}

export function parseCapture(text: string, _today: LocalDate): ParsedItem[] {
  return text
    .split(/[\n,;]/)
    .map(normalizeTitle)
    .filter(Boolean)
    .map(parseClause);
}
