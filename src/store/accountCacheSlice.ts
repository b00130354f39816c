import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { CompanyLink, NotificationPrefs, Profile } from '@vigenta/core';
import { driverApi } from './driverApi';
import { signedOut } from './sessionSlice';

/** The server's last answers, persisted for offline use. An absent value has not been fetched yet. */
interface AccountCacheState {
  profile?: Profile | null;
  companyLink?: CompanyLink;
  notificationPrefs?: NotificationPrefs;
}

const initialState: AccountCacheState = {};
const { endpoints } = driverApi;

export const accountCacheSlice = createSlice({
  name: 'accountCache',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        isAnyOf(endpoints.getProfile.matchFulfilled, endpoints.saveProfile.matchFulfilled),
        (state, action) => {
          state.profile = action.payload;
        },
      )
      .addMatcher(
        isAnyOf(
          endpoints.getCompanyLink.matchFulfilled,
          endpoints.requestCompanyLink.matchFulfilled,
        ),
        (state, action) => {
          state.companyLink = action.payload;
        },
      )
      .addMatcher(endpoints.deleteCompanyLink.matchFulfilled, (state) => {
        state.companyLink = { status: 'none', reason: null };
      })
      .addMatcher(
        isAnyOf(
          endpoints.getNotificationPrefs.matchFulfilled,
          endpoints.saveNotificationPrefs.matchFulfilled,
        ),
        (state, action) => {
          state.notificationPrefs = action.payload;
        },
      );
  },
});
