import { saveCaptureDraft } from '../../db/repositories/captureDraftRepository';
import { applyDailyLimit } from '../../domain/review/applyDailyLimit';
import { createProposal } from '../../domain/review/proposal';
import { sortOnDevice } from '../../domain/sorting/sortOnDevice';
import { appendLine } from '../../domain/text/text';
import {
  selectAnswers,
  selectDraftText,
  selectDuplicateFinder,
  selectOpenTasks,
  selectToday,
} from '../selectors';
import { draftChanged } from '../slices/captureSlice';
import type { ReviewContent } from '../slices/reviewSlice';
import type { AppThunk } from '../store';
import { sortInCloud } from './cloudThunks';
import { loadTypeCorrections } from './taskEditorThunks';

/** The store updates first, so the text stays on screen when the write fails. */
export function updateDraft(text: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(draftChanged(text));
    await database.write(db => saveCaptureDraft(db, text));
  };
}

export function appendToDraft(utterance: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(updateDraft(appendLine(selectDraftText(getState()), utterance)));
}

/** Sorts on the device, then in the cloud if that is allowed, then applies the daily limit. */
export function sortDraft(): AppThunk<Promise<ReviewContent>> {
  return async (dispatch, getState, { generateId }) => {
    const corrections = await dispatch(loadTypeCorrections());
    const state = getState();
    const { lifeArea, dailyTaskLimit } = selectAnswers(state);
    const deviceItems = sortOnDevice(selectDraftText(state), {
      today: selectToday(state),
      lifeArea,
      corrections,
    });
    const { items, fallbackReason } = await dispatch(sortInCloud(deviceItems));
    const proposals = applyDailyLimit(
      items.map(item => createProposal(item, generateId())),
      {
        limit: dailyTaskLimit,
        openTasks: selectOpenTasks(state),
        findDuplicate: selectDuplicateFinder(state),
      },
    );
    return { proposals, fallbackReason };
  };
}
