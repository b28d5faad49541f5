import { computeBodyPosition } from '../../celestial/computeBodyPosition';
import { correctAltitude } from '../../celestial/correctAltitude';
import {
  formatArcmin,
  formatDegreesMinutes,
  roundToTenthArcmin,
} from '../../celestial/formatAngles';
import { describeMetres, formatAddend, formatTenths, type Phrase } from '../phrase';
import { EMPTY_PART, type AnswerValues, type ProblemPart } from '../problem';
import type { Sampler } from '../sampler';

/** Ho − Hs for the lower limb, to within a few minutes. */
const TYPICAL_CORRECTION_DEG = 8 / 60;

interface SextantInput {
  /** Positive on the arc. */
  indexErrorArcmin: number;
  eyeHeightM: number;
}

export interface AltitudeInput {
  /** Hs of the lower limb or, if `sextant` is null, Ho. */
  altitudeDeg: number;
  sextant: SextantInput | null;
}

export function drawAltitudeInput(
  trueAltitudeDeg: number,
  hasSextant: boolean,
  { drawNumber, drawSign }: Sampler,
): AltitudeInput {
  if (!hasSextant) return { altitudeDeg: roundToTenthArcmin(trueAltitudeDeg), sextant: null };
  return {
    altitudeDeg: roundToTenthArcmin(trueAltitudeDeg - TYPICAL_CORRECTION_DEG),
    sextant: {
      indexErrorArcmin: drawSign() * drawNumber(1, 3, 0.1),
      eyeHeightM: drawNumber(9, 28),
    },
  };
}

export function describeIndexError(indexErrorArcmin: number): Phrase {
  return [
    `${formatTenths(Math.abs(indexErrorArcmin))}′`,
    { termId: indexErrorArcmin > 0 ? 'onTheArc' : 'offTheArc' },
  ];
}

/** `solveAnswers` returns the answers that follow from a true altitude, right or wrong. */
export function buildAltitudePart(
  { altitudeDeg, sextant }: AltitudeInput,
  timeMs: number,
  solveAnswers: (trueAltitudeDeg: number) => AnswerValues,
): ProblemPart & { trueAltitudeDeg: number } {
  const altitudeText = formatDegreesMinutes(altitudeDeg);
  if (!sextant)
    return {
      ...EMPTY_PART,
      trueAltitudeDeg: altitudeDeg,
      givens: [['trueAltitude', altitudeText]],
    };

  const {
    indexCorrectionDeg,
    dipDeg,
    apparentAltitudeDeg,
    refractionDeg,
    semiDiameterDeg,
    parallaxDeg,
    trueAltitudeDeg,
  } = correctAltitude(
    { ...sextant, sextantAltitudeDeg: altitudeDeg, limb: 'lower' },
    computeBodyPosition('sun', timeMs),
  );
  const formatCorrections = (...anglesDeg: number[]) =>
    anglesDeg.map(angleDeg => formatAddend(angleDeg, formatArcmin)).join(' ');
  const apparentText = formatDegreesMinutes(apparentAltitudeDeg);
  return {
    trueAltitudeDeg,
    givens: [
      ['sextantAltitude', altitudeText],
      ['indexError', describeIndexError(sextant.indexErrorArcmin)],
      ['eyeHeight', describeMetres(sextant.eyeHeightM)],
      ['limb', { termId: 'lowerLimb' }],
    ],
    extracts: [
      {
        title: { termId: 'altitudeCorrections' },
        columns: ['dip', 'refraction', 'semiDiameter', 'parallax'],
        rows: [
          [dipDeg, refractionDeg, semiDiameterDeg, parallaxDeg].map(angleDeg =>
            formatArcmin(Math.abs(angleDeg)),
          ),
        ],
      },
    ],
    steps: [
      {
        id: 'trueAltitude',
        equations: [
          [altitudeText, formatCorrections(indexCorrectionDeg, dipDeg), apparentText],
          [
            apparentText,
            formatCorrections(refractionDeg, semiDiameterDeg, parallaxDeg),
            formatDegreesMinutes(trueAltitudeDeg),
          ],
        ],
        mistakes: [
          {
            id: 'indexErrorReversed',
            values: solveAnswers(trueAltitudeDeg - 2 * indexCorrectionDeg),
          },
          { id: 'dipAdded', values: solveAnswers(trueAltitudeDeg - 2 * dipDeg) },
          { id: 'limbReversed', values: solveAnswers(trueAltitudeDeg - 2 * semiDiameterDeg) },
        ],
      },
    ],
  };
}
