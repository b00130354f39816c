import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Services } from '../services';
import { accountCacheSlice } from './accountCacheSlice';
import { backendApi } from './backendApi';
import { deviceSlice } from './deviceSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { walletSlice } from './walletSlice';

const rootReducer = combineSlices(
  sessionSlice,
  settingsSlice,
  accountCacheSlice,
  deviceSlice,
  walletSlice,
  backendApi,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk = (
  dispatch: AppDispatch,
  getState: () => RootState,
  services: Services,
) => Promise<void>;

export function createAppStore(services: Services): {
  store: Store<RootState>;
  persistor: Persistor;
} {
  const persistConfig = {
    key: 'vigenta',
    version: 1,
    storage: services.keyValueStorage,
    whitelist: [sessionSlice.name, settingsSlice.name, accountCacheSlice.name],
    // With the default timeout, a slow read starts the app with empty state and then overwrites the stored one.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      // The development checks traverse every document on each upload progress action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(backendApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}
