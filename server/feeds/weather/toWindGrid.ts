import { decodeWeatherGrid, type EncodedWeatherGrid } from '../../../protocol/feeds/weatherGrid';
import {
  MAX_WIND_SAMPLE,
  UNKNOWN_WIND_SAMPLE,
  type EncodedWindGrid,
} from '../../../protocol/feeds/wind';
import { toRadians } from '../../../src/domain/geodesy/angles';

const MIN_SCALE_KN = 0.1;

const windGridsBySource = new WeakMap<EncodedWeatherGrid, EncodedWindGrid>();

function encodeWind(source: EncodedWeatherGrid): EncodedWindGrid {
  const { fields, seaMask, ...grid } = decodeWeatherGrid(source);
  const maxKn = fields.windKn.reduce((max, speedKn) => (speedKn > max ? speedKn : max), 0);
  const scaleKn = Math.max(MIN_SCALE_KN, maxKn / MAX_WIND_SAMPLE);

  function encodeComponent(projectAngle: typeof Math.sin): string {
    const samples = Int8Array.from(fields.windKn, (speedKn, index) => {
      const valueKn = -speedKn * projectAngle(toRadians(fields.windFromDeg[index] ?? NaN));
      return Number.isNaN(valueKn) ? UNKNOWN_WIND_SAMPLE : Math.round(valueKn / scaleKn);
    });
    return Buffer.from(samples.buffer).toString('base64');
  }
  return { ...grid, scaleKn, u: encodeComponent(Math.sin), v: encodeComponent(Math.cos) };
}

/** Returns the payload of the wind feed. Each `source` is converted once. */
export function toWindGrid(source: EncodedWeatherGrid): EncodedWindGrid {
  const windGrid = windGridsBySource.get(source) ?? encodeWind(source);
  windGridsBySource.set(source, windGrid);
  return windGrid;
}
