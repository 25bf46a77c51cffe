import { addDays, ALL_WEEKDAYS } from '../../src/domain/dates/localDate';
import { BUCKETS } from '../../src/domain/tasks/task';
import { loadAppStore } from '../../src/redux/loadAppStore';
import {
  selectDuplicateFinder,
  selectIsPlusActive,
  selectOpenTasks,
  selectRecurrings,
  selectTaskTypes,
  selectToday,
} from '../../src/redux/selectors';
import { reviewStarted } from '../../src/redux/slices/reviewSlice';
import {
  loadArchivedTasks,
  restoreTask,
} from '../../src/redux/thunks/archiveThunks';
import { applyEntitlement } from '../../src/redux/thunks/billingThunks';
import { sortDraft, updateDraft } from '../../src/redux/thunks/captureThunks';
import { drawTask, skipTask } from '../../src/redux/thunks/cardThunks';
import {
  duplicateTask,
  loadHistory,
} from '../../src/redux/thunks/historyThunks';
import { syncLetters } from '../../src/redux/thunks/letterThunks';
import {
  acceptDeadlineNotice,
  loadDeadlineNotice,
} from '../../src/redux/thunks/paceThunks';
import { updateSettings } from '../../src/redux/thunks/preferenceThunks';
import {
  changeRecurringSchedule,
  deleteRecurring,
  revertRecurringDeletion,
} from '../../src/redux/thunks/recurringThunks';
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
import { setTimeZone } from '../timeZone';

// Each action receives the simulation and a random integer. It drives the real
// thunks and records in `model` what the user expects to exist afterwards.

