import {
  findFirstCharmDate,
  listCharmsBetween,
} from '../../db/repositories/charmRepository';
import { listCompletionsBetween } from '../../db/repositories/completionRepository';
import {
  countLetters,
  findLetter,
  insertLetter,
  listLettersBefore,
  unlockLetters,
} from '../../db/repositories/letterRepository';
import { listTaskTypes } from '../../db/repositories/taskTypeRepository';
import type { Charm } from '../../domain/charms/charm';
import {
  addDays,
  getWeekEnd,
  getWeekStart,
  type LocalDate,
} from '../../domain/dates/localDate';
import { composeLetter } from '../../domain/letters/composeLetter';
import type { WeeklyLetter } from '../../domain/letters/weeklyLetter';
import { assertPlusActive } from '../entitlement';
import { selectIsPlusActive, selectSettings, selectToday } from '../selectors';
import type { AppThunk } from '../store';
import { updateSettings } from './preferenceThunks';
import { runQuery } from './runQuery';
import { runTransaction, type TransactionContext } from './runTransaction';

/** The first finished week that has a charm and follows the newest letter. */
async function findUnwrittenWeekStart({
  db,
  today,
}: TransactionContext): Promise<LocalDate | null> {
  const currentWeekStart = getWeekStart(today);
  const [newestLetter] = await listLettersBefore(db, currentWeekStart, 1);
  const charmDate = await findFirstCharmDate(
    db,
    newestLetter && addDays(newestLetter.weekStart, 7),
  );
  return charmDate && charmDate < currentWeekStart
    ? getWeekStart(charmDate)
    : null;
}

async function writeLetter(
  { db, now, generateId }: TransactionContext,
  weekStart: LocalDate,
): Promise<void> {
  const body = composeLetter({
    completions: await listCompletionsBetween(
      db,
      weekStart,
      getWeekEnd(weekStart),
    ),
    taskTypes: await listTaskTypes(db),
    letterIndex: await countLetters(db),
  });
  await insertLetter(db, {
    id: generateId(),
    weekStart,
    body,
    createdAt: now,
    unlockedAt: null,
  });
}

/** Writes the letters that are due. While Plus is active, it unlocks them all. */
export function syncLetters(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      runTransaction(async context => {
        let weekStart = await findUnwrittenWeekStart(context);
        while (weekStart) {
          await writeLetter(context, weekStart);
          weekStart = await findUnwrittenWeekStart(context);
        }
        if (selectIsPlusActive(getState())) {
          await unlockLetters(context.db, context.now);
        }
      }),
    );
}

/** On the free tier this uses up the one free letter. */
export function unlockLetter(weekStart: LocalDate): AppThunk {
  return async (dispatch, getState) => {
    if (selectSettings(getState()).freeLetterUsed) {
      assertPlusActive(getState());
    }
    await dispatch(
      runTransaction(({ db, now }) => unlockLetters(db, now, weekStart)),
    );
    if (!selectIsPlusActive(getState())) {
      await dispatch(updateSettings({ freeLetterUsed: true }));
    }
  };
}

export function loadLetters(limit: number): AppThunk<Promise<WeeklyLetter[]>> {
  return (_dispatch, getState, { database }) =>
    database.read(db => listLettersBefore(db, selectToday(getState()), limit));
}

export function loadLetter(
  weekStart: LocalDate,
): AppThunk<Promise<{ body: string; charms: Charm[] }>> {
  return runQuery(async db => {
    const letter = await findLetter(db, weekStart);
    if (!letter?.unlockedAt) {
      throw new Error(
        `Letter with weekStart ${weekStart} is missing or locked`,
      );
    }
    return {
      body: letter.body,
      charms: await listCharmsBetween(db, weekStart, getWeekEnd(weekStart)),
    };
  });
}
