import { saveCaptureDraft } from '../../db/repositories/captureDraftRepository';
import { insertTask } from '../../db/repositories/taskRepository';
import { mergeProposals } from '../../domain/review/proposal';
import { createTask } from '../../domain/tasks/task';
import { normalizeTitle } from '../../domain/tasks/taskValidation';
import { draftChanged } from '../slices/captureSlice';
import {
  proposalChanged,
  proposalRemoved,
  selectProposals,
} from '../slices/reviewSlice';
import type { AppThunk } from '../store';
import { runTransaction } from './runTransaction';

/** Returns false, and changes nothing, when the merged title would be too long. */
export function mergeProposalUpward(proposalId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const proposals = selectProposals(getState());
    const index = proposals.findIndex(({ id }) => id === proposalId);
    const merged = mergeProposals(proposals[index - 1], proposals[index]);
    if (merged) {
      dispatch(proposalChanged({ id: merged.id, changes: merged }));
      dispatch(proposalRemoved(proposalId));
    }
    return merged !== null;
  };
}

export function saveProposals(): AppThunk {
  return async (dispatch, getState) => {
    const proposals = selectProposals(getState());
    await dispatch(
      runTransaction(async ({ db, now }) => {
        for (const { id, title, bucket, typeId, sortSource } of proposals) {
          await insertTask(
            db,
            createTask(
              { id, title: normalizeTitle(title), bucket, typeId, sortSource },
              now,
            ),
          );
        }
        await saveCaptureDraft(db, '');
      }),
    );
    dispatch(draftChanged(''));
  };
}
