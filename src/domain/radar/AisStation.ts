import type { AisMotion, Particulars } from '../nmea/aisMessage';
import { HOUR_MS, MINUTE_MS } from '../time';
import { computeOffsetNm } from './computeOffsetNm';
import { getMagnitude, subtractVectors, ZERO_VECTOR } from './planeVector';
import { advanceOffset } from './relativeMotion';
import { getVelocityKn, type AisReport } from './target';

/** A vessel at anchor reports every 3 minutes. */
export const SLOWEST_REPORT_INTERVAL_MS = 3 * MINUTE_MS;
export const MAX_TRACKS_PER_MMSI = 32;
/** Covers the rounding of a long-range report to tenths of a minute. */
const POSITION_TOLERANCE_NM = 0.15;
/** A feed without time stamps delivers some reports this much later than others. */
const LATENCY_TOLERANCE_MS = MINUTE_MS;
/** Between two reports, a vessel can have been this much faster than in either. */
const SPEED_TOLERANCE_KN = 10;
const UNKNOWN_SPEED_KN = 30;

/** The reports of one MMSI that can all come from one vessel. */
export interface AisTrack {
  /** Unique within its station. */
  readonly trackNumber: number;
  report: AisReport;
  reportedAtMs: number;
  reportCount: number;
}

function isReachable({ report, reportedAtMs }: AisTrack, motion: AisMotion, timeMs: number) {
  const speedKn = Math.max(report.sogKn ?? UNKNOWN_SPEED_KN, motion.sogKn ?? UNKNOWN_SPEED_KN);
  const elapsedHours = (Math.abs(timeMs - reportedAtMs) + LATENCY_TOLERANCE_MS) / HOUR_MS;
  const maxDistanceNm = POSITION_TOLERANCE_NM + (speedKn + SPEED_TOLERANCE_KN) * elapsedHours;
  return getMagnitude(computeOffsetNm(report, motion)) <= maxDistanceNm;
}

function computePredictionErrorNm(track: AisTrack, motion: AisMotion, timeMs: number): number {
  const elapsedMinutes = (timeMs - track.reportedAtMs) / MINUTE_MS;
  const velocityKn = getVelocityKn(track.report) ?? ZERO_VECTOR;
  const runNm = advanceOffset(ZERO_VECTOR, velocityKn, elapsedMinutes);
  return getMagnitude(subtractVectors(computeOffsetNm(track.report, motion), runNm));
}

/** Tracks of a single report come first, so that outliers evict each other and not a vessel. */
function compareEvictionOrder(left: AisTrack, right: AisTrack): number {
  return (
    Number(left.reportCount > 1) - Number(right.reportCount > 1) ||
    left.reportedAtMs - right.reportedAtMs
  );
}

/**
 * All that is heard under one MMSI. Vessels can share an MMSI and a position can be false, so a
 * report that no track can have reached starts another track and replaces none.
 */
export class AisStation {
  tracks: readonly AisTrack[] = [];
  /** From messages without a position, which cannot be attributed to one track. */
  readonly particulars: Particulars = {};
  private nextTrackNumber = 0;

  constructor(readonly mmsi: string) {}

  addParticulars(particulars: Particulars): void {
    Object.assign(this.particulars, particulars);
    for (const track of this.tracks) track.report = { ...track.report, ...particulars };
  }

  /** Returns the track that `motion` at `timeMs` continues best, if it can continue any. */
  findTrack(motion: AisMotion, timeMs: number): AisTrack | undefined {
    const firstTrack = this.tracks[0];
    if (firstTrack && this.tracks.length === 1)
      return isReachable(firstTrack, motion, timeMs) ? firstTrack : undefined;
    const getErrorNm = (track: AisTrack) => computePredictionErrorNm(track, motion, timeMs);
    return this.tracks
      .filter(track => isReachable(track, motion, timeMs))
      .sort((left, right) => getErrorNm(left) - getErrorNm(right))[0];
  }

  /** Updates `track`, or starts a track if it is undefined. Returns the track that holds `fields`. */
  addReport(
    track: AisTrack | undefined,
    fields: AisMotion & Particulars,
    timeMs: number,
  ): AisTrack {
    if (track) {
      track.report = { ...track.report, ...fields };
      track.reportedAtMs = timeMs;
      track.reportCount++;
      return track;
    }
    const newTrack = {
      trackNumber: this.nextTrackNumber++,
      report: { mmsi: this.mmsi, name: null, ...this.particulars, ...fields },
      reportedAtMs: timeMs,
      reportCount: 1,
    };
    const isFull = this.tracks.length === MAX_TRACKS_PER_MMSI;
    const keptTracks = isFull ? [...this.tracks].sort(compareEvictionOrder).slice(1) : this.tracks;
    // Unlike a spread, `concat` allocates no spare capacity, which adds up over 200,000 stations.
    this.tracks = keptTracks.concat(newTrack);
    return newTrack;
  }

  removeTracks(isExpired: (track: AisTrack) => boolean): void {
    if (this.tracks.some(isExpired)) this.tracks = this.tracks.filter(track => !isExpired(track));
  }
}
