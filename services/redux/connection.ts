import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Connection {
  /** Whether the last attempt to fetch the floor got through. `null` before the first. */
  isReached: boolean | null;
  /** Writes get no answer, even if reads do. */
  isStalled: boolean;
  /** Rises as the floor moves on, at a pace at which open screens can bear to fetch again. */
  floorChanges: number;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: (): Connection => ({ isReached: null, isStalled: false, floorChanges: 0 }),
  reducers: {
    reachChanged: (state, { payload }: PayloadAction<Connection['isReached']>) => {
      state.isReached = payload;
    },
    stallChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isStalled = payload;
    },
    floorChanged: (state) => {
      state.floorChanges += 1;
    },
  },
});

export const { reachChanged, stallChanged, floorChanged } = connectionSlice.actions;
