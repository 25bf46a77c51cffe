import type { Charm } from '../charms/charm';
import { addDays, type LocalDate } from '../dates/localDate';
import type { Task } from '../tasks/task';

const FREE_HISTORY_DAY_COUNT = 7;

export interface Completion {
  task: Task;
  charm: Charm;
}

export function getFreeHistoryStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - FREE_HISTORY_DAY_COUNT);
}
