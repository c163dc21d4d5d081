import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { persistReducer, persistStore } from 'redux-persist';
import { forgetLink } from '../platform/launchLink';
import { forgetToken } from '../platform/tokenStore';
import { restoreSkew } from '../utils/serverClock';
import { api } from './api';
import { connectionSlice } from './connectionSlice';
import { languageSlice } from './languageSlice';
import { keepOfflineAnswers, offlineTransforms } from './offlineCache';
import { rememberedSlice } from './rememberedSlice';
import { restoreSession } from './session';
import { selectToken, sessionEnded, sessionSlice } from './sessionSlice';

const slices = combineSlices(api, sessionSlice, connectionSlice, rememberedSlice, languageSlice);

/** Nothing of a user outlives their session; only the device's language stays. */
const forgetful = (state, action) =>
  slices(sessionEnded.match(action) ? { language: state.language } : state, action);

const wipeAfterSession = (store) => (next) => (action) => {
  if (!sessionEnded.match(action)) return next(action);
  const wasSignedIn = Boolean(selectToken(store.getState()));
  if (wasSignedIn) forgetLink();
  const result = next(action);
  store.dispatch(api.util.resetApiState());
  if (wasSignedIn)
    Promise.allSettled([forgetToken(), Image.clearDiskCache(), Image.clearMemoryCache()]);
  return result;
};

const PERSISTENCE = {
  key: 'app',
  storage: AsyncStorage,
  whitelist: ['api', 'connection', 'remembered', 'language'],
  transforms: offlineTransforms,
  timeout: 0,
  // RTK Query takes its own part of what was saved.
  stateReconciler: (saved, original, reduced) => ({
    ...reduced,
    language: saved.language ?? null,
    remembered: saved.remembered ?? {},
    connection: { ...reduced.connection, ...saved.connection },
  }),
};

export function createStore() {
  return configureStore({
    reducer: persistReducer(PERSISTENCE, forgetful),
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        wipeAfterSession,
        keepOfflineAnswers,
        api.middleware,
      ),
  });
}

/** Loads what was saved and keeps saving, until the function that it gives is called. */
export function startPersisting(store) {
  const persistor = persistStore(store, null, () => {
    restoreSkew(store.getState().connection.skewMs);
    store.dispatch(restoreSession());
  });
  return persistor.pause;
}
