import { getItemAt } from '../../arrays';
import { normalizeSignedAngle } from '../../geodesy/angles';
import { BEAM_DEG } from '../geometry';
import { isTurning, type Ship } from '../ship';
import type { Run } from '../simulation';
import {
  getProperSideOffsetNm,
  isAlongAxis,
  isFollowingWaterway,
  isInWaterway,
  SEPARATION_ZONE_HALF_WIDTH_NM,
  type Waterway,
} from '../waterway';
import { createFinding, type Finding } from './finding';
import type { TargetHistory } from './targetHistory';

const RIGHT_ANGLE_TOLERANCE_DEG = 15;

/** Own ship may use the whole channel to overtake or avoid, but not to meet oncoming traffic. */
function gradeChannelSide(
  { setup, frames }: Run,
  channel: Waterway,
  histories: TargetHistory[],
): Finding {
  const headingDeg = setup.own.courseDeg;
  const isOnPortSide = ({ positionNm }: Ship) =>
    isInWaterway(channel, positionNm) &&
    getProperSideOffsetNm(channel, { positionNm, headingDeg }) < 0;
  const isOncoming = (target: Ship) =>
    isFollowingWaterway(channel, target) &&
    Math.abs(normalizeSignedAngle(target.headingDeg - headingDeg)) > BEAM_DEG;
  const closestSamples = histories.map(history => history.closestSample);
  const gradedSamples: { own: Ship }[] = closestSamples.some(({ target }) => target.engagement)
    ? closestSamples.filter(({ target }) => isOncoming(target))
    : frames;
  const isOnWrongSide = gradedSamples.some(({ own }) => isOnPortSide(own));
  return createFinding(isOnWrongSide ? 'wrongSideOfChannel' : 'keptToStarboard', 'Rule 9(a)');
}

function gradeLaneKeeping({ setup, frames }: Run, scheme: Waterway): Finding {
  const headingDeg = setup.own.courseDeg;
  const leastOffsetNm = Math.min(
    ...frames.map(({ own }) =>
      getProperSideOffsetNm(scheme, { positionNm: own.positionNm, headingDeg }),
    ),
  );
  // A round turn passes through the reciprocal course without steadying on it.
  const hasReversed = frames.some(
    ({ own }) =>
      !isTurning(own) && isFollowingWaterway(scheme, { ...own, headingDeg: own.headingDeg + 180 }),
  );
  if (hasReversed || leastOffsetNm < -SEPARATION_ZONE_HALF_WIDTH_NM) {
    return createFinding('againstFlow', 'Rule 10(b)(i)');
  }
  return leastOffsetNm < SEPARATION_ZONE_HALF_WIDTH_NM
    ? createFinding('enteredZone', 'Rule 10(b)(ii)')
    : createFinding('followedFlow', 'Rule 10(b)');
}

/** Rule 10(c) yields to avoiding action, so an oblique heading is never a failure. */
function gradeLaneCrossing({ frames }: Run, scheme: Waterway): Finding {
  const isOblique = frames.some(({ own }) => {
    const angleDeg = Math.abs(normalizeSignedAngle(own.headingDeg - scheme.axisDeg));
    return (
      isInWaterway(scheme, own.positionNm) &&
      Math.abs(angleDeg - BEAM_DEG) > RIGHT_ANGLE_TOLERANCE_DEG
    );
  });
  return createFinding(isOblique ? 'crossedObliquely' : 'crossedSquarely', 'Rule 10(c)');
}

export function gradeWaterway(run: Run, histories: TargetHistory[]): Finding[] {
  const { waterway } = run.setup;
  if (!waterway) return [];
  const { own } = getItemAt(run.frames, 0);
  const isFollowing = isFollowingWaterway(waterway, own);
  if (waterway.kind === 'scheme') {
    if (isFollowing) return [gradeLaneKeeping(run, waterway)];
    return isAlongAxis(waterway, own.headingDeg) ? [] : [gradeLaneCrossing(run, waterway)];
  }
  if (
    own.isChannelBound &&
    run.frames.some(frame => !isInWaterway(waterway, frame.own.positionNm))
  ) {
    return [createFinding('leftChannel', 'Rule 9(a)')];
  }
  return isFollowing ? [gradeChannelSide(run, waterway, histories)] : [];
}
