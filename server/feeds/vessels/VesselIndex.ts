import { LRUCache } from 'lru-cache';
import {
  getPositionKey,
  getTile,
  listDistinctPositions,
  type Tile,
} from '../../../protocol/feeds/coarsePositions';
import type { VesselReport, VesselSnapshot } from '../../../protocol/feeds/vessels';
import type { AisMessage, Particulars } from '../../../src/domain/nmea/aisMessage';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';

const MAX_VESSEL_COUNT = 200_000;

// A vessel at anchor reports every 3 minutes.
const SLOWEST_REPORT_INTERVAL_MS = 3 * MINUTE_MS;
const MAX_SILENCE_MS = 2 * SLOWEST_REPORT_INTERVAL_MS;
const MAX_REPORT_AGE_MS = 20 * MINUTE_MS;
const COVERAGE_WINDOW_MS = 30 * MINUTE_MS;

interface TileEntry {
  reports: Set<VesselReport>;
  lastReportMs: number;
}

/** The latest report of each vessel, by tile. When it is full, the longest-silent vessel is evicted. */
export class VesselIndex {
  /** Bounded by the 64,800 tiles of the Earth. */
  private readonly tiles = new Map<string, TileEntry>();
  private readonly reports: LRUCache<string, VesselReport>;
  private readonly particularsByMmsi: LRUCache<string, Particulars>;
  private lastReceivedMs = -Infinity;

  constructor(maxVesselCount = MAX_VESSEL_COUNT) {
    this.particularsByMmsi = new LRUCache({ max: maxVesselCount });
    this.reports = new LRUCache({
      max: maxVesselCount,
      // Also called for a report that is replaced.
      dispose: report => this.getTileEntry(report).reports.delete(report),
    });
  }

  addMessage({ mmsi, particulars, motion, timeMs, isCoarse }: AisMessage, nowMs: number): void {
    const previous = this.reports.peek(mmsi);
    const reportMs = Math.min(timeMs ?? nowMs, nowMs);
    const minIntervalMs = isCoarse ? SLOWEST_REPORT_INTERVAL_MS : 0;
    const isSuperseded = previous && (reportMs - minIntervalMs) / SECOND_MS < previous.ts;
    if (motion && (isSuperseded || nowMs - reportMs > MAX_REPORT_AGE_MS)) return;

    const knownParticulars = { ...this.particularsByMmsi.get(mmsi), ...particulars };
    this.particularsByMmsi.set(mmsi, knownParticulars);
    if (!motion) {
      if (previous) Object.assign(previous, particulars);
      return;
    }

    const report = {
      mmsi,
      name: null,
      ts: reportMs / SECOND_MS,
      ...motion,
      ...knownParticulars,
    };
    this.reports.set(mmsi, report);
    const tile = this.getTileEntry(report);
    tile.reports.add(report);
    tile.lastReportMs = Math.max(tile.lastReportMs, reportMs);
    this.lastReceivedMs = nowMs;
  }

  getSnapshot(tiles: Tile[], nowMs: number): VesselSnapshot {
    const isReceiving = nowMs - this.lastReceivedMs <= MAX_SILENCE_MS;
    const snapshot: VesselSnapshot = { isReceiving, coveredTiles: [], vessels: [] };
    const minTs = (nowMs - MAX_REPORT_AGE_MS) / SECOND_MS;
    for (const tile of listDistinctPositions(tiles)) {
      const entry = this.tiles.get(getPositionKey(tile));
      if (!entry || nowMs - entry.lastReportMs > COVERAGE_WINDOW_MS) continue;
      snapshot.coveredTiles.push(tile);
      for (const report of entry.reports) if (report.ts >= minTs) snapshot.vessels.push(report);
    }
    return snapshot;
  }

  private getTileEntry(report: VesselReport): TileEntry {
    const key = getPositionKey(getTile(report));
    const entry = this.tiles.get(key) ?? { reports: new Set(), lastReportMs: -Infinity };
    this.tiles.set(key, entry);
    return entry;
  }
}
