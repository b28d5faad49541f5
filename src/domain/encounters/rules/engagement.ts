import { isClosingWithin } from '../geometry';
import type { Conditions, Setup } from '../scenario';
import { completeOrders, type Ship } from '../ship';
import { STANDARDS } from '../standards';
import { classifyEncounter, type SectorLimits } from './classifyEncounter';
import { findNotImpedeCitation } from './findNotImpedeCitation';
import type { Ruling } from './ruling';

/** A competent observer could put the limits of the sectors anywhere between these. */
const DOUBT_LIMITS: SectorLimits[] = [
  { headOnDeg: 11, overtakingDeg: 107.5 },
  { headOnDeg: 3, overtakingDeg: 117.5 },
];

/** The situations that a vessel in doubt must assume. */
export const DOUBT_CITATIONS: Partial<Record<Ruling['situation'], string>> = {
  overtaking: 'Rule 13(c)',
  headOn: 'Rule 14(c)',
};

/** The duties fixed when a risk of collision began. No later bearing changes them: Rule 13(d). */
export interface Engagement {
  startTimeS: number;
  ruling: Ruling;
  /** The other way to read borderline geometry. */
  alternativeRuling: Ruling | undefined;
  /** The paragraph that requires the other vessel not to impede own ship. */
  notImpededCitation: string | undefined;
}

function findAssumedRuling(ruling: Ruling): Ruling | undefined {
  const citation = DOUBT_CITATIONS[ruling.situation];
  if (!citation) return undefined;
  return ruling.duty === 'notImpede' ? ruling : { ...ruling, citation };
}

function createEngagement(
  own: Ship,
  other: Ship,
  conditions: Conditions,
  startTimeS: number,
): Engagement {
  const nominalRuling = classifyEncounter(own, other, conditions);
  const borderlineRuling = DOUBT_LIMITS.map(limits =>
    classifyEncounter(own, other, conditions, limits),
  ).find(({ situation }) => situation !== nominalRuling.situation && situation !== 'uncovered');
  const assumedRuling = borderlineRuling && findAssumedRuling(borderlineRuling);
  const ruling = assumedRuling ?? nominalRuling;
  return {
    startTimeS,
    ruling,
    alternativeRuling: assumedRuling ? nominalRuling : borderlineRuling,
    notImpededCitation:
      ruling.duty === 'avoid' ? undefined : findNotImpedeCitation(other, own, conditions.waterway),
  };
}

/** Returns an engagement if the ordered courses and speeds involve a risk of collision. */
export function detectEngagement(
  own: Ship,
  other: Ship,
  setup: Setup,
  timeS: number,
): Engagement | undefined {
  const steadyOwn = completeOrders(own);
  const steadyOther = completeOrders(other);
  return isClosingWithin(steadyOwn, steadyOther, STANDARDS[setup.standard].passingNm)
    ? createEngagement(steadyOwn, steadyOther, setup, timeS)
    : undefined;
}

/** Rules 13(c) and 14(c) settle a doubt one way: assume overtaking, and assume head-on. */
export function listAcceptedRulings({ ruling, alternativeRuling }: Engagement): Ruling[] {
  const isSettled = ruling.situation in DOUBT_CITATIONS;
  return alternativeRuling && !isSettled ? [ruling, alternativeRuling] : [ruling];
}
