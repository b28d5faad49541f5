import { createFakeOrbitalElements } from '../../dev/server/feeds/fakeOrbitalElements';
import { createRange } from '../../src/domain/arrays';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time';

/** A northerly whose speed in knots equals the latitude, so that a test can tell points apart. */
function getVariableValue(name, lat) {
  const values = {
    wind_speed_10m: Math.abs(lat),
    wind_direction_10m: 0,
    wind_gusts_10m: 40,
    pressure_msl: 1013,
    visibility: 8000,
    wave_height: 1.5,
    wave_direction: 90,
    wave_period: 6,
  };
  return values[name];
}

export function listLatitudes(url) {
  return url.searchParams.get('latitude').split(',').map(Number);
}

export function countRequestedDays({ searchParams }) {
  const query = Object.fromEntries(searchParams);
  return (
    query.forecast_days ?? (Date.parse(query.end_date) - Date.parse(query.start_date)) / DAY_MS + 1
  );
}

/** Answers in the shape of Open-Meteo's responses. */
export function buildOpenMeteoBody(url, nowMs) {
  const query = Object.fromEntries(url.searchParams);
  const startMs = query.start_date ? Date.parse(query.start_date) : nowMs - (nowMs % DAY_MS);
  const time = createRange(countRequestedDays(url) * 24).map(
    index => (startMs + index * HOUR_MS) / SECOND_MS,
  );
  const mapVariables = (names, getValue) =>
    Object.fromEntries(names?.split(',').map(name => [name, getValue(name)]) ?? []);
  const locations = listLatitudes(url).map(lat => ({
    latitude: lat + 0.04,
    hourly_units: { wind_speed_10m: query.wind_speed_unit ?? 'km/h' },
    hourly: {
      time,
      ...mapVariables(query.hourly, name => Array(time.length).fill(getVariableValue(name, lat))),
    },
  }));
  return locations.length === 1 ? locations[0] : locations;
}

export function buildUpstreamBody(url, nowMs) {
  if (url.pathname === '/gp.php') return [createFakeOrbitalElements(nowMs).satellites[0].omm];
  if (url.pathname !== '/aircraft.json') return buildOpenMeteoBody(url, nowMs);
  const aircraft = { hex: '896001', type: 'adsb_icao', version: 2, nic: 8, lat: 26.5, lon: 56.2 };
  return { now: nowMs / SECOND_MS, aircraft: [aircraft] };
}
