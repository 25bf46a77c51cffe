import dayjs from 'dayjs';
import { insertCharm } from '../src/db/repositories/charmRepository';
import { insertRecurring } from '../src/db/repositories/recurringRepository';
import { insertTask } from '../src/db/repositories/taskRepository';
import { addDays, type LocalDate } from '../src/domain/dates/localDate';
import type { Recurring } from '../src/domain/recurring/recurring';
import {
  createTask,
  type Task,
  type TaskFields,
} from '../src/domain/tasks/task';
import { DEFAULT_TYPE_IDS } from '../src/domain/taskTypes/taskType';
import type { AppThunk } from '../src/redux/store';
import { runTransaction } from '../src/redux/thunks/runTransaction';

const { Chores, Work, Contact, Errands, Other } = DEFAULT_TYPE_IDS;

type PastSample = [title: string, typeId: string, ageInDays: number];

const DONE_SAMPLES: PastSample[] = [
  ['Clear the inbox', Other, 19],
  ['Send the invoice', Work, 18],
  ['Wash the car', Chores, 17],
  ['Call the bank', Contact, 16],
  ['Buy stamps', Errands, 15],
  ['Vacuum the stairs', Chores, 10],
  ['Change the sheets', Chores, 9],
  ['Clean the fridge', Chores, 9],
  ['Text Sam back', Contact, 8],
  ['Draft the agenda', Work, 7],
  ['Return the book', Errands, 3],
  ['Book a haircut', Errands, 3],
  ['Pay the gas bill', Errands, 1],
  ['Post the parcel', Errands, 1],
  ['Reply to Mina', Contact, 0],
  ['Water the plants', Chores, 0],
];

const ARCHIVED_SAMPLES: PastSample[] = [
  ['Sort the photos', Other, 30],
  ['Fix the bike light', Chores, 14],
  ['Cancel the old gym card', Errands, 9],
];

const RECURRING_SAMPLES: Pick<Recurring, 'title' | 'typeId' | 'weekdays'>[] = [
  { title: 'Water the plants', typeId: Chores, weekdays: [1, 5] },
  { title: 'Take out the bins', typeId: Chores, weekdays: [1] },
  { title: 'Call Grandma', typeId: Contact, weekdays: [0] },
];

function listOpenSamples(
  today: LocalDate,
): (Pick<Task, 'title' | 'typeId'> & Partial<TaskFields>)[] {
  return [
    {
      title: 'Prepare the slides',
      typeId: Work,
      deadline: addDays(today, 7),
      remainingMinutes: 90,
    },
    { title: 'Call the dentist', typeId: Contact, remainingMinutes: 5 },
    { title: 'Buy milk', typeId: Errands },
    { title: 'Fold the laundry', typeId: Chores },
    { title: 'File the receipts', typeId: Work, bucket: 'tomorrow' },
    { title: 'Read the brief', typeId: Work, bucket: 'tomorrow' },
    { title: 'Email my boss', typeId: Contact, bucket: 'tomorrow' },
    { title: 'Clear the desk', typeId: Chores, bucket: 'later' },
  ];
}

export function loadSampleData(): AppThunk {
  return runTransaction(async ({ db, now, today, generateId }) => {
    const getPastTimestamp = (ageInDays: number) =>
      dayjs(now).subtract(ageInDays, 'day').valueOf();

    for (const sample of listOpenSamples(today)) {
      await insertTask(db, createTask({ id: generateId(), ...sample }, now));
    }
    for (const [title, typeId, ageInDays] of ARCHIVED_SAMPLES) {
      await insertTask(
        db,
        createTask(
          { id: generateId(), title, typeId, status: 'archived' },
          getPastTimestamp(ageInDays),
        ),
      );
    }
    for (const [index, [title, typeId, ageInDays]] of DONE_SAMPLES.entries()) {
      const id = generateId();
      const doneAt = getPastTimestamp(ageInDays);
      const doneOn = addDays(today, -ageInDays);
      await insertTask(
        db,
        createTask(
          { id, title, typeId, status: 'done', doneAt, doneOn },
          doneAt,
        ),
      );
      await insertCharm(db, {
        id: generateId(),
        taskId: id,
        earnedAt: doneAt,
        earnedOn: doneOn,
        shape: ((index * 5) % 12) + 1,
        color: index % 6,
      });
    }
    for (const sample of RECURRING_SAMPLES) {
      await insertRecurring(db, {
        id: generateId(),
        active: true,
        lastGeneratedOn: today,
        ...sample,
      });
    }
  });
}
