import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { CardSession } from '../domain/cards/cardSession';
import type { Charm } from '../domain/charms/charm';
import type { LocalDate } from '../domain/dates/localDate';
import {
  DEFAULT_ANSWERS,
  type ProfileAnswers,
} from '../domain/profile/profile';
import type { Recurring } from '../domain/recurring/recurring';
import { createDuplicateFinder } from '../domain/review/duplicates';
import type { Settings } from '../domain/settings/settings';
import { MAX_CAPTURE_LENGTH } from '../domain/sorting/sortOnDevice';
import type { Bucket, Task } from '../domain/tasks/task';
import { getLengthError } from '../domain/tasks/taskValidation';
import type { TaskType } from '../domain/taskTypes/taskType';
import type { RootState } from './store';

export const selectSettings = (state: RootState): Settings => state.settings;

/** The only source of entitlement, for buttons and thunks alike. */
export const selectIsPlusActive = (state: RootState): boolean =>
  state.settings.plusActive;

export const selectIsOnboarded = (state: RootState): boolean =>
  state.profile !== null;

export const selectAnswers = (state: RootState): ProfileAnswers =>
  state.profile?.answers ?? DEFAULT_ANSWERS;

export const selectDraftText = (state: RootState): string =>
  state.capture.draftText;

export const selectRevision = (state: RootState): number =>
  state.snapshot.revision;

export const selectToday = (state: RootState): LocalDate =>
  state.snapshot.today;

export const selectOpenTasks = (state: RootState): Task[] =>
  state.snapshot.openTasks;

export const selectOpenTask = (
  state: RootState,
  taskId: string | undefined,
): Task | undefined => selectOpenTasks(state).find(task => task.id === taskId);

export const selectTasksInBucket = createSelector(
  [selectOpenTasks, (_state: RootState, bucket: Bucket) => bucket],
  (openTasks, bucket) => openTasks.filter(task => task.bucket === bucket),
);

export const selectTodayTasks = (state: RootState): Task[] =>
  selectTasksInBucket(state, 'today');

export const selectTomorrowTasks = (state: RootState): Task[] =>
  selectTasksInBucket(state, 'tomorrow');

export const selectTaskTypes = (state: RootState): TaskType[] =>
  state.snapshot.taskTypes;

export const selectRecurrings = (state: RootState): Recurring[] =>
  state.snapshot.recurrings;

export const selectCardSession = (state: RootState): CardSession =>
  state.snapshot.cardSession;

export const selectRecentCharms = (state: RootState): Charm[] =>
  state.snapshot.recentCharms;

export const selectDoneTodayCount = (state: RootState): number =>
  state.snapshot.doneTodayCount;

export const selectWeekCharmCount = (state: RootState): number =>
  state.snapshot.weekCharmCount;

// The default memoizer would retain every version of the text.
export const selectDraftError = createSelector(
  [selectDraftText],
  draftText => getLengthError(draftText, MAX_CAPTURE_LENGTH),
  { memoize: lruMemoize },
);

export const selectDuplicateFinder = createSelector(
  [selectOpenTasks, selectRecurrings],
  createDuplicateFinder,
);
