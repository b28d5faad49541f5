import { countUsedSatellites, type Satellite } from '../satellites/satellite';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { Evidence } from './evidence';

/** A running receiver reports every second, and a stopped one sends no final report. */
export const REPORT_TIMEOUT_MS = 10 * SECOND_MS;

/** The level is the mean of this many of the strongest signals: the fewest that give a fix. */
const LEVEL_SIGNAL_COUNT = 4;
const MIN_BASELINE_SAMPLE_COUNT = 10;
const MAX_BASELINE_SAMPLE_COUNT = 300;
const MAX_BASELINE_AGE_MS = 30 * MINUTE_MS;
const MIN_LEVEL_DROP_DB = 10;
const MIN_IN_VIEW_COUNT = 8;
/** Above this level a receiver can read orbits, so it may only be starting. */
const ACQUISITION_LEVEL_DB_HZ = 30;
const COLD_START_MS = MINUTE_MS;
/** A receiver that has just been switched on reports no signal at first. */
const WARM_START_MS = 10 * SECOND_MS;
/** A shorter condition is a hand over the antenna. */
const MIN_DURATION_MS = 5 * SECOND_MS;

/** Returns the mean C/N0 of the strongest signals. A missing signal counts as 0. */
function computeSignalLevelDbHz(satellites: readonly Satellite[]): number {
  const strongestLevels = satellites
    .map(satellite => satellite.cn0DbHz ?? 0)
    .sort((left, right) => right - left)
    .slice(0, LEVEL_SIGNAL_COUNT);
  return strongestLevels.reduce((sum, level) => sum + level, 0) / LEVEL_SIGNAL_COUNT;
}

/** Finds evidence of jamming in the phone's satellite reports. */
export class SignalMonitor {
  /** The levels of recent reports with normal reception. */
  private readonly samples: { levelDbHz: number; timeMs: number }[] = [];
  /** The levels of `samples`, in ascending order. */
  private readonly sortedLevels: number[] = [];
  private conditions: { evidence: Evidence; startMs: number; minDurationMs: number }[] = [];
  private firstReportMs = -Infinity;
  private lastReportMs = -Infinity;

  addReport(satellites: readonly Satellite[], nowMs: number): void {
    if (Math.abs(nowMs - this.lastReportMs) > REPORT_TIMEOUT_MS) {
      this.conditions = [];
      this.firstReportMs = nowMs;
    }
    this.lastReportMs = nowMs;
    while (nowMs - (this.samples[0]?.timeMs ?? nowMs) > MAX_BASELINE_AGE_MS)
      this.removeOldestSample();

    const levelDbHz = computeSignalLevelDbHz(satellites);
    const baselineDbHz = this.computeBaselineDbHz();
    const usedCount = countUsedSatellites(satellites);
    const findings: { evidence: Evidence; minDurationMs: number }[] = [];
    const hasDropped = baselineDbHz !== null && baselineDbHz - levelDbHz >= MIN_LEVEL_DROP_DB;
    // A wheelhouse's windows cause such a drop too, but leave the signals usable.
    if (hasDropped && levelDbHz <= ACQUISITION_LEVEL_DB_HZ) {
      findings.push({
        evidence: { kind: 'weakSignals', levelDbHz, baselineDbHz },
        minDurationMs: MIN_DURATION_MS,
      });
    } else if (!hasDropped && usedCount >= LEVEL_SIGNAL_COUNT) {
      this.addSample(levelDbHz, nowMs);
    }
    if (usedCount === 0 && satellites.length >= MIN_IN_VIEW_COUNT) {
      findings.push({
        evidence: { kind: 'unusedSatellites', inViewCount: satellites.length },
        minDurationMs: levelDbHz > ACQUISITION_LEVEL_DB_HZ ? COLD_START_MS : MIN_DURATION_MS,
      });
    }
    this.conditions = findings.map(finding => {
      const previous = this.conditions.find(item => item.evidence.kind === finding.evidence.kind);
      return { ...finding, startMs: previous?.startMs ?? nowMs };
    });
  }

  listEvidence(nowMs: number): Evidence[] {
    const isStarting = nowMs - this.firstReportMs < WARM_START_MS;
    if (isStarting || nowMs - this.lastReportMs > REPORT_TIMEOUT_MS) return [];
    return this.conditions
      .filter(({ startMs, minDurationMs }) => this.lastReportMs - startMs >= minDurationMs)
      .map(condition => condition.evidence);
  }

  private addSample(levelDbHz: number, timeMs: number): void {
    if (this.samples.length === MAX_BASELINE_SAMPLE_COUNT) this.removeOldestSample();
    this.samples.push({ levelDbHz, timeMs });
    const index = this.sortedLevels.findIndex(level => level >= levelDbHz);
    this.sortedLevels.splice(index < 0 ? this.sortedLevels.length : index, 0, levelDbHz);
  }

  private removeOldestSample(): void {
    const sample = this.samples.shift();
    if (sample) this.sortedLevels.splice(this.sortedLevels.indexOf(sample.levelDbHz), 1);
  }

  /** The median of `samples`. */
  private computeBaselineDbHz(): number | null {
    if (this.samples.length < MIN_BASELINE_SAMPLE_COUNT) return null;
    return this.sortedLevels[Math.floor(this.samples.length / 2)] ?? null;
  }
}
