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
import { runTransaction, type TransactionContext } from './runTransaction';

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

export function skipTask(taskId: string): AppThunk<Promise<CardSession>> {
  return runTransaction(async ({ db, today }) => {
    const todayTasks = (await listOpenTasks(db)).filter(
      task => task.bucket === 'today',
    );
    const session = recordSkip(
      await getCardSession(db, today),
      taskId,
      todayTasks,
    );
    await saveCardSession(db, session);
    return session;
  });
}

type CardSessionChanges = Partial<Omit<CardSession, 'date'>>;

export async function applyCardSessionChanges(
  { db, today }: TransactionContext,
  changes: CardSessionChanges,
): Promise<void> {
  await saveCardSession(db, {
    ...(await getCardSession(db, today)),
    ...changes,
  });
}

export function updateCardSession(changes: CardSessionChanges): AppThunk {
  return runTransaction(context => applyCardSessionChanges(context, changes));
}

export function endCardSession(): AppThunk {
  return updateCardSession({ endedEarly: true });
}
