import { and, count, desc, eq } from 'drizzle-orm';
import type { Task } from '../../domain/tasks/task';
import type { QueryBuilder } from '../database';
import { taskTable } from '../schema';
import { buildTitleFilter, taskColumns } from './taskRepository';

const isArchived = eq(taskTable.status, 'archived');

/** Newest first. */
export function listArchivedTasks(
  db: QueryBuilder,
  searchText: string,
  limit: number,
): Promise<Task[]> {
  return db
    .select(taskColumns)
    .from(taskTable)
    .where(and(isArchived, buildTitleFilter(searchText)))
    .orderBy(desc(taskTable.createdAt))
    .limit(limit);
}

export async function countArchivedTasks(db: QueryBuilder): Promise<number> {
  const [{ taskCount }] = await db
    .select({ taskCount: count() })
    .from(taskTable)
    .where(isArchived);
  return taskCount;
}
