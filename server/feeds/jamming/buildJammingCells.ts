import { cellToBoundary, gridDisk } from 'h3-js';
import type { JammingCell, JammingLevel } from '../../../src/domain/jamming/jammingCells';

/** Cells of about 1,770 km², with edges of 26 km. */
export const H3_RESOLUTION = 4;

const MEDIUM_RATIO = 0.02;
const HIGH_RATIO = 0.1;
const COORDINATE_DIGIT_COUNT = 3;

export type AircraftCounts = Pick<JammingCell, 'aircraftCount' | 'degradedCount'>;

const NO_AIRCRAFT: AircraftCounts = { aircraftCount: 0, degradedCount: 0 };

/** The formula and thresholds are gpsjam.org's. Subtracting 1 discounts one faulty transponder. */
function getJammingLevel({ aircraftCount, degradedCount }: AircraftCounts): JammingLevel {
  if (aircraftCount === 0) return 'unobserved';
  const ratio = (degradedCount - 1) / aircraftCount;
  if (ratio < MEDIUM_RATIO) return 'low';
  return ratio < HIGH_RATIO ? 'medium' : 'high';
}

function roundCoordinate(angleDeg: number): number {
  return Number(angleDeg.toFixed(COORDINATE_DIGIT_COUNT));
}

/** Returns the observed cells, and their unobserved neighbours. */
export function buildJammingCells(countsByCellId: Map<string, AircraftCounts>): JammingCell[] {
  const cellIds = new Set([...countsByCellId.keys()].flatMap(id => gridDisk(id, 1)));
  return [...cellIds].map(id => {
    const counts = countsByCellId.get(id) ?? NO_AIRCRAFT;
    const boundary = cellToBoundary(id).map(([lat, lon]) => ({
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
    }));
    return { id, level: getJammingLevel(counts), ...counts, boundary };
  });
}
