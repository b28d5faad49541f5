import { cellToLatLng, gridDisk, latLngToCell } from 'h3-js';
import type { JammingMap } from '../../../protocol/feeds/jamming';
import {
  buildJammingCells,
  H3_RESOLUTION,
  type AircraftCounts,
} from '../../../server/feeds/jamming/buildJammingCells';
import { computeDistanceNm } from '../../../src/domain/geodesy/greatCircle';
import type { Position } from '../../../src/domain/geodesy/position';
import { createSeededRandom } from '../../../src/domain/random';
import { HOUR_MS } from '../../../src/domain/time';

/** Points on the airway from Kuwait to Muscat. */
const AIRWAY: Position[] = [
  { lat: 29, lon: 48.6 },
  { lat: 27.6, lon: 50.2 },
  { lat: 26.2, lon: 51.6 },
  { lat: 25.4, lon: 53.4 },
  { lat: 25.7, lon: 55.6 },
  { lat: 24.5, lon: 57.6 },
];
const AIRWAY_RING_COUNT = 3;
const OBSERVED_FRACTION = 0.92;

const INTERFERENCE_AREAS = [
  { lat: 26.5, lon: 56.2, radiusNm: 48 },
  { lat: 27.3, lon: 51.6, radiusNm: 34 },
];

function countAircraft(cellId: string, aircraftCount: number): AircraftCounts {
  const [lat, lon] = cellToLatLng(cellId);
  const degradedFractions = INTERFERENCE_AREAS.map(
    area => 0.6 * Math.exp(-((computeDistanceNm(area, { lat, lon }) / area.radiusNm) ** 1.5)),
  );
  return {
    aircraftCount,
    degradedCount: Math.round(aircraftCount * Math.max(...degradedFractions)),
  };
}

export function createFakeJammingMap(nowMs: number): JammingMap {
  const random = createSeededRandom(1);
  const cellIds = new Set(
    AIRWAY.flatMap(({ lat, lon }) =>
      gridDisk(latLngToCell(lat, lon, H3_RESOLUTION), AIRWAY_RING_COUNT),
    ),
  );
  const observedIds = [...cellIds].filter(() => random() < OBSERVED_FRACTION);
  const counts = new Map(
    observedIds.map(id => [id, countAircraft(id, 20 + Math.floor(random() * 60))]),
  );
  return {
    windowStartMs: nowMs - 6 * HOUR_MS,
    windowEndMs: nowMs,
    cells: buildJammingCells(counts),
  };
}
