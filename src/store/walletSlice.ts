import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../uploads/drafts/draft';
import type { WalletSnapshot } from '../uploads/walletTypes';
import { signedOut } from './sessionSlice';

interface WalletState extends WalletSnapshot {
  drafts: Draft[];
}

const initialState: WalletState = {
  loadStatus: 'loading',
  documents: [],
  queuedOperationCount: 0,
  drafts: [],
};

/** A read-only mirror. The wallet and the drafts persist themselves, because redux-persist writes late. */
export const walletSlice = createSlice({
  name: 'wallet',
  initialState,
  reducers: {
    walletChanged: (_state, action: PayloadAction<WalletState>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { walletChanged } = walletSlice.actions;
