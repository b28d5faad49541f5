import { getMagnitude } from './planeVector';
import type { MotionReport, TrackedTarget } from './target';

/** Covers the distance from the phone to the ship's antenna, and the latency of the feed. */
const MAX_ECHO_RANGE_NM = 0.1;
/** Further off, the user is no longer aboard the vessel that they marked, so it is a target. */
export const MAX_MARKED_ECHO_RANGE_NM = 0.3;
/** A report lags behind a turn: 15° of lag is a velocity difference of a quarter of the speed. */
const VELOCITY_TOLERANCE_FRACTION = 0.25;
const MIN_VELOCITY_TOLERANCE_KN = 1;

/**
 * Returns the target that is own ship's transponder: the one with `ownMmsi`, or else the nearest
 * that moves with own ship. There is at most one, so a tug alongside stays a target.
 */
export function findOwnEcho(
  targets: readonly TrackedTarget[],
  { sogKn }: MotionReport,
  ownMmsi: string | null,
): TrackedTarget | undefined {
  const markedTarget = targets.find(target => target.report.mmsi === ownMmsi);
  if (markedTarget && markedTarget.rangeNm <= MAX_MARKED_ECHO_RANGE_NM) return markedTarget;
  if (sogKn === null) return undefined;

  const toleranceKn = Math.max(MIN_VELOCITY_TOLERANCE_KN, VELOCITY_TOLERANCE_FRACTION * sogKn);
  return targets
    .filter(
      ({ rangeNm, relativeVelocityKn }) =>
        rangeNm <= MAX_ECHO_RANGE_NM &&
        relativeVelocityKn !== null &&
        getMagnitude(relativeVelocityKn) <= toleranceKn,
    )
    .sort((left, right) => left.rangeNm - right.rangeNm)[0];
}
