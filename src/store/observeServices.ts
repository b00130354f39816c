import type { Dispatch } from '@reduxjs/toolkit';
import { getLocalDate } from '@vigenta/core';
import { PERMISSION_NAMES } from '../device/permissions';
import type { Unsubscribe } from '../device/subscription';
import type { Services } from '../services';
import { backendApi, REFRESHABLE_TAGS } from './backendApi';
import { deviceStateChanged, permissionChecked } from './deviceSlice';
import { sessionExpired } from './sessionSlice';

/** Mirrors the device's state and the session's expiry into the store. */
export function observeServices(
  { backend, clock, locale, network, lifecycle, permissions }: Services,
  dispatch: Dispatch,
): Unsubscribe {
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
  const subscriptions = [
    clock.onTick(readDeviceState),
    network.onChange(refreshAll),
    lifecycle.onChange(refreshAll),
    backend.accounts.onSessionExpired(() => dispatch(sessionExpired())),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
