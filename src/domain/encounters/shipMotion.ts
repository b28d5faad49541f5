import { normalizeSignedAngle, toDegrees } from '../geodesy/angles';
import { createVector } from '../radar/planeVector';
import { advanceOffset } from '../radar/relativeMotion';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import { MINUTE_S } from './order';
import { getOrderedSpeedKn, type Ship } from './ship';

const KNOT_M_PER_S = NAUTICAL_MILE_M / 3600;
/** The turning radius under moderate helm, in ship lengths. */
const TURN_RADIUS_LENGTHS = 5;
const MAX_TURN_RATE_DEG_PER_S = 4;
/** A slower ship turns as if at this speed, with a kick ahead or a backed sail. */
const MIN_STEERING_SPEED_KN = 2;
const TURN_BUILD_UP_S = 15;
/** The helm is eased so that the remaining angle decays with this time constant. */
const TURN_DECAY_S = 8;
const HEADING_TOLERANCE_DEG = 0.3;
const SPEED_TOLERANCE_KN = 0.2;
/** The time constant of a change of speed is the base plus a term for the ship's length. */
const SPEED_LAG_BASE_S = 15;
const SPEED_LAG_S_PER_M = 1.8;
const ASTERN_LAG_FACTOR = 0.35;
const NO_GO_ANGLE_DEG = 40;

export function isHeadToWind(ship: Ship, windFromDeg: number | undefined): boolean {
  if (ship.category !== 'sailing' || windFromDeg === undefined) return false;
  return Math.abs(normalizeSignedAngle(windFromDeg - ship.headingDeg)) < NO_GO_ANGLE_DEG;
}

function computeTurnRateDegPerS(ship: Ship, durationS: number): number {
  const remainingDeg = ship.orderedHeadingDeg - ship.headingDeg;
  if (remainingDeg === 0) return 0;
  const direction = Math.sign(remainingDeg);
  const speedMPerS = Math.max(ship.speedKn, MIN_STEERING_SPEED_KN) * KNOT_M_PER_S;
  const radiusM = TURN_RADIUS_LENGTHS * ship.vessel.hull.lengthM;
  const steadyRate = Math.min(toDegrees(speedMPerS / radiusM), MAX_TURN_RATE_DEG_PER_S);
  const risingRate = direction * ship.turnRateDegPerS + (steadyRate * durationS) / TURN_BUILD_UP_S;
  return direction * Math.min(steadyRate, risingRate, Math.abs(remainingDeg) / TURN_DECAY_S);
}

function computeSpeedKn(ship: Ship, durationS: number, windFromDeg: number | undefined): number {
  const finalSpeedKn = isHeadToWind(ship, windFromDeg) ? 0 : getOrderedSpeedKn(ship);
  if (ship.speedKn === finalSpeedKn) return finalSpeedKn;
  const lagFactor = ship.speedSetting === 'astern' ? ASTERN_LAG_FACTOR : 1;
  const lagS = (SPEED_LAG_BASE_S + SPEED_LAG_S_PER_M * ship.vessel.hull.lengthM) * lagFactor;
  const excessKn = (ship.speedKn - finalSpeedKn) * Math.exp(-durationS / lagS);
  return Math.abs(excessKn) < SPEED_TOLERANCE_KN ? finalSpeedKn : finalSpeedKn + excessKn;
}

/** `durationS` must not exceed one step, or a turn overshoots. */
export function moveShip(ship: Ship, durationS: number, windFromDeg: number | undefined): Ship {
  const turnRateDegPerS = computeTurnRateDegPerS(ship, durationS);
  const turnedHeadingDeg = ship.headingDeg + turnRateDegPerS * durationS;
  const isSteady = Math.abs(ship.orderedHeadingDeg - turnedHeadingDeg) < HEADING_TOLERANCE_DEG;
  const headingDeg = isSteady ? ship.orderedHeadingDeg : turnedHeadingDeg;
  const speedKn = computeSpeedKn(ship, durationS, windFromDeg);
  const meanVelocityKn = createVector(
    (ship.headingDeg + headingDeg) / 2,
    (ship.speedKn + speedKn) / 2,
  );
  const positionNm = advanceOffset(ship.positionNm, meanVelocityKn, durationS / MINUTE_S);
  // A run takes hundreds of steps, and a spread would cost more than the rest of each.
  return {
    vessel: ship.vessel,
    category: ship.category,
    isChannelBound: ship.isChannelBound,
    fullSpeedKn: ship.fullSpeedKn,
    positionNm,
    headingDeg,
    speedKn,
    turnRateDegPerS,
    orderedHeadingDeg: ship.orderedHeadingDeg,
    speedSetting: ship.speedSetting,
  };
}
