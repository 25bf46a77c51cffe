import { eq, sql } from 'drizzle-orm';
import type { TaskType } from '../../domain/taskTypes/taskType';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';
import type { QueryBuilder } from '../database';
import { recurringTable, taskTable, taskTypeTable } from '../schema';

export function listTaskTypes(db: QueryBuilder): Promise<TaskType[]> {
  return db
    .select()
    .from(taskTypeTable)
    .orderBy(sql`rowid`);
}

export async function insertTaskType(
  db: QueryBuilder,
  taskType: TaskType,
): Promise<void> {
  await db.insert(taskTypeTable).values(taskType);
}

export async function updateTaskTypeName(
  db: QueryBuilder,
  typeId: string,
  name: string,
): Promise<void> {
  await db
    .update(taskTypeTable)
    .set({ name })
    .where(eq(taskTypeTable.id, typeId));
}

/** Tasks and recurrings of the type become Other. Its corrections are deleted with it. */
export async function deleteTaskTypeRow(
  db: QueryBuilder,
  typeId: string,
): Promise<void> {
  const changes = { typeId: DEFAULT_TYPE_IDS.Other };
  await db.update(taskTable).set(changes).where(eq(taskTable.typeId, typeId));
  await db
    .update(recurringTable)
    .set(changes)
    .where(eq(recurringTable.typeId, typeId));
  await db.delete(taskTypeTable).where(eq(taskTypeTable.id, typeId));
}
