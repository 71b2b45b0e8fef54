import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { api, type ThunkExtra } from '../api/api';
import { accountSlice } from './account';
import { clockSlice } from './clock';
import { connectionSlice } from './connection';
import { crewSlice } from './crew';
import { outboxSlice } from './outbox';
import { snapshotSlice } from './snapshot';

const reducer = combineSlices(
  accountSlice,
  clockSlice,
  connectionSlice,
  crewSlice,
  outboxSlice,
  snapshotSlice,
  api,
);

export const createStore = (extraArgument: ThunkExtra) =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      // These two checks walk every tile on every action.
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // Frames stop while the app is in the background, and updates must not wait for one.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<typeof reducer>;
