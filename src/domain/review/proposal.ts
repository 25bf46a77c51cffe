import type { SortedItem } from '../sorting/sortOnDevice';
import { MAX_TITLE_LENGTH, normalizeTitle } from '../tasks/taskValidation';
import { countCodePoints } from '../text/text';

/** A sorted item that the user can edit on Review before it is saved. */
export interface Proposal extends SortedItem {
  id: string;
  isTypeEdited: boolean;
  /** Save as a new task even though an open task has the same title. */
  isDuplicateAllowed: boolean;
  /** True when the daily limit moved the item to a later bucket. */
  isDeferredByLimit: boolean;
}

export type InferredField = 'deadline' | 'remainingMinutes' | 'weekdays';

/** Puts the words that the value came from back in the title. */
export function removeInferredValue(
  proposal: Proposal,
  field: InferredField,
): Proposal {
  const sourceText = proposal[field]?.sourceText ?? '';
  return {
    ...proposal,
    [field]: null,
    title: normalizeTitle(`${proposal.title} ${sourceText}`),
  };
}

/** A `Recurring` has no deadline or duration, so their words stay in its title. */
function removeUnstorableValues(proposal: Proposal): Proposal {
  return proposal.weekdays
    ? removeInferredValue(
        removeInferredValue(proposal, 'remainingMinutes'),
        'deadline',
      )
    : proposal;
}

export function createProposal(item: SortedItem, id: string): Proposal {
  return removeUnstorableValues({
    ...item,
    id,
    isTypeEdited: false,
    isDuplicateAllowed: false,
    isDeferredByLimit: false,
  });
}

/** The fields of `upper` take precedence. Returns null when the joined title is too long. */
export function mergeProposals(
  upper: Proposal,
  lower: Proposal,
): Proposal | null {
  const statedBucket = upper.statedBucket ?? lower.statedBucket;
  const merged = removeUnstorableValues({
    ...upper,
    title: [upper.title, lower.title]
      .map(normalizeTitle)
      .filter(Boolean)
      .join(', '),
    statedBucket,
    bucket: statedBucket ?? upper.bucket,
    deadline: upper.deadline ?? lower.deadline,
    remainingMinutes: upper.remainingMinutes ?? lower.remainingMinutes,
    weekdays: upper.weekdays ?? lower.weekdays,
  });
  return countCodePoints(merged.title) > MAX_TITLE_LENGTH ? null : merged;
}
