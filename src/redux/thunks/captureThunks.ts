import { saveCaptureDraft } from '../../db/repositories/captureDraftRepository';
import { listTypeCorrections } from '../../db/repositories/typeCorrectionRepository';
import { createProposal } from '../../domain/review/proposal';
import { sortOnDevice } from '../../domain/sorting/sortOnDevice';
import { selectAnswers, selectDraftText, selectToday } from '../selectors';
import { draftChanged } from '../slices/captureSlice';
import { proposalsLoaded } from '../slices/reviewSlice';
import type { AppThunk } from '../store';

/** The store updates first, so the text stays on screen when the write fails. */
export function updateDraft(text: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(draftChanged(text));
    await database.write(db => saveCaptureDraft(db, text));
  };
}

export function sortDraft(): AppThunk {
  return async (dispatch, getState, { database, generateId }) => {
    const corrections = await database.read(listTypeCorrections);
    const state = getState();
    const items = sortOnDevice(selectDraftText(state), {
      today: selectToday(state),
      lifeArea: selectAnswers(state).lifeArea,
      corrections,
    });
    dispatch(
      proposalsLoaded(items.map(item => createProposal(item, generateId()))),
    );
  };
}
