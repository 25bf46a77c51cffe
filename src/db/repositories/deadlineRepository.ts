import { and, eq, gte, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Task } from '../../domain/tasks/task';
import type { QueryBuilder } from '../database';
import { taskTable } from '../schema';
import { taskColumns } from './taskRepository';

/** Unfinished tasks with a deadline, except past deadlines whose notice showed before `today`. */
export function listDeadlineTasks(
  db: QueryBuilder,
  today: LocalDate,
): Promise<Task[]> {
  const { status, deadline, deadlineNoticeShownOn } = taskTable;
  return db
    .select(taskColumns)
    .from(taskTable)
    .where(
      and(
        inArray(status, ['open', 'archived']),
        isNotNull(deadline),
        or(
          gte(deadline, today),
          isNull(deadlineNoticeShownOn),
          eq(deadlineNoticeShownOn, today),
        ),
      ),
    );
}
