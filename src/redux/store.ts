import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type WebStorage } from 'redux-persist';
import type { Runtime } from '../services/runtime';
import { getCallerId } from '../services/session/session';
import type { KeyValueStore } from '../services/storage/storage';
import { baseApi } from './api/base-api';
import { connectionSlice } from './reducers/connection-reducer';
import { sessionSlice } from './reducers/session-reducer';
import { settingsSlice } from './reducers/settings-reducer';

const combinedReducer = combineSlices(settingsSlice, sessionSlice, connectionSlice, baseApi);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Runtime,
  UnknownAction
>;

export function selectCallerId({ session }: RootState): string | undefined {
  return session.current ? getCallerId(session.current.caller) : undefined;
}

function createPersistStorage(store: KeyValueStore): WebStorage {
  return {
    getItem: async key => store.getString(key) ?? null,
    setItem: async (key, value) => store.setString(key, value),
    removeItem: async key => store.removeKey(key),
  };
}

/** Drops cached server data whenever the caller changes, so that nobody sees another's data. */
function resetCacheOnCallerChange(store: AppStore): void {
  let callerId = selectCallerId(store.getState());
  store.subscribe(() => {
    const previousCallerId = callerId;
    callerId = selectCallerId(store.getState());
    if (callerId !== previousCallerId) {
      store.dispatch(baseApi.util.resetApiState());
    }
  });
}

export function createAppStore(runtime: Runtime): { store: AppStore; persistor: Persistor } {
  const { storage, crashReporter } = runtime.services;
  const persistConfig = {
    key: 'app',
    version: 1,
    storage: createPersistStorage(storage.openStore('settings')),
    whitelist: [settingsSlice.name, sessionSlice.name],
    // With a timeout, a slow start would discard the stored session and sign a terminal out.
    timeout: 0,
    writeFailHandler: crashReporter.reportError,
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, combinedReducer),
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole state, which holds lists of thousands of rows.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  resetCacheOnCallerChange(store);
  return { store, persistor: persistStore(store) };
}
