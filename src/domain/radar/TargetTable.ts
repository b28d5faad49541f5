import type { Position } from '../geodesy/position';
import { identifyDistressBeacon, type DistressBeacon } from '../nmea/aisCodes';
import type { AisMessage } from '../nmea/aisMessage';
import { MINUTE_MS } from '../time';
import { AisStation, SLOWEST_REPORT_INTERVAL_MS, type AisTrack } from './AisStation';
import {
  BEACON_AGE_LIMITS_MS,
  getAgeLimitsMs,
  MIN_EXPIRY_AGE_MS,
  type TargetReport,
  type TargetSource,
} from './target';

const MAX_STATION_COUNT = 10_000;
/** The feed's time stamps lag, so its report replaces the ship's only if it is this much later. */
const MIN_FEED_LEAD_MS = MINUTE_MS;
/** The longest life of any track. Until then, a vessel that is heard again keeps its particulars. */
const MAX_SILENCE_MS = BEACON_AGE_LIMITS_MS.expired;

/** An active distress beacon. It transmits before it has a position. */
export interface DistressSignal {
  mmsi: string;
  kind: DistressBeacon['kind'];
  position: Position | null;
}

/** Every message of a station replaces its entry. */
interface StationEntry {
  station: AisStation;
  heardAtMs: number;
  isBeacon: boolean;
  /** The station's part of `listReports`, or null if that has to be built. */
  reports: TargetReport[] | null;
}

