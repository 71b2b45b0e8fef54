import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Prediction } from '../floor/predictFloor';
import type { QueuedWrite } from '../outbox/writes';

/** Moves a write from the outbox into the snapshot in one step, so it is never in both or neither. */
export const writeSent = createAction<Prediction & { id: string }>('outbox/writeSent');

/** The signed-in member's writes that the server does not have yet, in order. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): QueuedWrite[] => [],
  reducers: {
    outboxChanged: (_state, { payload }: PayloadAction<QueuedWrite[]>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(writeSent, (writes, { payload }) =>
      writes.filter(({ id }) => id !== payload.id),
    ),
});

export const { outboxChanged } = outboxSlice.actions;
