import { LRUCache } from 'lru-cache';
import {
  getPositionKey,
  getTile,
  listDistinctPositions,
  type Tile,
} from '../../../protocol/feeds/coarsePositions';
import type { VesselReport, VesselSnapshot } from '../../../protocol/feeds/vessels';
import type { AisMessage } from '../../../src/domain/nmea/aisMessage';
import {
  AisStation,
  SLOWEST_REPORT_INTERVAL_MS,
  type AisTrack,
} from '../../../src/domain/radar/AisStation';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';

const MAX_VESSEL_COUNT = 200_000;

const MAX_SILENCE_MS = 2 * SLOWEST_REPORT_INTERVAL_MS;
const MAX_REPORT_AGE_MS = 20 * MINUTE_MS;
const COVERAGE_WINDOW_MS = 30 * MINUTE_MS;

interface TileEntry {
  stationsByTrack: Map<AisTrack, AisStation>;
  lastReportMs: number;
}

/** A station, and the tile under which each of its tracks is indexed. */
interface StationEntry {
  station: AisStation;
  indexedTracks: { track: AisTrack; tile: TileEntry }[];
}

function createVesselReport({ report, reportedAtMs }: AisTrack, station: AisStation): VesselReport {
  const vesselReport = { ...report, ts: reportedAtMs / SECOND_MS };
  return station.tracks.length > 1 ? { ...vesselReport, isMmsiShared: true } : vesselReport;
}

/** The latest report of each vessel, by tile. When it is full, the longest-silent MMSI is evicted. */
export class VesselIndex {
  /** Bounded by the 64,800 tiles of the Earth. */
  private readonly tiles = new Map<string, TileEntry>();
  private readonly stations: LRUCache<string, StationEntry>;
  private lastReceivedMs = -Infinity;

  constructor(maxVesselCount = MAX_VESSEL_COUNT) {
    this.stations = new LRUCache({
      maxSize: maxVesselCount,
      sizeCalculation: ({ indexedTracks }) => Math.max(1, indexedTracks.length),
      // Also called for an entry that is replaced.
      dispose({ indexedTracks }) {
        for (const { track, tile } of indexedTracks) tile.stationsByTrack.delete(track);
      },
    });
  }

  addMessage({ mmsi, particulars, motion, timeMs, isCoarse }: AisMessage, nowMs: number): void {
    const station = this.stations.peek(mmsi)?.station ?? new AisStation(mmsi);
    if (!motion) {
      station.addParticulars(particulars);
      this.indexStation(station);
      return;
    }

    const reportMs = Math.min(timeMs ?? nowMs, nowMs);
    const track = station.findTrack(motion, reportMs);
    const minIntervalMs = isCoarse ? SLOWEST_REPORT_INTERVAL_MS : 0;
    const isSuperseded = track && reportMs - minIntervalMs < track.reportedAtMs;
    if (isSuperseded || nowMs - reportMs > MAX_REPORT_AGE_MS) return;

    station.addReport(track, { ...motion, ...particulars }, reportMs);
    station.removeTracks(({ reportedAtMs }) => nowMs - reportedAtMs > MAX_REPORT_AGE_MS);
    this.indexStation(station);
    this.lastReceivedMs = nowMs;
  }

  getSnapshot(tiles: Tile[], nowMs: number): VesselSnapshot {
    const isReceiving = nowMs - this.lastReceivedMs <= MAX_SILENCE_MS;
    const snapshot: VesselSnapshot = { isReceiving, coveredTiles: [], vessels: [] };
    for (const tile of listDistinctPositions(tiles)) {
      const entry = this.tiles.get(getPositionKey(tile));
      if (!entry || nowMs - entry.lastReportMs > COVERAGE_WINDOW_MS) continue;
      snapshot.coveredTiles.push(tile);
      for (const [track, station] of entry.stationsByTrack) {
        if (nowMs - track.reportedAtMs > MAX_REPORT_AGE_MS) continue;
        snapshot.vessels.push(createVesselReport(track, station));
      }
    }
    return snapshot;
  }

  private indexStation(station: AisStation): void {
    const indexedTracks = station.tracks.map(track => ({ track, tile: this.getTileEntry(track) }));
    this.stations.set(station.mmsi, { station, indexedTracks });
    for (const { track, tile } of indexedTracks) {
      tile.stationsByTrack.set(track, station);
      tile.lastReportMs = Math.max(tile.lastReportMs, track.reportedAtMs);
    }
  }

  private getTileEntry({ report }: AisTrack): TileEntry {
    const key = getPositionKey(getTile(report));
    const entry = this.tiles.get(key) ?? { stationsByTrack: new Map(), lastReportMs: -Infinity };
    this.tiles.set(key, entry);
    return entry;
  }
}
