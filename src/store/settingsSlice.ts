import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@vigenta/core';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface SettingsState {
  language: Language | 'system';
  appearance: (typeof APPEARANCES)[number];
  hasDismissedOriginalsNotice: boolean;
  hasOfferedNotifications: boolean;
  /** Identifies this installation to the server. */
  pushToken: string | null;
}

const initialState: SettingsState = {
  language: 'system',
  appearance: 'system',
  hasDismissedOriginalsNotice: false,
  hasOfferedNotifications: false,
  pushToken: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
