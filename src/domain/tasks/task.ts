import type { LocalDate, Timestamp } from '../dates/localDate';

export const BUCKETS = ['today', 'tomorrow', 'later'] as const;
export type Bucket = (typeof BUCKETS)[number];
export type TaskStatus = 'open' | 'done' | 'archived';
export type SortSource = 'device' | 'cloud' | 'manual';

/** The fields that the user can edit. */
export interface TaskFields {
  title: string;
  bucket: Bucket;
  typeId: string;
  deadline: LocalDate | null;
  remainingMinutes: number | null;
}

export interface Task extends TaskFields {
  id: string;
  status: TaskStatus;
  createdAt: Timestamp;
  bucketedAt: Timestamp;
  doneAt: Timestamp | null;
  /** The local date at `doneAt`, stored so that a time zone change cannot alter it. */
  doneOn: LocalDate | null;
  recurringId: string | null;
  sortSource: SortSource;
  deadlineNoticeShownOn: LocalDate | null;
  deadlineNoticeDismissedOn: LocalDate | null;
}

type NewTaskInput = Pick<Task, 'id' | 'title' | 'typeId'> & Partial<Task>;

/** Omitted fields default to an open, manual task in Today. */
export function createTask(input: NewTaskInput, now: Timestamp): Task {
  return {
    bucket: 'today',
    status: 'open',
    deadline: null,
    remainingMinutes: null,
    createdAt: now,
    bucketedAt: now,
    doneAt: null,
    doneOn: null,
    recurringId: null,
    sortSource: 'manual',
    deadlineNoticeShownOn: null,
    deadlineNoticeDismissedOn: null,
    ...input,
  };
}

/** Resets `createdAt`, or the next rollover would archive the task again. */
export function getRestoreChanges(
  bucket: Bucket,
  now: Timestamp,
): Partial<Task> {
  return {
    status: 'open',
    bucket,
    createdAt: now,
    bucketedAt: now,
    recurringId: null,
  };
}

/** A new bucket restarts `bucketedAt`, and a new deadline gets a new notice. */
export function getEditChanges(
  task: Task,
  fields: TaskFields,
  now: Timestamp,
): Partial<Task> {
  return {
    ...fields,
    ...(fields.bucket !== task.bucket && { bucketedAt: now }),
    ...(fields.deadline !== task.deadline && {
      deadlineNoticeShownOn: null,
      deadlineNoticeDismissedOn: null,
    }),
  };
}
