import { normalizeBearing, normalizeSignedAngle } from '../../geodesy/angles';
import { formatBearing } from '../../text/formatNumbers';
import { formatAddend, formatTrueBearing, formatWholeDegrees } from '../phrase';
import type { AnswerValues, Given, Step } from '../problem';
import { roundToStep, type Sampler } from '../sampler';

export interface Leeway {
  angleDeg: number;
  windFromDeg: number;
}

/** Draws a wind near the beam of `courseDeg`. */
export function drawLeeway(courseDeg: number, { drawNumber, drawSign }: Sampler): Leeway {
  return {
    angleDeg: drawNumber(3, 8),
    windFromDeg: normalizeBearing(roundToStep(courseDeg + drawSign() * 90, 45)),
  };
}

/** Returns the water track minus the heading. It is positive for a wind on the port side. */
export function getSignedLeewayDeg(leeway: Leeway | null, courseDeg: number): number {
  return leeway
    ? leeway.angleDeg * Math.sign(normalizeSignedAngle(courseDeg - leeway.windFromDeg))
    : 0;
}

export function listLeewayGivens(leeway: Leeway | null): Given[] {
  if (!leeway) return [];
  return [
    ['windFrom', formatBearing(leeway.windFromDeg)],
    ['leeway', formatWholeDegrees(leeway.angleDeg)],
  ];
}

/** `reversedValues` are the answers with the leeway applied to windward. */
export function listWaterTrackSteps(
  courseDeg: number,
  leewayDeg: number,
  reversedValues: AnswerValues,
): Step[] {
  if (leewayDeg === 0) return [];
  return [
    {
      id: 'waterTrack',
      equations: [
        [
          formatBearing(courseDeg),
          formatAddend(leewayDeg, formatWholeDegrees),
          formatTrueBearing(courseDeg + leewayDeg),
        ],
      ],
      mistakes: [{ id: 'leewayReversed', values: reversedValues }],
    },
  ];
}
