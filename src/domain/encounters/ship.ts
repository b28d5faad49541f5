import type { Vessel } from '../lights/vessel';
import type { PlaneVector } from '../radar/planeVector';
import { SPEED_FRACTIONS, type Command, type SpeedSetting } from './order';
import type { ShipRecord } from './scenario';

export type ShipCategory =
  'power' | 'constrained' | 'sailing' | 'fishing' | 'restricted' | 'notUnderCommand' | 'anchored';

export interface Ship {
  vessel: Vessel;
  category: ShipCategory;
  isChannelBound: boolean;
  fullSpeedKn: number;
  /** From own ship's position at the start. */
  positionNm: PlaneVector;
  /** Not normalized, so that a round turn adds 360. */
  headingDeg: number;
  speedKn: number;
  turnRateDegPerS: number;
  orderedHeadingDeg: number;
  speedSetting: SpeedSetting;
}

/** The vessels whose category is not that of their group. */
const CATEGORIES_BY_VESSEL_ID: Partial<Record<string, ShipCategory>> = {
  'motor-sailing': 'power',
  'not-under-command': 'notUnderCommand',
  'constrained-by-draught': 'constrained',
};

/** Towing and pilotage give no privilege under Rule 18. */
const CATEGORIES_BY_GROUP: Record<Vessel['group'], ShipCategory> = {
  power: 'power',
  towing: 'power',
  pilot: 'power',
  sailing: 'sailing',
  fishing: 'fishing',
  hampered: 'restricted',
  anchored: 'anchored',
};

function getCategory({ id, group, status }: Vessel): ShipCategory {
  return status === 'anchored'
    ? status
    : (CATEGORIES_BY_VESSEL_ID[id] ?? CATEGORIES_BY_GROUP[group]);
}

export function createShip(record: ShipRecord, vessel: Vessel, positionNm: PlaneVector): Ship {
  return {
    vessel,
    category: getCategory(vessel),
    isChannelBound: record.isChannelBound ?? false,
    fullSpeedKn: record.speedKn,
    positionNm,
    headingDeg: record.courseDeg,
    speedKn: record.speedKn,
    turnRateDegPerS: 0,
    orderedHeadingDeg: record.courseDeg,
    speedSetting: 'full',
  };
}

export function applyCommand(ship: Ship, command: Command): Ship {
  if ('turnDeg' in command)
    return { ...ship, orderedHeadingDeg: ship.orderedHeadingDeg + command.turnDeg };
  return 'speed' in command ? { ...ship, speedSetting: command.speed } : ship;
}

export function getOrderedSpeedKn(ship: Ship): number {
  return ship.fullSpeedKn * SPEED_FRACTIONS[ship.speedSetting];
}

/** Returns the ship at the same position, with the ordered course and speed already reached. */
export function completeOrders(ship: Ship): Ship {
  return { ...ship, headingDeg: ship.orderedHeadingDeg, speedKn: getOrderedSpeedKn(ship) };
}

export function isTurning(ship: Ship): boolean {
  return ship.headingDeg !== ship.orderedHeadingDeg;
}
