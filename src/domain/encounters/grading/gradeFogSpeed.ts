import { isForwardOfBeam, isClosingWithin, predictApproach } from '../geometry';
import { SPEED_FRACTIONS, STEP_S } from '../order';
import { isAudible } from '../perception';
import type { Ship } from '../ship';
import { FOG_SIGNAL_INTERVAL_S } from '../targetBehaviour';
import { createFinding, type Finding } from './finding';
import type { Sample, TargetHistory } from './targetHistory';

/** Speed decays exponentially, so a ship this near to steerage way counts as having reached it. */
const STEERAGE_WAY_TOLERANCE_KN = 1;

function isAudibleAhead({ own, target }: Sample): boolean {
  return isAudible(own, target) && isForwardOfBeam(own, target);
}

function isAtSteerageWay({ speedKn, fullSpeedKn }: Ship): boolean {
  return speedKn <= fullSpeedKn * SPEED_FRACTIONS.deadSlow + STEERAGE_WAY_TOLERANCE_KN;
}

/**
 * Rule 19(e): a fog signal forward of the beam, with a risk of collision, requires steerage way.
 * The duty lasts until the closest approach, or until own ship has slowed and the target is no
 * longer audible forward of the beam.
 */
export function gradeFogSpeed({ samples, closestSample, standard }: TargetHistory): Finding[] {
  const firstSample = samples.find(
    sample =>
      isAudibleAhead(sample) && isClosingWithin(sample.own, sample.target, standard.minPassingNm),
  );
  if (!firstSample) return [];
  // An order first shows in the sample after its time.
  const deadlineS = Math.min(
    firstSample.timeS + FOG_SIGNAL_INTERVAL_S + STEP_S,
    closestSample.timeS,
  );
  const slowedTimeS =
    samples.find(({ timeS, own }) => timeS >= firstSample.timeS && isAtSteerageWay(own))?.timeS ??
    Infinity;
  const openingTimeS =
    samples.find(
      ({ timeS, own, target }) =>
        timeS >= slowedTimeS && predictApproach(own, target).tcpaMinutes <= 0,
    )?.timeS ?? Infinity;
  const violation = samples.find(
    sample =>
      sample.timeS >= deadlineS &&
      sample.timeS <= Math.min(openingTimeS, closestSample.timeS) &&
      SPEED_FRACTIONS[sample.own.speedSetting] > SPEED_FRACTIONS.deadSlow &&
      (sample.timeS < slowedTimeS || isAudibleAhead(sample)),
  );
  return [
    createFinding(violation ? 'notSlowed' : 'slowed', 'Rule 19(e)', violation ?? firstSample),
  ];
}
