import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_TIME_ZONE, type IsoDate, type Language } from '@vigenta/core';
import type { PermissionName, PermissionStatus } from '../device/permissions';

interface DeviceState {
  today: IsoDate;
  hour: number;
  timeZone: string;
  language: Language;
  isConnected: boolean;
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
}

/** `observeServices` replaces these values before the first render. */
const initialState: DeviceState = {
  today: '',
  hour: 0,
  timeZone: DEFAULT_TIME_ZONE,
  language: 'es',
  isConnected: true,
  isForeground: true,
  permissions: { notifications: 'undetermined', camera: 'undetermined', photos: 'undetermined' },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateChanged(state, action: PayloadAction<Omit<DeviceState, 'permissions'>>) {
      Object.assign(state, action.payload);
    },
    permissionChecked(
      state,
      action: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) {
      state.permissions[action.payload.name] = action.payload.status;
    },
  },
});

export const { deviceStateChanged, permissionChecked } = deviceSlice.actions;
