import type { SortedItem } from '../sorting/sortOnDevice';
import { MAX_TITLE_LENGTH, normalizeTitle } from '../tasks/taskValidation';
import { countCodePoints } from '../text/text';

/** A sorted item that the user can edit on Review before it is saved. */
export interface Proposal extends SortedItem {
  id: string;
  isTypeEdited: boolean;
  /** Save as a new task even though an open task has the same title. */
  isDuplicateAllowed: boolean;
}

export function createProposal(item: SortedItem, id: string): Proposal {
  return { ...item, id, isTypeEdited: false, isDuplicateAllowed: false };
}

/** The fields of `upper` take precedence. Returns null when the joined title is too long. */
export function mergeProposals(
  upper: Proposal,
  lower: Proposal,
): Proposal | null {
  const title = [upper.title, lower.title]
    .map(normalizeTitle)
    .filter(Boolean)
    .join(', ');
  if (countCodePoints(title) > MAX_TITLE_LENGTH) {
    return null;
  }
  const statedBucket = upper.statedBucket ?? lower.statedBucket;
  return {
    ...upper,
    title,
    statedBucket,
    bucket: statedBucket ?? upper.bucket,
    deadline: upper.deadline ?? lower.deadline,
    remainingMinutes: upper.remainingMinutes ?? lower.remainingMinutes,
    weekdays: upper.weekdays ?? lower.weekdays,
  };
}
