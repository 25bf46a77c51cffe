import { listDeadlineTasks } from '../../db/repositories/deadlineRepository';
import {
  getTaskWithStatus,
  updateTask,
} from '../../db/repositories/taskRepository';
import type { LocalDate } from '../../domain/dates/localDate';
import {
  findDeadlineNoticeTask,
  type DeadlineTask,
} from '../../domain/pace/deadlineNotice';
import { getRestoreChanges, type Task } from '../../domain/tasks/task';
import { selectAnswers, selectIsPlusActive, selectToday } from '../selectors';
import type { AppThunk } from '../store';
import { applyCardSessionChanges } from './cardThunks';
import { runTransaction } from './runTransaction';
import { applyTaskMoves } from './taskThunks';

export interface DeadlineNotice {
  task: DeadlineTask;
  /** The local date that the notice is for. */
  date: LocalDate;
}

export function loadDeadlineNotice(): AppThunk<Promise<DeadlineNotice | null>> {
  return async (_dispatch, getState, { database }) => {
    const state = getState();
    const today = selectToday(state);
    const task = findDeadlineNoticeTask(
      await database.read(db => listDeadlineTasks(db, today)),
      {
        today,
        dailyMinutes: selectAnswers(state).dailyMinutes,
        isPlusActive: selectIsPlusActive(state),
      },
    );
    return task && { task, date: today };
  };
}

export function markDeadlineNoticeShown(
  taskId: string,
  date: LocalDate,
): AppThunk {
  return runTransaction(({ db }) =>
    updateTask(db, taskId, { deadlineNoticeShownOn: date }),
  );
}

export function dismissDeadlineNotice(taskId: string): AppThunk {
  return runTransaction(({ db, today }) =>
    updateTask(db, taskId, { deadlineNoticeDismissedOn: today }),
  );
}

/** The only way to restore an archived task on the free tier. */
export function acceptDeadlineNotice({ id, status }: DeadlineTask): AppThunk {
  return runTransaction(async ({ db, now }) => {
    await getTaskWithStatus(db, id, status);
    await updateTask(db, id, getRestoreChanges('today', now));
  });
}

/** Moves the tasks to Tomorrow and ends the offer for today. Returns them as they were. */
export function deferExcessTasks(taskIds: string[]): AppThunk<Promise<Task[]>> {
  return runTransaction(async context => {
    await applyCardSessionChanges(context, { isExcessOfferDismissed: true });
    return applyTaskMoves(context, taskIds, 'tomorrow');
  });
}
