import { memoizeByObject } from '../../../domain/memoizeByObject';
import { getShipType, type ShipType } from '../../../domain/nmea/aisCodes';
import type { AisReport, TargetRisk, TrackedTarget } from '../../../domain/radar/target';

export const STALE_OPACITY = 0.45;

export const TYPE_GROUPS = [
  'cargo',
  'tanker',
  'passenger',
  'smallCraft',
  'service',
  'other',
] as const;

export type TypeGroup = (typeof TYPE_GROUPS)[number];
/** A key of `RADAR_COLORS`. */
export type TargetColorName = TypeGroup | 'danger' | 'distress' | 'aid';

const GROUPS_BY_SHIP_TYPE: Record<ShipType, TypeGroup> = {
  cargo: 'cargo',
  tanker: 'tanker',
  passenger: 'passenger',
  highSpeed: 'passenger',
  fishing: 'smallCraft',
  sailing: 'smallCraft',
  pleasure: 'smallCraft',
  tug: 'service',
  dredger: 'service',
  diving: 'service',
  military: 'service',
  pilot: 'service',
  searchAndRescue: 'service',
  lawEnforcement: 'service',
  other: 'other',
};

const COLOR_NAMES_BY_RISK: Partial<Record<TargetRisk, TargetColorName>> = {
  distress: 'distress',
  close: 'danger',
  aid: 'aid',
};

const getTypeGroup = memoizeByObject(
  (report: AisReport) => GROUPS_BY_SHIP_TYPE[getShipType(report) ?? 'other'],
);

export function getTargetColorName({ risk, report }: TrackedTarget): TargetColorName {
  return COLOR_NAMES_BY_RISK[risk] ?? getTypeGroup(report);
}
