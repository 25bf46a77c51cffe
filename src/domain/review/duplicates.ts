import type { Recurring } from '../recurring/recurring';
import type { Task, TaskFields } from '../tasks/task';
import { normalizeForSearch } from '../text/text';
import type { Proposal } from './proposal';

/** The stored rows that a proposal updates instead of being saved again. */
export interface DuplicateMatch {
  task?: Task;
  /** Set only for a proposal that recurs. */
  recurring?: Recurring;
}

export type DuplicateFinder = (proposal: Proposal) => DuplicateMatch | null;

function indexByTitle<Row extends { title: string }>(
  rows: Row[],
): Map<string, Row> {
  return new Map(rows.map(row => [normalizeForSearch(row.title), row]));
}

export function createDuplicateFinder(
  openTasks: Task[],
  recurrings: Recurring[],
): DuplicateFinder {
  const tasksByTitle = indexByTitle(openTasks);
  const recurringsByTitle = indexByTitle(recurrings);

  return ({ title, weekdays }) => {
    const normalizedTitle = normalizeForSearch(title);
    const task = tasksByTitle.get(normalizedTitle);
    const recurring = weekdays
      ? recurringsByTitle.get(normalizedTitle)
      : undefined;
    return task || recurring ? { task, recurring } : null;
  };
}

/** The fields of `task`, updated with only what the user stated in `proposal`. */
export function getUpdatedFields(task: Task, proposal: Proposal): TaskFields {
  return {
    title: task.title,
    typeId: proposal.isTypeEdited ? proposal.typeId : task.typeId,
    bucket: proposal.statedBucket ?? task.bucket,
    deadline: proposal.deadline?.value ?? task.deadline,
    remainingMinutes: proposal.remainingMinutes?.value ?? task.remainingMinutes,
  };
}
