import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Task, TaskStatus } from '../../domain/tasks/task';
import { normalizeForSearch } from '../../domain/text/text';
import type { QueryBuilder } from '../database';
import { taskTable } from '../schema';

const { searchTitle, ...columns } = getTableColumns(taskTable);

/** The columns of a `Task`. */
export const taskColumns = columns;

/** `instr` has no wildcard characters, so `%` and `_` in `searchText` are literal. */
export function buildTitleFilter(searchText: string): SQL | undefined {
  const normalizedText = normalizeForSearch(searchText);
  return normalizedText === ''
    ? undefined
    : sql`instr(${searchTitle}, ${normalizedText}) > 0`;
}

export function listOpenTasks(db: QueryBuilder): Promise<Task[]> {
  return db
    .select(taskColumns)
    .from(taskTable)
    .where(eq(taskTable.status, 'open'))
    .orderBy(taskTable.createdAt, sql`rowid`);
}

export function findTask(
  db: QueryBuilder,
  taskId: string,
): Promise<Task | undefined> {
  return db
    .select(taskColumns)
    .from(taskTable)
    .where(eq(taskTable.id, taskId))
    .get();
}

export async function getTaskWithStatus(
  db: QueryBuilder,
  taskId: string,
  expectedStatus: TaskStatus,
): Promise<Task> {
  const task = await findTask(db, taskId);
  if (task?.status !== expectedStatus) {
    throw new Error(
      `Task ${taskId} has status ${task?.status}, expected ${expectedStatus}`,
    );
  }
  return task;
}

export async function insertTask(db: QueryBuilder, task: Task): Promise<void> {
  await db
    .insert(taskTable)
    .values({ ...task, searchTitle: normalizeForSearch(task.title) });
}

export async function updateTask(
  db: QueryBuilder,
  taskId: string,
  changes: Partial<Omit<Task, 'id'>>,
): Promise<void> {
  await db
    .update(taskTable)
    .set({
      ...changes,
      searchTitle: changes.title && normalizeForSearch(changes.title),
    })
    .where(eq(taskTable.id, taskId));
}

export async function deleteTaskRow(
  db: QueryBuilder,
  taskId: string,
): Promise<void> {
  await db.delete(taskTable).where(eq(taskTable.id, taskId));
}
