import { getRelativeBearingDeg, isForwardOfBeam, predictApproach } from '../geometry';
import { isAudible, isInSight } from '../perception';
import type { Conditions } from '../scenario';
import type { Ship, ShipCategory } from '../ship';
import { classifySailingEncounter } from './classifySailingEncounter';
import { findNotImpedeCitation } from './findNotImpedeCitation';
import { UNASSIGNED_RULING, type Ruling } from './ruling';

export interface SectorLimits {
  /** Vessels meet head-on if each has the other within this angle of its bow. */
  headOnDeg: number;
  /** A vessel overtakes if it comes up from more than this angle off the other's bow. */
  overtakingDeg: number;
}

/** Rule 13(b) gives 112.5°. Rule 14 gives no figure; half a point is the customary one. */
export const NOMINAL_LIMITS: SectorLimits = { headOnDeg: 6, overtakingDeg: 112.5 };

type CitationsByCategory = Partial<Record<ShipCategory, string>>;

const POWER_DRIVEN_CITATIONS: CitationsByCategory = {
  notUnderCommand: 'Rule 18(a)(i)',
  restricted: 'Rule 18(a)(ii)',
  fishing: 'Rule 18(a)(iii)',
  sailing: 'Rule 18(a)(iv)',
};

/** Indexed by the give-way vessel's category, then by the stand-on vessel's. */
const PRECEDENCE_CITATIONS: Partial<Record<ShipCategory, CitationsByCategory>> = {
  power: POWER_DRIVEN_CITATIONS,
  constrained: POWER_DRIVEN_CITATIONS,
  sailing: {
    notUnderCommand: 'Rule 18(b)(i)',
    restricted: 'Rule 18(b)(ii)',
    fishing: 'Rule 18(b)(iii)',
  },
  fishing: { notUnderCommand: 'Rule 18(c)(i)', restricted: 'Rule 18(c)(ii)' },
};

/** A vessel constrained by draught steers by the rules for power-driven vessels. */
function isUnprivileged({ category }: Ship): boolean {
  return category === 'power' || category === 'constrained';
}

function isOvertaking(ship: Ship, other: Ship, { overtakingDeg }: SectorLimits): boolean {
  return (
    Math.abs(getRelativeBearingDeg(other, ship)) > overtakingDeg &&
    predictApproach(ship, other).tcpaMinutes > 0
  );
}

function classifyPowerEncounter(own: Ship, other: Ship, { headOnDeg }: SectorLimits): Ruling {
  const bearingDeg = getRelativeBearingDeg(own, other);
  const aspectDeg = getRelativeBearingDeg(other, own);
  if (Math.abs(bearingDeg) <= headOnDeg && Math.abs(aspectDeg) <= headOnDeg) {
    return { situation: 'headOn', duty: 'bothAlter', citation: 'Rule 14(a)' };
  }
  if (bearingDeg >= 0 && aspectDeg < 0) {
    return { situation: 'crossingFromStarboard', duty: 'giveWay', citation: 'Rule 15' };
  }
  if (bearingDeg < 0 && aspectDeg >= 0) {
    return { situation: 'crossingFromPort', duty: 'standOn', citation: 'Rule 15' };
  }
  // Red to red or green to green, their courses do not cross ahead of both.
  return UNASSIGNED_RULING;
}

/** Rules 12 to 18, in their order of precedence. */
function applySteeringRules(
  own: Ship,
  other: Ship,
  conditions: Conditions,
  limits: SectorLimits,
): Ruling {
  if (isOvertaking(own, other, limits)) {
    return { situation: 'overtaking', duty: 'giveWay', citation: 'Rule 13(a)' };
  }
  if (isOvertaking(other, own, limits)) {
    return { situation: 'overtaken', duty: 'standOn', citation: 'Rule 13(a)' };
  }
  const ownCitation = PRECEDENCE_CITATIONS[own.category]?.[other.category];
  if (ownCitation) return { situation: 'precedence', duty: 'giveWay', citation: ownCitation };
  const otherCitation = PRECEDENCE_CITATIONS[other.category]?.[own.category];
  if (otherCitation) return { situation: 'precedence', duty: 'standOn', citation: otherCitation };

  if (own.category === 'sailing' && other.category === 'sailing') {
    return classifySailingEncounter(own, other, conditions);
  }
  return isUnprivileged(own) && isUnprivileged(other)
    ? classifyPowerEncounter(own, other, limits)
    : UNASSIGNED_RULING;
}

/** Returns the duty of `own` towards `other`, given that a risk of collision begins now. */
export function classifyEncounter(
  own: Ship,
  other: Ship,
  conditions: Conditions,
  limits = NOMINAL_LIMITS,
): Ruling {
  if (!isInSight(own, other, conditions)) {
    return isAudible(own, other) && isForwardOfBeam(own, other)
      ? { situation: 'fogSignalAhead', duty: 'avoid', citation: 'Rule 19(e)' }
      : { situation: 'radarContact', duty: 'avoid', citation: 'Rule 19(d)' };
  }
  if (own.category === 'anchored' || other.category === 'anchored') return UNASSIGNED_RULING;

  // Rule 8(f): the duty not to impede continues once there is a risk of collision, and the
  // vessel that is not to be impeded remains bound by the steering rules.
  const ruling = applySteeringRules(own, other, conditions, limits);
  const citation = findNotImpedeCitation(own, other, conditions.waterway);
  return citation && ruling.situation !== 'overtaking'
    ? { ...ruling, duty: 'notImpede', citation }
    : ruling;
}
