import { createRange, getItemAt } from '../../arrays';
import { formatEastWest } from '../../celestial/formatAngles';
import { normalizeBearing, toRadians } from '../../geodesy/angles';
import { interpolateEntries } from '../../tides/tideTable';
import { formatCompassBearing } from '../phrase';
import { EMPTY_PART, type ProblemPart } from '../problem';
import { roundToStep, type Sampler } from '../sampler';

const CARD_STEP_DEG = 45;
const CARD_ENTRY_COUNT = 360 / CARD_STEP_DEG;

/** East is positive. */
export interface SteeringCompass {
  variationDeg: number;
  /** The card: one entry for each 45° of compass heading, from north. */
  deviationsDeg: number[];
}

export function drawSteeringCompass({ drawNumber, drawSign }: Sampler): SteeringCompass {
  const amplitudeDeg = drawNumber(4, 6);
  const phaseDeg = drawNumber(0, 359);
  return {
    variationDeg: drawSign() * drawNumber(2, 9),
    deviationsDeg: createRange(CARD_ENTRY_COUNT).map(index =>
      roundToStep(amplitudeDeg * Math.sin(toRadians(index * CARD_STEP_DEG + phaseDeg)), 0.5),
    ),
  };
}

/** Interpolates the card to half a degree. */
export function readDeviationDeg(
  { deviationsDeg }: SteeringCompass,
  compassCourseDeg: number,
): number {
  const exactIndex = normalizeBearing(compassCourseDeg) / CARD_STEP_DEG;
  const getEntry = (index: number) =>
    [index, getItemAt(deviationsDeg, index % CARD_ENTRY_COUNT)] as const;
  const lowerIndex = Math.floor(exactIndex);
  return roundToStep(
    interpolateEntries(getEntry(lowerIndex), getEntry(lowerIndex + 1), exactIndex),
    0.5,
  );
}

/** The card is entered with the compass course, so the magnetic course gives only a first estimate. */
export function findDeviationDeg(compass: SteeringCompass, magneticCourseDeg: number): number {
  return readDeviationDeg(
    compass,
    magneticCourseDeg - readDeviationDeg(compass, magneticCourseDeg),
  );
}

export function describeSteeringCompass(
  compass: SteeringCompass | null,
): Omit<ProblemPart, 'steps'> {
  if (!compass) return EMPTY_PART;
  const rowCount = CARD_ENTRY_COUNT / 2;
  const formatEntry = (index: number) => [
    formatCompassBearing(index * CARD_STEP_DEG),
    formatEastWest(getItemAt(compass.deviationsDeg, index)),
  ];
  return {
    givens: [['variation', formatEastWest(compass.variationDeg)]],
    extracts: [
      {
        title: { termId: 'deviationCard' },
        columns: ['heading', 'deviation', 'heading', 'deviation'],
        rows: createRange(rowCount).map(index => [
          ...formatEntry(index),
          ...formatEntry(index + rowCount),
        ]),
      },
    ],
  };
}
