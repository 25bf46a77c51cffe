import { sql } from 'drizzle-orm';
import type { TaskType } from '../../domain/taskTypes/taskType';
import type { QueryBuilder } from '../database';
import { taskTypeTable } from '../schema';

export function listTaskTypes(db: QueryBuilder): Promise<TaskType[]> {
  return db
    .select()
    .from(taskTypeTable)
    .orderBy(sql`rowid`);
}
