import { getItemAt } from '../../arrays';
import { BEAM_DEG, normalizeSignedAngle } from '../../geodesy/angles';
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
/** The largest steady angles from a lane's flow that avoiding action can justify. */
const MAX_FOLLOWING_DEVIATION_DEG = 120;
const MAX_CROSSING_DEVIATION_DEG = 165;

/** A round turn passes through the reciprocal course without steadying on it. */
function hasOpposedFlow({ frames }: Run, scheme: Waterway, maxDeviationDeg: number): boolean {
  return frames.some(
    ({ own }) =>
      !isTurning(own) &&
      [scheme.axisDeg, scheme.axisDeg + 180].some(
        flowDeg =>
          isFollowingWaterway(scheme, { positionNm: own.positionNm, headingDeg: flowDeg }) &&
          Math.abs(normalizeSignedAngle(own.headingDeg - flowDeg)) > maxDeviationDeg,
      ),
  );
}

/** Own ship may use the whole channel to give way, but not to meet oncoming traffic. */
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
  const meetingSamples = closestSamples.filter(({ target }) => isOncoming(target));
  const isGivingWay = closestSamples.some(
    ({ target }) => target.engagement?.ruling.duty === 'giveWay',
  );
  const gradedSamples: { own: Ship }[] =
    isGivingWay || meetingSamples.length > 0 ? meetingSamples : frames;
  const isOnWrongSide = gradedSamples.some(({ own }) => isOnPortSide(own));
  return createFinding(isOnWrongSide ? 'wrongSideOfChannel' : 'keptToStarboard', 'Rule 9(a)');
}

function gradeLaneKeeping(run: Run, scheme: Waterway): Finding {
  const headingDeg = run.setup.own.courseDeg;
  const leastOffsetNm = Math.min(
    ...run.frames.map(({ own }) =>
      getProperSideOffsetNm(scheme, { positionNm: own.positionNm, headingDeg }),
    ),
  );
  if (
    hasOpposedFlow(run, scheme, MAX_FOLLOWING_DEVIATION_DEG) ||
    leastOffsetNm < -SEPARATION_ZONE_HALF_WIDTH_NM
  ) {
    return createFinding('againstFlow', 'Rule 10(b)(i)');
  }
  return leastOffsetNm < SEPARATION_ZONE_HALF_WIDTH_NM
    ? createFinding('enteredZone', 'Rule 10(b)(ii)')
    : createFinding('followedFlow', 'Rule 10(b)');
}

/** Rule 10(c) yields to avoiding action, so an oblique heading is only a remark. */
function gradeLaneCrossing(run: Run, scheme: Waterway): Finding {
  if (hasOpposedFlow(run, scheme, MAX_CROSSING_DEVIATION_DEG)) {
    return createFinding('againstFlow', 'Rule 10(b)(i)');
  }
  const isOblique = run.frames.some(({ own }) => {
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
