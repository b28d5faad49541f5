import type { Fix } from '../location/fix';
import { RECEIVERS, type ObservedFix, type Receiver } from '../location/observedFix';
import type { ReceiverFixes } from '../location/ownFix';
import type { Basemap } from '../map/tile';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { Evidence } from './evidence';
import { detectDisagreement, detectFixOnLand, isWaterwayPlausible } from './positionEvidence';
import { detectPositionJump } from './positionJump';

const JUMP_WARNING_DURATION_MS = 10 * MINUTE_MS;
/** Carries a condition over the gap in which the receiver restarts between two screens. */
const CONDITION_TIMEOUT_MS = 20 * SECOND_MS;

interface Finding {
  evidence: Evidence;
  timeMs: number;
}

/** Finds evidence of spoofing in the fixes of the phone and the ship. */
export class FixMonitor {
  /** A fix is compared with the same receiver's alone, so a change of source is never a jump. */
  private readonly previousFixes: ReceiverFixes = { phone: null, ship: null };
  private readonly findingsByCheck = new Map<string, Finding>();

  /** `storedFix` is the last good fix of the previous run, from which the first fix can jump. */
  constructor(
    private readonly basemap: Basemap,
    storedFix: ObservedFix | null,
  ) {
    for (const receiver of RECEIVERS) {
      if (storedFix?.origin === receiver) this.previousFixes[receiver] = storedFix;
    }
  }

  /** Ignores a fix that it has already seen. */
  addFixes(fixes: ReceiverFixes, lastGoodFix: Fix | null): void {
    for (const receiver of RECEIVERS) {
      const fix = fixes[receiver];
      if (!fix || fix === this.previousFixes[receiver]) continue;
      this.checkFix(receiver, fix, lastGoodFix);
      if (fixes.phone && fixes.ship) {
        this.setFinding('disagreement', detectDisagreement(fixes.phone, fixes.ship), fix.timeMs);
      }
    }
  }

  listEvidence(nowMs: number): Evidence[] {
    return [...this.findingsByCheck.values()].flatMap(({ evidence, timeMs }) => {
      const maxAgeMs = evidence.kind === 'jump' ? JUMP_WARNING_DURATION_MS : CONDITION_TIMEOUT_MS;
      // The age is negative after the clock is set back.
      return Math.abs(nowMs - timeMs) <= maxAgeMs ? evidence : [];
    });
  }

  private checkFix(receiver: Receiver, fix: Fix, lastGoodFix: Fix | null): void {
    const jump = detectPositionJump(this.previousFixes[receiver], fix);
    if (jump) this.setFinding(`jump:${receiver}`, { kind: 'jump', receiver, ...jump }, fix.timeMs);
    const landCheckName = `onLand:${receiver}`;
    // The ship's reach grows with time, so it must not clear a finding that was made earlier.
    const isExplained =
      !this.findingsByCheck.has(landCheckName) && !jump && isWaterwayPlausible(fix, lastGoodFix);
    const landEvidence = isExplained
      ? null
      : detectFixOnLand(this.basemap, receiver, fix, lastGoodFix);
    this.setFinding(landCheckName, landEvidence, fix.timeMs);
    this.previousFixes[receiver] = fix;
  }

  private setFinding(checkName: string, evidence: Evidence | null, timeMs: number): void {
    if (evidence) this.findingsByCheck.set(checkName, { evidence, timeMs });
    else this.findingsByCheck.delete(checkName);
  }
}
