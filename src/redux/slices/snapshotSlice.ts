import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Snapshot } from '../../db/snapshot';
import { createCardSession } from '../../domain/cards/cardSession';

interface SnapshotState extends Snapshot {
  /** Increases after every transaction. Queries reload when it changes. */
  revision: number;
}

// loadAppStore replaces this state before the first render.
const initialState: SnapshotState = {
  revision: 0,
  today: '',
  openTasks: [],
  taskTypes: [],
  recurrings: [],
  cardSession: createCardSession(''),
  recentCharms: [],
  doneTodayCount: 0,
  weekCharmCount: 0,
};

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    snapshotLoaded: (state, action: PayloadAction<Snapshot>) => ({
      ...action.payload,
      revision: state.revision + 1,
    }),
  },
});

export const { snapshotLoaded } = snapshotSlice.actions;
