import { MINUTE_MS, SECOND_MS } from '../time';
import type { TrackedTarget } from './target';
import type { DistressSignal } from './TargetTable';

/** A CPA that fluctuates about its limit is new again only after this long outside it. */
const REARM_DELAY_MS = 2 * MINUTE_MS;
const DISTRESS_REPEAT_INTERVAL_MS = 10 * SECOND_MS;

/** Decides when the radar sounds: once for a close approach, and repeatedly for a distress signal. */
export class RadarAlerts {
  private readonly lastCloseMsById = new Map<string, number>();
  private readonly acknowledgedMmsis = new Set<string>();
  private distressAlertMs = -Infinity;

  /** Records the close approaches among `targets`, and returns those that are new. */
  recordApproaches(targets: readonly TrackedTarget[], nowMs: number): TrackedTarget[] {
    for (const [id, lastCloseMs] of this.lastCloseMsById) {
      if (Math.abs(nowMs - lastCloseMs) > REARM_DELAY_MS) this.lastCloseMsById.delete(id);
    }
    const closeTargets = targets.filter(target => target.risk === 'close');
    const newTargets = closeTargets.filter(target => !this.lastCloseMsById.has(target.id));
    for (const { id } of closeTargets) this.lastCloseMsById.set(id, nowMs);
    return newTargets;
  }

  /** Returns the unacknowledged `signals`, and whether their alert is due at `nowMs`. */
  recordDistressSignals(signals: readonly DistressSignal[], nowMs: number) {
    for (const mmsi of this.acknowledgedMmsis) {
      if (!signals.some(signal => signal.mmsi === mmsi)) this.acknowledgedMmsis.delete(mmsi);
    }
    const unacknowledgedSignals = signals.filter(({ mmsi }) => !this.acknowledgedMmsis.has(mmsi));
    const isAlertDue =
      unacknowledgedSignals.length > 0 &&
      Math.abs(nowMs - this.distressAlertMs) >= DISTRESS_REPEAT_INTERVAL_MS;
    if (isAlertDue) this.distressAlertMs = nowMs;
    return { unacknowledgedSignals, isAlertDue };
  }

  acknowledgeDistress(mmsi: string): void {
    this.acknowledgedMmsis.add(mmsi);
  }
}
