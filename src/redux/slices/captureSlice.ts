import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const captureSlice = createSlice({
  name: 'capture',
  initialState: { draftText: '' },
  reducers: {
    draftChanged(state, action: PayloadAction<string>) {
      state.draftText = action.payload;
    },
  },
});

export const { draftChanged } = captureSlice.actions;
