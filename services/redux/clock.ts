import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server's time, moved on every few seconds, so that all screens count minutes in step. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0 },
  reducers: {
    ticked: (state, { payload }: PayloadAction<number>) => {
      state.now = payload;
    },
  },
});

export const { ticked } = clockSlice.actions;
