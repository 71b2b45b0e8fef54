import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Member } from '@weftwatch/domain/contracts/members';

export interface AccountState {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** `null` until a signed-in user has a factory. */
  member: Member | null;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState: (): AccountState => ({ status: 'loading', member: null }),
  reducers: {
    accountChanged: (_state, { payload }: PayloadAction<AccountState>) => payload,
  },
});

export const { accountChanged } = accountSlice.actions;
