import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether the last attempt to fetch the floor got through. `null` before the first. */
type Reach = boolean | null;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: (): { isReached: Reach } => ({ isReached: null }),
  reducers: {
    reachChanged: (state, { payload }: PayloadAction<Reach>) => {
      state.isReached = payload;
    },
  },
});

export const { reachChanged } = connectionSlice.actions;