function omitNullFields<Fields extends object>(fields: Fields): Partial<Fields> {
  const entries = Object.entries(fields).filter(([, value]) => value !== null);
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** The targets of the ship's receiver and of the server's feed, merged. It notifies nobody. */
export class TargetTable {
  /** In order of the last update. */
  private readonly entries = new Map<string, StationEntry>();
  /** The tracks whose latest report came from the ship's receiver. */
  private readonly shipTracks = new WeakSet<AisTrack>();
  /** The live sources for which the entries' `reports` were built. */
  private listedSourcesKey = '';
  private shipMessageMs = -Infinity;

  constructor(private readonly maxStationCount = MAX_STATION_COUNT) {}

  /** Dates `message` by its receipt, because the gateway's clock can differ from the phone's. */
  addShipMessage({ type, mmsi, motion, particulars, isCoarse }: AisMessage, nowMs: number): void {
    this.shipMessageMs = nowMs;
    if (type === 'VDO') return;
    const station = this.touchStation(mmsi, nowMs);
    if (!motion) return station.addParticulars(particulars);

    const track = station.findTrack(motion, nowMs);
    if (isCoarse && track && nowMs - track.reportedAtMs < SLOWEST_REPORT_INTERVAL_MS) return;
    this.shipTracks.add(station.addReport(track, { ...motion, ...particulars }, nowMs));
  }

  /** A full table takes no new MMSI from the feed, which therefore never evicts a ship's target. */
  addFeedReports(reports: readonly TargetReport[], nowMs: number): void {
    for (const report of reports) {
      const hasCapacity = this.entries.has(report.mmsi) || this.entries.size < this.maxStationCount;
      if (hasCapacity) this.addFeedReport(report, nowMs);
    }
  }

  /** False for a gateway that sends only a position, where no targets says nothing about traffic. */
  hasShipAis(nowMs: number): boolean {
    return nowMs - this.shipMessageMs <= SLOWEST_REPORT_INTERVAL_MS + MINUTE_MS;
  }

  removeExpired(nowMs: number): void {
    // After the clock is set back, a time in the future would not age.
    this.shipMessageMs = Math.min(this.shipMessageMs, nowMs);
    const isExpired = ({ report, reportedAtMs }: AisTrack) =>
      nowMs - reportedAtMs > getAgeLimitsMs(report).expired;
    const oldestCurrentMs = nowMs - MIN_EXPIRY_AGE_MS;
    const isCurrent = ({ reportedAtMs }: AisTrack) =>
      reportedAtMs >= oldestCurrentMs && reportedAtMs <= nowMs;
    this.entries.forEach(entry => {
      const { station } = entry;
      if (entry.heardAtMs > nowMs) entry.heardAtMs = nowMs;
      if (nowMs - entry.heardAtMs > MAX_SILENCE_MS) this.entries.delete(station.mmsi);
      const { tracks } = station;
      if (tracks.every(isCurrent)) return;
      for (const track of tracks.filter(({ reportedAtMs }) => reportedAtMs > nowMs)) {
        track.reportedAtMs = nowMs;
        entry.reports = null;
      }
      station.removeTracks(isExpired);
      if (station.tracks !== tracks) entry.reports = null;
    });
  }

  /** A report keeps its identity until its station or `liveSources` changes. */
  listReports(liveSources: readonly TargetSource[]): TargetReport[] {
    const haveSourcesChanged = liveSources.join() !== this.listedSourcesKey;
    this.listedSourcesKey = liveSources.join();
    const reports: TargetReport[] = [];
    this.entries.forEach(entry => {
      if (haveSourcesChanged || !entry.reports)
        entry.reports = this.buildReports(entry.station, liveSources);
      reports.push(...entry.reports);
    });
    return reports;
  }

  listDistressSignals(): DistressSignal[] {
    const signals: DistressSignal[] = [];
    for (const { station, isBeacon } of this.entries.values()) {
      if (!isBeacon) continue;
      const kind = identifyDistressBeacon(station)?.kind;
      if (!kind) continue;
      const { mmsi, tracks, particulars } = station;
      const activeTrack = tracks.find(track => !identifyDistressBeacon(track.report)?.isTest);
      // A station can outlive its last track, and with it the status that declared a test.
      const hasReportWithoutFix = Object.keys(particulars).length > 0;
      const isActiveWithoutFix =
        tracks.length === 0 &&
        hasReportWithoutFix &&
        !identifyDistressBeacon({ mmsi, ...particulars })?.isTest;
      if (activeTrack || isActiveWithoutFix) {
        signals.push({ mmsi, kind, position: activeTrack?.report ?? null });
      }
    }
    return signals;
  }

  private buildReports(
    { tracks }: AisStation,
    liveSources: readonly TargetSource[],
  ): TargetReport[] {
    return tracks.map(track => {
      const { report, reportedAtMs, trackNumber } = track;
      const source: TargetSource = this.shipTracks.has(track) ? 'ship' : 'feed';
      const isSourceLost = !liveSources.includes(source);
      const isMmsiShared = report.isMmsiShared || tracks.length > 1;
      return { reportedAtMs, trackNumber, source, isSourceLost, ...report, isMmsiShared };
    });
  }

  private addFeedReport(feedReport: TargetReport, nowMs: number): void {
    const { reportedAtMs, lat, lon, sogKn, cogDeg, headingDeg, ...otherFields } = feedReport;
    if (nowMs - reportedAtMs > getAgeLimitsMs(feedReport).expired) return;
    const motion = { lat, lon, sogKn, cogDeg, headingDeg };
    const particulars = { isMmsiShared: false, ...omitNullFields(otherFields) };
    const timeMs = Math.min(reportedAtMs, nowMs);
    const station = this.touchStation(feedReport.mmsi, timeMs);
    const track = station.findTrack(motion, timeMs);

    if (track && this.shipTracks.has(track) && timeMs < track.reportedAtMs + MIN_FEED_LEAD_MS) {
      // The ship's receiver waits up to 6 minutes for the particulars that the feed already has.
      const { isMmsiShared, name = null } = particulars;
      track.report = {
        ...particulars,
        ...track.report,
        name: track.report.name ?? name,
        isMmsiShared,
      };
    } else if (!track || timeMs >= track.reportedAtMs) {
      this.shipTracks.delete(station.addReport(track, { ...motion, ...particulars }, timeMs));
    }
  }

  /** Returns the station of `mmsi`, new or known, and makes it the last to be evicted. */
  private touchStation(mmsi: string, timeMs: number): AisStation {
    const previous = this.entries.get(mmsi);
    const isKnown = previous && timeMs - previous.heardAtMs <= MAX_SILENCE_MS;
    const station = isKnown ? previous.station : new AisStation(mmsi);
    this.entries.delete(mmsi);
    this.entries.set(mmsi, {
      station,
      heardAtMs: Math.max(timeMs, previous?.heardAtMs ?? timeMs),
      isBeacon: previous?.isBeacon ?? identifyDistressBeacon(station) !== null,
      reports: null,
    });
    if (previous) return station;
    for (const oldestMmsi of this.entries.keys()) {
      if (this.entries.size <= this.maxStationCount) break;
      this.entries.delete(oldestMmsi);
    }
    return station;
  }
}
