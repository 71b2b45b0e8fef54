import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Crew } from '@weftwatch/domain/contracts/crew';

/** The names on a shared device. `null` on any other. */
export const crewSlice = createSlice({
  name: 'crew',
  initialState: (): Crew | null => null,
  reducers: { crewChanged: (_state, { payload }: PayloadAction<Crew | null>) => payload },
});

export const { crewChanged } = crewSlice.actions;
