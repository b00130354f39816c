import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@vigenta/core';

interface SessionState {
  /** The account that the cached data belongs to. It stays set after the session expires. */
  user: User | null;
  isExpired: boolean;
}

const initialState: SessionState = { user: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({ user: action.payload, isExpired: false }),
    sessionExpired: (state) => ({ ...state, isExpired: state.user !== null }),
    signedOut: () => initialState,
  },
  selectors: {
    selectActiveUser: (state) => (state.isExpired ? null : state.user),
  },
});

export const { signedIn, sessionExpired, signedOut } = sessionSlice.actions;
export const { selectActiveUser } = sessionSlice.selectors;
