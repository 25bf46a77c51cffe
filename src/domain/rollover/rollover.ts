import {
  countDaysBetween,
  getLocalDate,
  type Timestamp,
} from '../dates/localDate';
import { isRecurringDue, type Recurring } from '../recurring/recurring';
import { createTask, type Task } from '../tasks/task';

const ARCHIVE_AGE_DAYS = 8;

interface RolloverInput {
  openTasks: Task[];
  recurrings: Recurring[];
  now: Timestamp;
  dayStartHour: number;
  generateId: () => string;
}

interface RolloverPlan {
  newTasks: Task[];
  changedTasks: Task[];
  generatedRecurringIds: string[];
}

/** Generates recurring tasks, promotes Tomorrow, then archives. Idempotent within a local date. */
export function planRollover({
  openTasks,
  recurrings,
  now,
  dayStartHour,
  generateId,
}: RolloverInput): RolloverPlan {
  const today = getLocalDate(now, dayStartHour);
  const dueRecurrings = recurrings.filter(recurring =>
    isRecurringDue(recurring, today),
  );

  function countDaysSince(timestamp: Timestamp): number {
    return countDaysBetween(getLocalDate(timestamp, dayStartHour), today);
  }

  function renewRecurringTask(task: Task): Task {
    return dueRecurrings.some(({ id }) => id === task.recurringId)
      ? { ...task, bucket: 'today', createdAt: now, bucketedAt: now }
      : task;
  }

  function promoteTask(task: Task): Task {
    return task.bucket === 'tomorrow' && countDaysSince(task.bucketedAt) > 0
      ? { ...task, bucket: 'today', bucketedAt: now }
      : task;
  }

  function archiveTask(task: Task): Task {
    return countDaysSince(task.createdAt) >= ARCHIVE_AGE_DAYS
      ? { ...task, status: 'archived' }
      : task;
  }

  return {
    newTasks: dueRecurrings
      .filter(({ id }) => openTasks.every(task => task.recurringId !== id))
      .map(({ id, title, typeId }) =>
        createTask({ id: generateId(), title, typeId, recurringId: id }, now),
      ),
    changedTasks: openTasks
      .map(renewRecurringTask)
      .map(promoteTask)
      .map(archiveTask)
      .filter((task, index) => task !== openTasks[index]),
    generatedRecurringIds: dueRecurrings.map(({ id }) => id),
  };
}
