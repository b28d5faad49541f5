import type { RadarSettings } from '../../../../domain/radar/radarSettings';
import { MIN_SPEED_KN, type AisReport, type TrackedTarget } from '../../../../domain/radar/target';
import { getTargetColorName, TARGET_COLOR_NAMES, type TargetColorName } from '../targetStyles';

/**
 * A target is `PACKED_FIELD_COUNT` numbers: its offset east and north in NM, its vector east and north
 * in knots, its direction in degrees, its `SYMBOL_CODES` value, its index in `TARGET_COLOR_NAMES`, and
 * 1 if it is stale. An unknown vector or direction is NaN.
 */
export type PackedTargets = Float32Array;
export const PACKED_FIELD_COUNT = 8;
export const SYMBOL_CODES = { vessel: 0, beacon: 1, aid: 2, virtualAid: 3 };

const COLOR_INDEXES = Object.fromEntries(
  TARGET_COLOR_NAMES.map((name, index) => [name, index]),
) as Record<TargetColorName, number>;

/** Returns the heading, or else the course of a vessel that is moving. */
export function getSymbolDirectionDeg(report: AisReport): number | null {
  return report.headingDeg ?? ((report.sogKn ?? 0) >= MIN_SPEED_KN ? report.cogDeg : null);
}

function getSymbolCode({ risk, report }: TrackedTarget): number {
  if (risk === 'distress' || risk === 'beaconTest') return SYMBOL_CODES.beacon;
  if (risk !== 'aid') return SYMBOL_CODES.vessel;
  return report.isVirtual ? SYMBOL_CODES.virtualAid : SYMBOL_CODES.aid;
}

/** Packs `targets` for the UI thread, which receives a buffer in one copy but objects field by field. */
export function packTargets(
  targets: readonly TrackedTarget[],
  vectorMode: RadarSettings['vectorMode'],
): PackedTargets {
  const fields = new Float32Array(targets.length * PACKED_FIELD_COUNT);
  let index = 0;
  for (const target of targets) {
    if (target.risk === 'ownShip') continue;
    const vectorKn = vectorMode === 'true' ? target.velocityKn : target.relativeVelocityKn;
    fields[index++] = target.offsetNm.east;
    fields[index++] = target.offsetNm.north;
    fields[index++] = vectorKn ? vectorKn.east : NaN;
    fields[index++] = vectorKn ? vectorKn.north : NaN;
    fields[index++] = getSymbolDirectionDeg(target.report) ?? NaN;
    fields[index++] = getSymbolCode(target);
    fields[index++] = COLOR_INDEXES[getTargetColorName(target)];
    fields[index++] = target.isStale ? 1 : 0;
  }
  return index === fields.length ? fields : fields.slice(0, index);
}
