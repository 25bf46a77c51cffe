import { buildTask } from '../../test/builders';
import { createTestStore } from '../../test/createTestStore';
import { PlusRequiredError } from './entitlement';
import { restoreTask } from './thunks/archiveThunks';
import { saveBookmark } from './thunks/bookmarkThunks';
import { setCloudConsent } from './thunks/cloudThunks';
import { startCompanionRound } from './thunks/companionThunks';
import { duplicateTask } from './thunks/historyThunks';
import { unlockLetter } from './thunks/letterThunks';
import { saveReport } from './thunks/reportThunks';
import { deleteTask } from './thunks/taskDeletionThunks';

const openTask = buildTask();
const archivedTask = buildTask({ status: 'archived' });

test.each(
  Object.entries({
    restoreTask: restoreTask(archivedTask.id, 'today'),
    'deleteTask of an archived task': deleteTask(archivedTask),
    duplicateTask: duplicateTask(openTask),
    saveBookmark: saveBookmark(openTask.id, { doneSoFar: 'a', nextStep: 'b' }),
    saveReport: saveReport('2027-01-13', {
      body: 'a',
      isEdited: true,
      color: 'mint',
    }),
    startCompanionRound: startCompanionRound(openTask.id),
    'unlockLetter after the free letter': unlockLetter('2027-01-04'),
    'setCloudConsent(true)': setCloudConsent(true),
  }),
)('%s rejects on the free tier', async (_name, thunk) => {
  const { store } = await createTestStore({
    tasks: [openTask, archivedTask],
    settings: { freeLetterUsed: true },
  });

  await expect(store.dispatch(thunk)).rejects.toBeInstanceOf(PlusRequiredError);
});
