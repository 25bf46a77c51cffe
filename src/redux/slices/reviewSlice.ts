import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { FallbackReason } from '../../domain/cloud/cloudSorting';
import type { Proposal } from '../../domain/review/proposal';
import type { RootState } from '../store';

export interface ReviewContent {
  proposals: Proposal[];
  fallbackReason: FallbackReason | null;
}

const proposalAdapter = createEntityAdapter<Proposal>();

export const reviewSlice = createSlice({
  name: 'review',
  initialState: proposalAdapter.getInitialState<
    Pick<ReviewContent, 'fallbackReason'>
  >({ fallbackReason: null }),
  reducers: {
    reviewStarted(state, { payload }: PayloadAction<ReviewContent>) {
      proposalAdapter.setAll(state, payload.proposals);
      state.fallbackReason = payload.fallbackReason;
    },
    proposalChanged: proposalAdapter.updateOne,
    proposalRemoved: proposalAdapter.removeOne,
  },
});

export const { reviewStarted, proposalChanged, proposalRemoved } =
  reviewSlice.actions;

const proposalSelectors = proposalAdapter.getSelectors(
  (state: RootState) => state.review,
);

export const selectProposals = proposalSelectors.selectAll;
export const selectProposalIds = proposalSelectors.selectIds;
export const selectProposalById = proposalSelectors.selectById;
