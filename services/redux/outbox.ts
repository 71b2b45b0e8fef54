import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedWrite } from '../outbox/writes';

/** The signed-in member's writes that the server does not have yet, in order. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): QueuedWrite[] => [],
  reducers: {
    outboxChanged: (_state, { payload }: PayloadAction<QueuedWrite[]>) => payload,
  },
});

export const { outboxChanged } = outboxSlice.actions;
