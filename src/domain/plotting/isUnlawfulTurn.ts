import { normalizeSignedAngle } from '../geodesy/angles';
import { getSide, type Side } from './plottingProblem';

/** An alteration of 0° or 180° has no side, so it is not a turn away from `lawfulSide`. */
export function isUnlawfulTurn(
  ownCourseDeg: number,
  newCourseDeg: number,
  lawfulSide: Side,
): boolean {
  const alterationDeg = normalizeSignedAngle(newCourseDeg - ownCourseDeg);
  return alterationDeg % 180 !== 0 && getSide(alterationDeg) !== lawfulSide;
}
