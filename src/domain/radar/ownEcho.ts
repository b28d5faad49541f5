import { getMagnitude } from './planeVector';
import { isOtherVessel, type MotionReport, type TrackedTarget } from './target';

/** Further off, a vessel with own MMSI is one that the user has left, or one that shares it. */
export const MAX_OWN_ECHO_RANGE_NM = 0.3;
/** Covers the distance from the phone to the ship's antenna, and the latency of the feed. */
const MAX_CANDIDATE_RANGE_NM = 0.1;
/** A report lags behind a turn: 15° of lag is a velocity difference of a quarter of the speed. */
const VELOCITY_TOLERANCE_FRACTION = 0.25;
const MIN_VELOCITY_TOLERANCE_KN = 1;

function findNearestVessel(targets: TrackedTarget[]): TrackedTarget | undefined {
  return targets.filter(isOtherVessel).sort((left, right) => left.rangeNm - right.rangeNm)[0];
}

/** Returns the target that is own ship's transponder. Only `ownMmsi` identifies it. */
export function findOwnEcho(
  targets: readonly TrackedTarget[],
  ownMmsi: string | null,
): TrackedTarget | undefined {
  return findNearestVessel(
    targets.filter(
      ({ report, rangeNm }) => report.mmsi === ownMmsi && rangeNm <= MAX_OWN_ECHO_RANGE_NM,
    ),
  );
}

/**
 * Returns the feed's target that moves with own ship, for the user to confirm. A vessel that is
 * about to collide can match too, so the result must not change how any target is shown.
 */
export function findOwnEchoCandidate(
  targets: readonly TrackedTarget[],
  { sogKn }: MotionReport,
): TrackedTarget | undefined {
  if (sogKn === null || targets.some(target => target.risk === 'ownShip')) return undefined;
  const toleranceKn = Math.max(MIN_VELOCITY_TOLERANCE_KN, VELOCITY_TOLERANCE_FRACTION * sogKn);
  return findNearestVessel(
    targets.filter(
      ({ report, rangeNm, relativeVelocityKn }) =>
        rangeNm <= MAX_CANDIDATE_RANGE_NM &&
        report.source !== 'ship' &&
        relativeVelocityKn !== null &&
        getMagnitude(relativeVelocityKn) <= toleranceKn,
    ),
  );
}
