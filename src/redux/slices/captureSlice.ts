import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const captureSlice = createSlice({
  name: 'capture',
  // partialText is the utterance in progress, which is not yet part of the draft.
  initialState: { draftText: '', partialText: '' },
  reducers: {
    draftChanged: (_state, action: PayloadAction<string>) => ({
      draftText: action.payload,
      partialText: '',
    }),
    partialTextChanged(state, action: PayloadAction<string>) {
      state.partialText = action.payload;
    },
  },
});

export const { draftChanged, partialTextChanged } = captureSlice.actions;
