import { createFakeForecast } from '../../dev/server/feeds/fakeWeather';
import { createFeedServices } from './feeds';

export const MUSCAT = { lat: 23.627, lon: 58.565 };

const DEFAULT_VALUES = { windKn: 19, gustKn: 26, windFromDeg: 315, waveM: 1.4 };

/** Returns a 10-day forecast of force 5, changed at each time by `getChanges(timeMs)`. */
export function createForecast(point, nowMs, getChanges = () => ({})) {
  const forecast = createFakeForecast(point, nowMs);
  const getValues = timeMs => ({ ...DEFAULT_VALUES, ...getChanges(timeMs, point) });
  const { hourly, current } = forecast;
  for (const name of Object.keys(DEFAULT_VALUES)) {
    hourly[name] = hourly[name].map(
      (_, index) => getValues(hourly.startMs + index * 3_600_000)[name],
    );
  }
  return { ...forecast, current: { ...current, ...getValues(nowMs) } };
}

export function createWeatherServices(getChanges) {
  const getForecasts = async points =>
    points.map(point => createForecast(point, Date.now(), getChanges));
  return createFeedServices({ weather: { getForecasts } });
}
