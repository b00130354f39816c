import type { Dispatch } from '@reduxjs/toolkit';
import { getLocalDate } from '@vigenta/core';
import { PERMISSION_NAMES } from '../device/permissions';
import type { Services } from '../services';
import { backendApi, REFRESHABLE_TAGS } from './backendApi';
import { deviceStateChanged, permissionChecked } from './deviceSlice';

/** Mirrors the device's state into the store for the lifetime of the app. */
export function observeDevice(
  { clock, locale, network, lifecycle, permissions }: Services,
  dispatch: Dispatch,
): void {
  function readDeviceState(): void {
    const now = clock.now();
    dispatch(
      deviceStateChanged({
        today: getLocalDate(now),
        hour: now.getHours(),
        timeZone: locale.getTimeZone(),
        language: locale.getLanguage(),
        isConnected: network.isConnected(),
        isForeground: lifecycle.isForeground(),
      }),
    );
  }

  function refreshAll(): void {
    readDeviceState();
    if (!lifecycle.isForeground()) return;
    for (const name of PERMISSION_NAMES) {
      void permissions
        .getStatus(name)
        .then((status) => dispatch(permissionChecked({ name, status })));
    }
    if (network.isConnected()) dispatch(backendApi.util.invalidateTags([...REFRESHABLE_TAGS]));
  }

  refreshAll();
  clock.onTick(readDeviceState);
  network.onChange(refreshAll);
  lifecycle.onChange(refreshAll);
}
