import type { WindRegion } from '../../../protocol/feeds/wind';
import { toRadians } from '../../../src/domain/geodesy/angles';
import type { WindGrid } from '../../../src/domain/wind/windGrid';
import { WIND_REGIONS } from './windRegions';

export interface WindSample {
  windKn: number | null;
  windFromDeg: number | null;
}

/** `samples[pointIndex][timeIndex]` follows `listGridPoints(region)` and `validTimesMs`. */
export function buildWindGrid(
  region: WindRegion,
  validTimesMs: number[],
  samples: WindSample[][],
): WindGrid {
  const u = new Float32Array(validTimesMs.length * samples.length).fill(NaN);
  const v = u.slice();
  samples.forEach((series, pointIndex) => {
    series.forEach(({ windKn, windFromDeg }, timeIndex) => {
      if (windKn === null || windFromDeg === null) return;
      const index = timeIndex * samples.length + pointIndex;
      u[index] = -windKn * Math.sin(toRadians(windFromDeg));
      v[index] = -windKn * Math.cos(toRadians(windFromDeg));
    });
  });
  return { ...WIND_REGIONS[region].geometry, validTimesMs, u, v };
}
