import { DEFAULT_TYPE_IDS } from '../../src/domain/taskTypes/taskType';
import { draftChanged } from '../../src/redux/slices/captureSlice';
import { reviewStarted } from '../../src/redux/slices/reviewSlice';
import { restoreTask } from '../../src/redux/thunks/archiveThunks';
import { saveBookmark } from '../../src/redux/thunks/bookmarkThunks';
import { sortDraft, updateDraft } from '../../src/redux/thunks/captureThunks';
import { endCardSession, skipTask } from '../../src/redux/thunks/cardThunks';
import {
  startCompanionRound,
  stopCompanionRound,
} from '../../src/redux/thunks/companionThunks';
import { deleteAllData } from '../../src/redux/thunks/dataThunks';
import { duplicateTask } from '../../src/redux/thunks/historyThunks';
import { syncLetters, unlockLetter } from '../../src/redux/thunks/letterThunks';
import {
  acceptDeadlineNotice,
  deferExcessTasks,
  dismissDeadlineNotice,
  markDeadlineNoticeShown,
} from '../../src/redux/thunks/paceThunks';
import {
  changeRecurringSchedule,
  deleteRecurring,
  revertRecurringDeletion,
  saveRecurringForm,
} from '../../src/redux/thunks/recurringThunks';
import { saveReport } from '../../src/redux/thunks/reportThunks';
import { saveProposals } from '../../src/redux/thunks/reviewThunks';
import { runRollover } from '../../src/redux/thunks/rolloverThunks';
import {
  deleteTask,
  revertTaskDeletion,
} from '../../src/redux/thunks/taskDeletionThunks';
import { saveTaskForm } from '../../src/redux/thunks/taskEditorThunks';
import {
  completeTask,
  moveTasks,
  reopenTask,
  revertTaskMoves,
} from '../../src/redux/thunks/taskThunks';
import {
  deleteTaskType,
  saveTaskType,
} from '../../src/redux/thunks/taskTypeThunks';
import { buildBookmark, buildRecurring, buildTask } from '../builders';
import { createTestStore } from '../createTestStore';
import { dumpDatabase } from '../databaseHelpers';
import { SEEDED_ROWS, seedEveryTable } from '../seedEveryTable';

const { openTask, doneTask, archivedTask, recurring, customType } = SEEDED_ROWS;

const TASK_FORM = {
  title: 'Edited',
  bucket: 'later',
  typeId: DEFAULT_TYPE_IDS.Work,
  deadline: '2027-02-01',
  remainingMinutes: 5,
  weekdays: [1],
  isTypeEdited: true,
};

function runNextWeek(thunk) {
  return dispatch => {
    jest.setSystemTime(Date.parse('2027-01-22T10:00'));
    return dispatch(thunk);
  };
}

const WRITES = {
  updateDraft: updateDraft('new text'),
  saveProposals: saveProposals(),
  runRollover: runNextWeek(runRollover()),
  completeTask: completeTask(openTask.id),
  reopenTask: reopenTask(doneTask.id),
  moveTasks: moveTasks([openTask.id], 'later'),
  revertTaskMoves: revertTaskMoves([{ ...openTask, bucket: 'later' }]),
  deleteTask: deleteTask(openTask),
  revertTaskDeletion: revertTaskDeletion({
    task: buildTask({ id: 'deleted' }),
    bookmark: buildBookmark({ id: 'deleted' }),
  }),
  'saveTaskForm of a new task': saveTaskForm(undefined, TASK_FORM),
  'saveTaskForm of a stored task': saveTaskForm(openTask.id, TASK_FORM),
  restoreTask: restoreTask(archivedTask.id, 'today'),
  duplicateTask: duplicateTask(doneTask),
  skipTask: skipTask(openTask.id),
  endCardSession: endCardSession(),
  'saveRecurringForm of a new recurring': saveRecurringForm(
    undefined,
    buildRecurring(),
  ),
  'saveRecurringForm of a stored recurring': saveRecurringForm(
    recurring.id,
    TASK_FORM,
  ),
  changeRecurringSchedule: changeRecurringSchedule(recurring.id, {
    active: false,
  }),
  deleteRecurring: deleteRecurring(recurring),
  revertRecurringDeletion: revertRecurringDeletion({
    recurring: buildRecurring(),
    openTaskId: openTask.id,
  }),
  saveTaskType: saveTaskType(undefined, 'Music'),
  deleteTaskType: deleteTaskType(customType.id),
  saveBookmark: saveBookmark(openTask.id, { doneSoFar: 'a', nextStep: 'b' }),
  saveReport: saveReport('2027-01-13', {
    body: 'Edited',
    isEdited: true,
    color: 'sky',
  }),
  syncLetters: syncLetters(),
  unlockLetter: unlockLetter('2027-01-04'),
  startCompanionRound: startCompanionRound(openTask.id),
  stopCompanionRound: stopCompanionRound(),
  markDeadlineNoticeShown: markDeadlineNoticeShown(
    archivedTask.id,
    '2027-01-13',
  ),
  dismissDeadlineNotice: dismissDeadlineNotice(archivedTask.id),
  acceptDeadlineNotice: acceptDeadlineNotice(archivedTask),
  deferExcessTasks: deferExcessTasks([openTask.id]),
  deleteAllData: deleteAllData(),
};

async function createSeededStore() {
  const { store, sqlDriver } = await createTestStore({
    isPlus: true,
    seed: seedEveryTable,
  });
  store.dispatch(reviewStarted(await store.dispatch(sortDraft())));
  store.dispatch(draftChanged('new text'));
  return { store, sqlDriver };
}

/** Runs `thunk` without a fault and counts its statements up to the commit. */
async function countStatements(thunk) {
  const { store, sqlDriver } = await createSeededStore();
  const initialRows = await dumpDatabase(sqlDriver);
  const execute = jest.spyOn(sqlDriver, 'execute');
  await store.dispatch(thunk);
  expect(await dumpDatabase(sqlDriver)).not.toEqual(initialRows);
  return (
    execute.mock.calls.findIndex(([statement]) => statement === 'commit') + 1
  );
}

test.each(Object.entries(WRITES))(
  'a failure of any statement of %s changes neither the database nor the store',
  async (_name, thunk) => {
    const statementCount = await countStatements(thunk);
    const { store, sqlDriver } = await createSeededStore();
    const expectedRows = await dumpDatabase(sqlDriver);
    const expectedState = store.getState();
    expect(statementCount).toBeGreaterThan(2);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      let statementIndex = 0;
      sqlDriver.shouldFail = () => statementIndex++ === failingIndex;

      await expect(store.dispatch(thunk)).rejects.toThrow(
        'Simulated disk I/O error',
      );

      expect(await dumpDatabase(sqlDriver)).toEqual(expectedRows);
      expect(store.getState()).toEqual(expectedState);
    }
  },
);
