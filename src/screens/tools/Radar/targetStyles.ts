import { getShipType, type ShipType } from '../../../domain/nmea/aisCodes';
import type { TargetRisk, TrackedTarget } from '../../../domain/radar/target';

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

/** Keys of `RADAR_COLORS`. */
export const TARGET_COLOR_NAMES = [...TYPE_GROUPS, 'danger', 'distress', 'aid'] as const;
export type TargetColorName = (typeof TARGET_COLOR_NAMES)[number];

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

const groupsByShipTypeCode: Record<number, TypeGroup> = {};

export function getTargetColorName({ risk, report }: TrackedTarget): TargetColorName {
  return (
    COLOR_NAMES_BY_RISK[risk] ??
    (groupsByShipTypeCode[report.shipTypeCode ?? 0] ??=
      GROUPS_BY_SHIP_TYPE[getShipType(report) ?? 'other'])
  );
}
