import type { User } from '@vigenta/core';
import { clearNotifications } from '../reminders/notificationScheduler';
import { clearDriverCache, deleteDriverData } from '../uploads/driverData';
import { backendApi } from './backendApi';
import type { AppThunk } from './createAppStore';
import { signedIn, signedOut } from './sessionSlice';

/** Removes the account's cache and notifications from the phone. Close its wallet first. */
export function clearSession({ keepUnsentWork }: { keepUnsentWork: boolean }): AppThunk {
  return async (dispatch, getState, services) => {
    const { user } = getState().session;
    if (user === null) return;
    const clearStorage = keepUnsentWork ? clearDriverCache : deleteDriverData;
    try {
      await clearNotifications(services, user.id);
      await clearStorage(services, user.id);
    } finally {
      dispatch(signedOut());
    }
  };
}

export function startSession(user: User): AppThunk {
  return async (dispatch, getState) => {
    if (getState().session.user?.id !== user.id) {
      // An expired session leaves its cache behind, and another account must not see it.
      await dispatch(clearSession({ keepUnsentWork: true }));
    }
    dispatch(backendApi.util.resetApiState());
    dispatch(signedIn(user));
  };
}
