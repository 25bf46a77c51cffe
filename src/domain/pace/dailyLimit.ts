import type { ProfileAnswers } from '../profile/profile';
import type { Task } from '../tasks/task';

type DailyTaskLimit = ProfileAnswers['dailyTaskLimit'];

export function isDailyLimitReached(
  doneTodayCount: number,
  limit: DailyTaskLimit,
): boolean {
  return limit !== null && doneTodayCount >= limit;
}

/**
 * The newest undated tasks past `limit`. A recurring task counts as dated.
 * `todayTasks` is ordered oldest first.
 */
export function getExcessTasks(
  todayTasks: Task[],
  limit: DailyTaskLimit,
): Task[] {
  if (limit === null || todayTasks.length <= limit) {
    return [];
  }
  const excessCount = todayTasks.length - limit;
  return todayTasks
    .filter(task => task.deadline === null && task.recurringId === null)
    .slice(-excessCount);
}