const HOUR_MS = 60 * 60 * 1000;
const TIME_ZONES = [
  'UTC',
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const CAPTURE_TEXTS = [
  'buy milk, email boss tomorrow',
  'renew passport in 2 weeks',
  'water the plants every day',
  'buy milk every Monday',
  'learn the piano someday\nlaundry\npay rent by Friday',
];

function pickItem(items, randomInteger) {
  return items[randomInteger % items.length];
}

/** Builds an action that does nothing while `listTargets` returns no target. */
function createTargetAction(listTargets, applyAction) {
  return async (simulation, randomInteger) => {
    const target = pickItem(await listTargets(simulation.store), randomInteger);
    if (target) {
      await applyAction(simulation, target, randomInteger);
    }
  };
}

const getOpenTasks = store => selectOpenTasks(store.getState());
const getRecurrings = store => selectRecurrings(store.getState());
const pickTypeId = (store, randomInteger) =>
  pickItem(selectTaskTypes(store.getState()), randomInteger).id;

function buildForm(store, randomInteger) {
  return {
    title: `Task ${randomInteger}`,
    bucket: pickItem(BUCKETS, randomInteger),
    typeId: pickTypeId(store, randomInteger),
    deadline: pickItem(
      [null, addDays(selectToday(store.getState()), randomInteger % 13)],
      randomInteger,
    ),
    remainingMinutes: 90,
    weekdays: pickItem([null, null, null, [1, 4], ALL_WEEKDAYS], randomInteger),
    isTypeEdited: true,
  };
}

export const MODEL_ACTIONS = {
  async captureText({ store, model }, randomInteger) {
    await store.dispatch(updateDraft(pickItem(CAPTURE_TEXTS, randomInteger)));
    const content = await store.dispatch(sortDraft());
    const findDuplicate = selectDuplicateFinder(store.getState());
    store.dispatch(reviewStarted(content));
    await store.dispatch(saveProposals());
    content.proposals
      .filter(proposal => !proposal.weekdays && !findDuplicate(proposal))
      .forEach(({ id }) => model.set(id, 'unfinished'));
  },

  addTask: ({ store }, randomInteger) =>
    store.dispatch(saveTaskForm(undefined, buildForm(store, randomInteger))),

  editTask: createTargetAction(getOpenTasks, ({ store }, task, randomInteger) =>
    store.dispatch(saveTaskForm(task.id, buildForm(store, randomInteger))),
  ),

  completeTask: createTargetAction(getOpenTasks, async (simulation, task) => {
    await simulation.store.dispatch(completeTask(task.id));
    simulation.model.set(task.id, 'done');
    simulation.pendingUndo = {
      thunk: reopenTask(task.id),
      reopenedTaskId: task.id,
    };
  }),

  deleteTask: createTargetAction(getOpenTasks, async (simulation, task) => {
    const deletedTask = await simulation.store.dispatch(deleteTask(task));
    simulation.model.set(task.id, 'deleted');
    simulation.pendingUndo = {
      thunk: revertTaskDeletion(deletedTask),
      reopenedTaskId: task.id,
    };
  }),

  moveTask: createTargetAction(
    getOpenTasks,
    async (simulation, task, randomInteger) => {
      const previousTasks = await simulation.store.dispatch(
        moveTasks([task.id], pickItem(BUCKETS, randomInteger)),
      );
      simulation.pendingUndo = { thunk: revertTaskMoves(previousTasks) };
    },
  ),

  skipTask: createTargetAction(
    store => [store.dispatch(drawTask())],
    ({ store }, task) => store.dispatch(skipTask(task.id)),
  ),

  restoreTask: createTargetAction(
    store => store.dispatch(loadArchivedTasks('', 10)),
    ({ store }, task) => store.dispatch(restoreTask(task.id, 'today')),
  ),

  duplicateTask: createTargetAction(
    store => store.dispatch(loadHistory('', 10)),
    ({ store }, { task }) => store.dispatch(duplicateTask(task)),
  ),

  acceptDeadlineNotice: createTargetAction(
    async store => [await store.dispatch(loadDeadlineNotice())],
    ({ store }, { task }) => store.dispatch(acceptDeadlineNotice(task)),
  ),

  toggleRecurring: createTargetAction(
    getRecurrings,
    ({ store }, { id, active }) =>
      store.dispatch(changeRecurringSchedule(id, { active: !active })),
  ),

  deleteRecurring: createTargetAction(
    getRecurrings,
    async (simulation, recurring) => {
      simulation.pendingUndo = {
        thunk: revertRecurringDeletion(
          await simulation.store.dispatch(deleteRecurring(recurring)),
        ),
      };
    },
  ),

  addTaskType: ({ store }, randomInteger) =>
    store.dispatch(saveTaskType(undefined, `Type ${randomInteger}`)),

  deleteTaskType: createTargetAction(
    store =>
      selectTaskTypes(store.getState()).filter(taskType => !taskType.isDefault),
    ({ store }, { id }) => store.dispatch(deleteTaskType(id)),
  ),

  async undoLastAction(simulation) {
    const { store, model, pendingUndo } = simulation;
    simulation.pendingUndo = null;
    if (pendingUndo) {
      await store.dispatch(pendingUndo.thunk);
    }
    if (pendingUndo?.reopenedTaskId) {
      model.set(pendingUndo.reopenedTaskId, 'unfinished');
    }
  },

  async advanceClock({ store }, randomInteger) {
    jest.setSystemTime(
      Date.now() + pickItem([1, 7, 24, 24, 72, 200], randomInteger) * HOUR_MS,
    );
    await store.dispatch(runRollover());
    await store.dispatch(syncLetters());
  },

  async changeTimeZone({ store }, randomInteger) {
    setTimeZone(pickItem(TIME_ZONES, randomInteger));
    await store.dispatch(runRollover());
    await store.dispatch(syncLetters());
  },

  async changeDayStart({ store }, randomInteger) {
    await store.dispatch(updateSettings({ dayStartHour: randomInteger % 5 }));
    await store.dispatch(runRollover());
  },

  togglePlus: ({ store }) =>
    store.dispatch(
      applyEntitlement({
        plusActive: !selectIsPlusActive(store.getState()),
        expiresAt: null,
      }),
    ),

  async restartApp(simulation) {
    simulation.store = await loadAppStore(simulation.dependencies);
    simulation.pendingUndo = null;
  },
};
