import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Database } from '../db/database';
import type { Preferences } from '../db/preferences';
import type { Dependencies } from '../services/dependencies';
import { captureSlice } from './slices/captureSlice';
import { profileSlice } from './slices/profileSlice';
import { reviewSlice } from './slices/reviewSlice';
import { settingsSlice } from './slices/settingsSlice';
import { snapshotSlice } from './slices/snapshotSlice';

const rootReducer = combineReducers({
  snapshot: snapshotSlice.reducer,
  settings: settingsSlice.reducer,
  profile: profileSlice.reducer,
  capture: captureSlice.reducer,
  review: reviewSlice.reducer,
});

export interface ThunkDependencies extends Dependencies {
  database: Database;
  preferences: Preferences;
  pendingCloudCalls: Set<AbortController>;
}

export function createAppStore(extraArgument: ThunkDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument } }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
