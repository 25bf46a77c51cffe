import { insertBookmark } from '../src/db/repositories/bookmarkRepository';
import { saveCaptureDraft } from '../src/db/repositories/captureDraftRepository';
import { saveCardSession } from '../src/db/repositories/cardSessionRepository';
import { insertCharm } from '../src/db/repositories/charmRepository';
import { saveCompanionRound } from '../src/db/repositories/companionRoundRepository';
import { insertLetter } from '../src/db/repositories/letterRepository';
import { insertRecurring } from '../src/db/repositories/recurringRepository';
import { replaceReport } from '../src/db/repositories/reportRepository';
import { insertTask } from '../src/db/repositories/taskRepository';
import { insertTaskType } from '../src/db/repositories/taskTypeRepository';
import { saveTypeCorrection } from '../src/db/repositories/typeCorrectionRepository';
import { createCardSession, recordSkip } from '../src/domain/cards/cardSession';
import {
  buildBookmark,
  buildCharm,
  buildRecurring,
  buildTask,
  DEFAULT_NOW,
} from './builders';

const customType = { id: 'garden', name: 'Garden', isDefault: false };
const recurring = buildRecurring({
  typeId: customType.id,
  lastGeneratedOn: '2027-01-13',
});

export const SEEDED_ROWS = {
  customType,
  recurring,
  openTask: buildTask({
    title: recurring.title,
    typeId: customType.id,
    recurringId: recurring.id,
    remainingMinutes: 20,
  }),
  doneTask: buildTask({ title: 'Call Zoë 🦝', doneAt: '2027-01-05T10:00' }),
  archivedTask: buildTask({
    title: 'Renew passport',
    status: 'archived',
    createdAt: '2027-01-01T10:00',
    deadline: '2027-02-05',
  }),
};

export async function seedEveryTable(db) {
  const { openTask, doneTask, archivedTask } = SEEDED_ROWS;
  const now = Date.parse(DEFAULT_NOW);
  await insertTaskType(db, customType);
  await insertRecurring(db, recurring);
  for (const task of [openTask, doneTask, archivedTask]) {
    await insertTask(db, task);
  }
  await insertCharm(db, buildCharm(doneTask));
  await insertBookmark(db, buildBookmark(openTask));
  await saveCardSession(
    db,
    recordSkip(createCardSession('2027-01-13'), openTask.id, [openTask]),
  );
  await replaceReport(db, {
    id: 'report',
    date: '2027-01-13',
    body: 'My words',
    isEdited: true,
    color: 'mint',
    updatedAt: now,
  });
  await insertLetter(db, {
    id: 'letter',
    weekStart: '2027-01-04',
    body: 'Hello,\n\nWarmly,',
    createdAt: now,
    unlockedAt: null,
  });
  await saveTypeCorrection(db, openTask, now);
  await saveCaptureDraft(
    db,
    'buy milk, water the plants tomorrow, feed the cat every day',
  );
  await saveCompanionRound(db, openTask.id, now);
}
