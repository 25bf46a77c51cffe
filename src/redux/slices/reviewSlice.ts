import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Proposal } from '../../domain/review/proposal';
import type { RootState } from '../store';

const proposalAdapter = createEntityAdapter<Proposal>();

export const reviewSlice = createSlice({
  name: 'review',
  initialState: proposalAdapter.getInitialState(),
  reducers: {
    proposalsLoaded: proposalAdapter.setAll,
    proposalChanged: proposalAdapter.updateOne,
    proposalRemoved: proposalAdapter.removeOne,
  },
});

export const { proposalsLoaded, proposalChanged, proposalRemoved } =
  reviewSlice.actions;

const proposalSelectors = proposalAdapter.getSelectors(
  (state: RootState) => state.review,
);

export const selectProposals = proposalSelectors.selectAll;
export const selectProposalIds = proposalSelectors.selectIds;
export const selectProposalById = proposalSelectors.selectById;
