import fc from 'fast-check';
import { PlusRequiredError } from '../../src/redux/entitlement';
import { selectIsPlusActive, selectOpenTasks } from '../../src/redux/selectors';
import { createTestStore } from '../createTestStore';
import { setTimeZone } from '../timeZone';
import { MODEL_ACTIONS } from './modelActions';

const ACTIONS_PER_RUN = 100;
const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 2000);
const TIMEOUT_MS = ACTION_COUNT * 100;

async function expectInvariants({ store, sqlDriver, model }) {
  const rows = await sqlDriver.execute(
    'SELECT id, status, recurring_id, (SELECT count(*) FROM charms WHERE task_id = tasks.id) FROM tasks',
  );
  const storedTasks = rows.map(([id, status, recurringId, charmCount]) => ({
    id,
    status,
    recurringId,
    charmCount,
  }));
  const openTasks = storedTasks.filter(({ status }) => status === 'open');

  // A task that the app created joins the model, and must not disappear either.
  storedTasks
    .filter(({ id }) => !model.has(id))
    .forEach(({ id }) => model.set(id, 'unfinished'));
  const storedStates = new Map(
    storedTasks.map(({ id, status }) => [
      id,
      status === 'done' ? 'done' : 'unfinished',
    ]),
  );
  expect(
    [...model].filter(
      ([id, expectedState]) =>
        (storedStates.get(id) ?? 'deleted') !== expectedState,
    ),
  ).toEqual([]);

  expect(
    storedTasks.filter(
      ({ status, charmCount }) => charmCount !== (status === 'done' ? 1 : 0),
    ),
  ).toEqual([]);

  const recurringIds = openTasks
    .map(({ recurringId }) => recurringId)
    .filter(Boolean);
  expect(new Set(recurringIds).size).toBe(recurringIds.length);

  const getSortedIds = tasks => tasks.map(({ id }) => id).sort();
  expect(getSortedIds(selectOpenTasks(store.getState()))).toEqual(
    getSortedIds(openTasks),
  );
}

async function runAction(simulation, actionName, randomInteger) {
  try {
    await MODEL_ACTIONS[actionName](simulation, randomInteger);
  } catch (error) {
    const isExpectedRefusal =
      error instanceof PlusRequiredError &&
      !selectIsPlusActive(simulation.store.getState());
    if (!isExpectedRefusal) {
      throw error;
    }
  }
}

test(
  'the invariants hold after each random action',
  async () => {
    const action = fc.tuple(
      fc.constantFrom(...Object.keys(MODEL_ACTIONS)),
      fc.nat(9999),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(action, {
          minLength: ACTIONS_PER_RUN,
          maxLength: ACTIONS_PER_RUN,
        }),
        async actions => {
          setTimeZone('UTC');
          const simulation = {
            ...(await createTestStore()),
            model: new Map(),
            pendingUndo: null,
          };
          for (const [actionName, randomInteger] of actions) {
            await runAction(simulation, actionName, randomInteger);
            await expectInvariants(simulation);
          }
        },
      ),
      {
        seed: 20270113,
        numRuns: ACTION_COUNT / ACTIONS_PER_RUN,
        unbiased: true,
      },
    );
  },
  TIMEOUT_MS,
);
