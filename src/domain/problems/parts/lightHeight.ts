import type { TermId } from '../messageIds';
import { describeMetres, formatTenths } from '../phrase';
import {
  EMPTY_PART,
  type AnswerValues,
  type Extract,
  type Mistake,
  type ProblemPart,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';

export interface LightInput {
  /** Above MHWS. */
  elevationM: number;
  /** With null, the elevation is stated. */
  listEntry: { nameId: TermId; character: string; structureHeightM: number } | null;
  tide: { highWaterSpringsM: number; heightM: number } | null;
}

export function drawLightInput(level: ProblemLevel, { drawNumber, drawItem }: Sampler): LightInput {
  const listEntry = {
    nameId: drawItem(['capeYaqut', 'capeZumurrud']),
    character: `Fl(${drawNumber(2, 4)}) ${drawNumber(10, 20, 5)}s`,
    structureHeightM: drawNumber(12, 22),
  };
  const tide = { highWaterSpringsM: drawNumber(4.5, 6.5, 0.1), heightM: drawNumber(0.5, 2.5, 0.1) };
  return {
    elevationM: drawNumber(28, 85),
    listEntry: level > 1 ? listEntry : null,
    tide: level === 3 ? tide : null,
  };
}

/** Returns the light's height above the present sea level. */
export function computeLightHeightM({ elevationM, tide }: LightInput): number {
  return elevationM + (tide ? tide.highWaterSpringsM - tide.heightM : 0);
}

/** Finds the light's height above the sea. `solveAnswers` returns the answers for any such height. */
export function buildLightHeightPart(
  light: LightInput,
  solveAnswers: (heightM: number) => AnswerValues,
): ProblemPart {
  const { elevationM, listEntry, tide } = light;
  if (!listEntry) return { ...EMPTY_PART, givens: [['elevation', describeMetres(elevationM)]] };

  const extracts: Extract[] = [
    {
      title: [{ termId: 'lightList' }, { termId: listEntry.nameId }],
      columns: ['character', 'elevation', 'structureHeight'],
      rows: [
        [
          listEntry.character,
          describeMetres(elevationM),
          describeMetres(listEntry.structureHeightM),
        ],
      ],
    },
  ];
  const heightM = computeLightHeightM(light);
  const fallM = heightM - elevationM;
  const mistake: Mistake = {
    id: 'structureHeightUsed',
    values: solveAnswers(listEntry.structureHeightM + fallM),
  };
  const elevationStep = { id: 'elevation' as const, mistakes: [mistake] };
  if (!tide) return { extracts, givens: [['tideHeight', 'MHWS']], steps: [elevationStep] };

  return {
    extracts,
    givens: [
      ['tideHeight', describeMetres(tide.heightM)],
      ['highWaterSprings', describeMetres(tide.highWaterSpringsM)],
    ],
    steps: [
      elevationStep,
      {
        id: 'heightAboveSea',
        equations: [
          [
            formatTenths(elevationM),
            `+ (${formatTenths(tide.highWaterSpringsM)} − ${formatTenths(tide.heightM)})`,
            describeMetres(heightM),
          ],
        ],
        mistakes: [{ id: 'fallSubtracted', values: solveAnswers(elevationM - fallM) }],
      },
    ],
  };
}
