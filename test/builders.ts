import { randomUUID } from 'node:crypto';
import { createProposal } from '../src/domain/review/proposal';
import { createTask } from '../src/domain/tasks/task';
import { DEFAULT_TYPE_IDS } from '../src/domain/taskTypes/taskType';

/** A Wednesday. Times in tests are local. */
export const DEFAULT_NOW = '2027-01-13T10:00';

/** `createdAt`, `bucketedAt` and `doneAt` are local time strings. `doneAt` makes the task done. */
export function buildTask({
  doneAt,
  createdAt = doneAt ?? DEFAULT_NOW,
  bucketedAt = createdAt,
  ...fields
} = {}) {
  return createTask(
    {
      id: randomUUID(),
      title: 'Buy milk',
      typeId: DEFAULT_TYPE_IDS.Other,
      bucketedAt: Date.parse(bucketedAt),
      ...(doneAt && {
        status: 'done',
        doneAt: Date.parse(doneAt),
        doneOn: doneAt.slice(0, 10),
      }),
      ...fields,
    },
    Date.parse(createdAt),
  );
}

export function buildTasks(...titles) {
  return titles.map(title => buildTask({ title }));
}

export function buildCharm(doneTask, fields = {}) {
  return {
    id: randomUUID(),
    taskId: doneTask.id,
    earnedAt: doneTask.doneAt,
    earnedOn: doneTask.doneOn,
    shape: 1,
    color: 0,
    ...fields,
  };
}

export function buildRecurring(fields = {}) {
  return {
    id: randomUUID(),
    title: 'Water the plants',
    typeId: DEFAULT_TYPE_IDS.Chores,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    active: true,
    lastGeneratedOn: null,
    ...fields,
  };
}

export function buildBookmark(task) {
  return {
    id: randomUUID(),
    taskId: task.id,
    doneSoFar: 'Wrote the outline',
    nextStep: 'Find the numbers',
    updatedAt: Date.parse(DEFAULT_NOW),
  };
}

export function buildProposal(fields = {}) {
  return createProposal(
    {
      title: 'Call mum',
      clauseText: 'call mum',
      bucket: 'today',
      statedBucket: null,
      deadline: null,
      remainingMinutes: null,
      weekdays: null,
      typeId: DEFAULT_TYPE_IDS.Other,
      isTypeLearned: false,
      sortSource: 'device',
      ...fields,
    },
    randomUUID(),
  );
}

/** Capture text with one distinct task per line. */
export function buildLines(lineCount) {
  return Array.from(
    { length: lineCount },
    (_, index) => `read chapter ${index + 1}`,
  ).join('\n');
}

/** `renderApp` options for a subscriber who has consented to cloud sorting. */
export const CLOUD_USER = {
  isPlus: true,
  settings: { cloudConsent: true, cloudConsentAt: Date.parse(DEFAULT_NOW) },
};
