import { getNextDeliveryMs, isDeliveryOverdue } from '../../domain/weather/getNextDeliveryMs';
import { sampleForecast } from '../../domain/weather/sampleForecast';
import type { AppNotification } from '../../services/notifications/Notifications';
import type { Services } from '../../services/Services';
import type { AppStore, AppThunk } from '../createAppStore';
import type { ForecastLocation } from '../preferences/preferencesSchema';
import { retryScheduling, setDueTime, setSchedulingFailed } from './dailyForecastStatusSlice';
import { buildForecastNotification, FORECAST_NOTIFICATION_ID } from './forecastNotification';
import { refreshWeather } from './refreshWeather';
import { loadWeather, readWeather } from './weatherCache';
import { buildPositionRequest } from './weatherRequest';

function buildFromCache(location: ForecastLocation, deliveryMs: number): AppThunk<AppNotification> {
  return (_dispatch, getState) => {
    const { preferences, feedCache } = getState();
    const weather = readWeather(feedCache, buildPositionRequest([location]), deliveryMs);
    const forecast = weather && sampleForecast(weather, location);
    return buildForecastNotification(preferences, location, deliveryMs, forecast);
  };
}

/** Overwrites the pending notification. Cancelling it first would race inside Notifee. */
function scheduleFromCache(
  location: ForecastLocation,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { lifecycle, notifications }) => {
    if (signal.aborted) return;
    const { dueAtMs } = getState().dailyForecastStatus;
    if (
      notifications.canDeliverLate &&
      dueAtMs !== null &&
      isDeliveryOverdue(dueAtMs, Date.now())
    ) {
      // A delivery starts a closed app before its event arrives, so in the background this waits.
      if (!lifecycle.isInForeground()) return;
      dispatch(setDueTime(null));
      await notifications.showNotification(dispatch(buildFromCache(location, Date.now())));
      if (signal.aborted) return;
    }
    const timeMs = getNextDeliveryMs(getState().preferences.dailyForecast.time, Date.now());
    dispatch(setDueTime(timeMs));
    const notification = dispatch(buildFromCache(location, timeMs));
    await notifications.scheduleNotification(notification, { timeMs, isDaily: true });
  };
}

/** Makes the pending notification match the state. It writes nothing once `signal` is aborted. */
function syncNotification(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    const { isEnabled, location } = getState().preferences.dailyForecast;
    if (!isEnabled || !location) {
      if (getState().dailyForecastStatus.dueAtMs !== null) dispatch(setDueTime(null));
      return notifications.cancelNotification(FORECAST_NOTIFICATION_ID);
    }

    // The first write does not wait for the request, during which the app can be killed.
    const request = buildPositionRequest([location]);
    await dispatch(loadWeather(request));
    await dispatch(scheduleFromCache(location, signal));
    if (signal.aborted) return;
    await dispatch(refreshWeather(request));
    await dispatch(scheduleFromCache(location, signal));
  };
}

export function startDailyForecastListeners(
  store: AppStore,
  { lifecycle, logger, notifications }: Services,
): void {
  let controller: AbortController | undefined;
  let latestSync: Promise<void>;

  async function runSync(signal: AbortSignal): Promise<void> {
    const hasFailed = await store.dispatch(syncNotification(signal)).then(
      () => false,
      error => {
        logger.logError('dailyForecast.schedule', error);
        return true;
      },
    );
    // A superseded run waits for its successor, so that a background task outlasts the last write.
    if (signal.aborted) await latestSync;
    else if (hasFailed !== store.getState().dailyForecastStatus.hasSchedulingFailed)
      store.dispatch(setSchedulingFailed(hasFailed));
  }

  function restartSync(): Promise<void> {
    controller?.abort();
    controller = new AbortController();
    latestSync = runSync(controller.signal);
    return latestSync;
  }

  store.startListening({
    // This compares state, because restoring a backup replaces slices without their actions.
    predicate: (action, state, previousState) =>
      retryScheduling.match(action) ||
      state.preferences.dailyForecast !== previousState.preferences.dailyForecast ||
      state.preferences.language !== previousState.preferences.language ||
      state.preferences.units !== previousState.preferences.units,
    effect: restartSync,
  });
  lifecycle.addForegroundListener(restartSync);
  notifications.addEventListener(async ({ type, id }) => {
    if (type === 'delivery' && id === FORECAST_NOTIFICATION_ID) await restartSync();
  });
  void restartSync();
}
