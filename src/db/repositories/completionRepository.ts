import type { SQL } from 'drizzle-orm';
import { and, between, desc, eq, gte } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Completion } from '../../domain/history/history';
import type { QueryBuilder } from '../database';
import { charmTable, taskTable } from '../schema';
import { buildTitleFilter, taskColumns } from './taskRepository';

function selectCompletions(db: QueryBuilder, ...filters: (SQL | undefined)[]) {
  return db
    .select({ task: taskColumns, charm: charmTable })
    .from(taskTable)
    .innerJoin(charmTable, eq(charmTable.taskId, taskTable.id))
    .where(and(eq(taskTable.status, 'done'), ...filters));
}

interface CompletionQuery {
  /** Inclusive. null reads the whole history. */
  startDate: LocalDate | null;
  searchText: string;
  limit: number;
}

export function listNewestCompletions(
  db: QueryBuilder,
  { startDate, searchText, limit }: CompletionQuery,
): Promise<Completion[]> {
  return selectCompletions(
    db,
    startDate ? gte(taskTable.doneOn, startDate) : undefined,
    buildTitleFilter(searchText),
  )
    .orderBy(desc(taskTable.doneOn), desc(taskTable.doneAt))
    .limit(limit);
}

/** Oldest first. Both dates are inclusive. */
export function listCompletionsBetween(
  db: QueryBuilder,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Completion[]> {
  return selectCompletions(
    db,
    between(taskTable.doneOn, startDate, endDate),
  ).orderBy(taskTable.doneOn, taskTable.doneAt);
}
