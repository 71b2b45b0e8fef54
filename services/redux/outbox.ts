import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tile } from '@weftwatch/domain/contracts/floor';

import type { OpenFloorStop } from '../floor/floorStops';
import type { QueuedWrite } from '../outbox/writes';

/** Swaps a waiting write for the tiles of its reply in one step, so that it never vanishes. */
export const writeSent = createAction<{ id: string; tiles: Tile[]; floorStops: OpenFloorStop[] }>(
  'outbox/writeSent',
);

/** Everyone's writes on this phone that the server does not have yet, in order. */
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
