import type { CardSession } from '../domain/cards/cardSession';
import type { Charm } from '../domain/charms/charm';
import {
  getWeekEnd,
  getWeekStart,
  type LocalDate,
} from '../domain/dates/localDate';
import type { Recurring } from '../domain/recurring/recurring';
import type { Task } from '../domain/tasks/task';
import type { TaskType } from '../domain/taskTypes/taskType';
import type { QueryBuilder } from './database';
import { getCardSession } from './repositories/cardSessionRepository';
import {
  countCharmsBetween,
  listNewestCharms,
} from './repositories/charmRepository';
import { listRecurrings } from './repositories/recurringRepository';
import { listOpenTasks } from './repositories/taskRepository';
import { listTaskTypes } from './repositories/taskTypeRepository';

export const RECENT_CHARM_COUNT = 5;

/** The part of the database that stays in memory. Its size is independent of the history. */
export interface Snapshot {
  today: LocalDate;
  openTasks: Task[];
  taskTypes: TaskType[];
  recurrings: Recurring[];
  cardSession: CardSession;
  /** Oldest first. */
  recentCharms: Charm[];
  doneTodayCount: number;
  weekCharmCount: number;
}

export async function readSnapshot(
  db: QueryBuilder,
  today: LocalDate,
): Promise<Snapshot> {
  return {
    today,
    openTasks: await listOpenTasks(db),
    taskTypes: await listTaskTypes(db),
    recurrings: await listRecurrings(db),
    cardSession: await getCardSession(db, today),
    recentCharms: (await listNewestCharms(db, RECENT_CHARM_COUNT)).reverse(),
    doneTodayCount: await countCharmsBetween(db, today, today),
    weekCharmCount: await countCharmsBetween(
      db,
      getWeekStart(today),
      getWeekEnd(today),
    ),
  };
}
