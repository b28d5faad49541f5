import { latLngToCell } from 'h3-js';
import { LRUCache } from 'lru-cache';
import type { IntegrityReport } from './aircraftReports';
import { H3_RESOLUTION, type AircraftCounts } from './buildJammingCells';

const MAX_OBSERVATION_COUNT = 200_000;
/** Bounds the response. A circle of 250 NM holds about 400 cells. */
const MAX_CELL_COUNT = 1000;

interface Observation {
  cellId: string;
  seenAtMs: number;
  degradedAtMs: number;
}

/** Remembers when each aircraft was last seen in each cell, and when it was last degraded there. */
export class ObservationLog {
  private readonly observations = new LRUCache<string, Observation>({ max: MAX_OBSERVATION_COUNT });

  addReport({ aircraftId, position, isDegraded }: IntegrityReport, timeMs: number): void {
    const cellId = latLngToCell(position.lat, position.lon, H3_RESOLUTION);
    const key = `${cellId}/${aircraftId}`;
    const degradedAtMs = isDegraded
      ? timeMs
      : (this.observations.get(key)?.degradedAtMs ?? -Infinity);
    this.observations.set(key, { cellId, seenAtMs: timeMs, degradedAtMs });
  }

  /** Returns the counts since `startMs` of the busiest cells, by cell id. */
  countAircraft(startMs: number): Map<string, AircraftCounts> {
    const countsByCellId = new Map<string, AircraftCounts>();
    for (const { cellId, seenAtMs, degradedAtMs } of this.observations.values()) {
      if (seenAtMs < startMs) continue;
      const counts = countsByCellId.get(cellId) ?? { aircraftCount: 0, degradedCount: 0 };
      counts.aircraftCount++;
      if (degradedAtMs >= startMs) counts.degradedCount++;
      countsByCellId.set(cellId, counts);
    }
    const entries = [...countsByCellId].sort(
      ([, left], [, right]) => right.aircraftCount - left.aircraftCount,
    );
    return new Map(entries.slice(0, MAX_CELL_COUNT));
  }
}
