import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Fix } from '../domain/location/fix';
import { createObservable } from '../domain/observable';
import { TargetTable } from '../domain/radar/TargetTable';
import type { Services } from '../services/Services';
import { feedApiSlice } from './feeds/feedApiSlice';
import { rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
type StartListening = TypedStartListening<RootState, AppDispatch, Services>;

export function createAppStore(services: Services, preloadedState: Partial<RootState>) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError(error) {
      services.logger.logError('store.listener', error);
      console.error(error);
    },
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(feedApiSlice.middleware),
  });
  const startListening: StartListening = listeners.startListening;
  // AIS reports and fixes arrive too often to be actions, so they are kept beside the state.
  return {
    ...store,
    startListening,
    targetTable: new TargetTable(),
    /** The armed anchor watch's latest fix that is neither weak nor jumped. */
    trustedAnchorFix: createObservable<Fix | null>(null),
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
