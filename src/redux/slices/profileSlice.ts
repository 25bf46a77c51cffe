import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SortProfile } from '../../domain/profile/profile';

/** The state is null until onboarding is finished or skipped. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as SortProfile | null,
  reducers: {
    profileLoaded: (_state, action: PayloadAction<SortProfile | null>) =>
      action.payload,
  },
});

export const { profileLoaded } = profileSlice.actions;
