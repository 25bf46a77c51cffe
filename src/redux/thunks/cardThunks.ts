import {
  getCardSession,
  saveCardSession,
} from '../../db/repositories/cardSessionRepository';
import { listOpenTasks } from '../../db/repositories/taskRepository';
import {
  getDrawCandidates,
  recordSkip,
  type CardSession,
} from '../../domain/cards/cardSession';
import { pickWeightedTask } from '../../domain/cards/weightedDraw';
import type { Task } from '../../domain/tasks/task';
import {
  selectAnswers,
  selectCardSession,
  selectToday,
  selectTodayTasks,
} from '../selectors';
import type { AppThunk } from '../store';
import { runTransaction } from './runTransaction';

/** Returns undefined when Today has no task. */
export function drawTask(): AppThunk<Task | undefined> {
  return (_dispatch, getState, { getRandomNumber }) => {
    const state = getState();
    return pickWeightedTask(
      getDrawCandidates(selectCardSession(state), selectTodayTasks(state)),
      { answers: selectAnswers(state), today: selectToday(state) },
      getRandomNumber(),
    );
  };
}

export function skipTask(taskId: string): AppThunk {
  return runTransaction(async ({ db, today }) => {
    const session = await getCardSession(db, today);
    const todayTasks = (await listOpenTasks(db)).filter(
      task => task.bucket === 'today',
    );
    await saveCardSession(db, recordSkip(session, taskId, todayTasks));
  });
}

export function updateCardSession(
  changes: Partial<Omit<CardSession, 'date'>>,
): AppThunk {
  return runTransaction(async ({ db, today }) => {
    await saveCardSession(db, {
      ...(await getCardSession(db, today)),
      ...changes,
    });
  });
}

export function endCardSession(): AppThunk {
  return updateCardSession({ endedEarly: true });
}
