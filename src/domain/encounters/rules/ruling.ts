export const DUTIES = [
  'giveWay',
  'standOn',
  /** Rule 14: each alters to starboard. */
  'bothAlter',
  /** Rule 19: each takes avoiding action, and neither stands on. */
  'avoid',
  'notImpede',
  /** No rule says who keeps out of the way, so Rule 2 requires each vessel to act. */
  'unassigned',
  /** There is no risk of collision. */
  'monitor',
] as const;

export type Duty = (typeof DUTIES)[number];

type Situation =
  | 'headOn'
  | 'crossingFromStarboard'
  | 'crossingFromPort'
  | 'overtaking'
  | 'overtaken'
  | 'sailing'
  | 'precedence'
  | 'radarContact'
  | 'fogSignalAhead'
  | 'uncovered'
  | 'noRisk';

/** What the Rules require of one vessel towards another. */
export interface Ruling {
  situation: Situation;
  duty: Duty;
  citation: string;
}

export const NO_RISK_RULING: Ruling = {
  situation: 'noRisk',
  duty: 'monitor',
  citation: 'Rule 7(d)',
};
export const UNASSIGNED_RULING: Ruling = {
  situation: 'uncovered',
  duty: 'unassigned',
  citation: 'Rule 2(a)',
};
