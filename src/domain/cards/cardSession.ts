import type { LocalDate } from '../dates/localDate';
import type { Task } from '../tasks/task';

const DEFERRAL_SKIP_COUNT = 3;

export interface CardSession {
  date: LocalDate;
  skippedTaskIds: string[];
  /** Skips per task id on `date`. Kept when `skippedTaskIds` is cleared. */
  skipCounts: Record<string, number>;
  lastSkippedTaskId: string | null;
  endedEarly: boolean;
  isStopSuggestionDismissed: boolean;
  isExcessOfferDismissed: boolean;
}

export function createCardSession(date: LocalDate): CardSession {
  return {
    date,
    skippedTaskIds: [],
    skipCounts: {},
    lastSkippedTaskId: null,
    endedEarly: false,
    isStopSuggestionDismissed: false,
    isExcessOfferDismissed: false,
  };
}

function clearSkipsIfExhausted(
  skippedTaskIds: string[],
  todayTasks: Task[],
): string[] {
  return todayTasks.every(task => skippedTaskIds.includes(task.id))
    ? []
    : skippedTaskIds;
}

export function recordSkip(
  session: CardSession,
  taskId: string,
  todayTasks: Task[],
): CardSession {
  // Completing the last task that was not skipped also exhausts the list.
  const previousIds = clearSkipsIfExhausted(session.skippedTaskIds, todayTasks);
  return {
    ...session,
    skippedTaskIds: clearSkipsIfExhausted([...previousIds, taskId], todayTasks),
    skipCounts: {
      ...session.skipCounts,
      [taskId]: (session.skipCounts[taskId] ?? 0) + 1,
    },
    lastSkippedTaskId: taskId,
  };
}

export function getDrawCandidates(
  session: CardSession,
  todayTasks: Task[],
): Task[] {
  const skippedTaskIds = clearSkipsIfExhausted(
    session.skippedTaskIds,
    todayTasks,
  );
  const candidates = todayTasks.filter(
    task => !skippedTaskIds.includes(task.id),
  );
  return candidates.length > 1
    ? candidates.filter(task => task.id !== session.lastSkippedTaskId)
    : candidates;
}

/** True right after the third skip of the task on the session's date. */
export function shouldOfferDeferral(
  session: CardSession,
  taskId: string,
): boolean {
  return session.skipCounts[taskId] === DEFERRAL_SKIP_COUNT;
}
