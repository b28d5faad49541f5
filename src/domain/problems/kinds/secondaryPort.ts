import { getItemAt } from '../../arrays';
import { formatDecimal, roundDecimal } from '../../text/formatNumbers';
import { interpolateEntries, type TableEntry, type TableTide } from '../../tides/tideTable';
import { MINUTES_PER_HOUR } from '../../time';
import type { TermId } from '../messageIds';
import { buildTideTable, STANDARD_PORTS } from '../parts/tidalCurve';
import {
  describeMetres,
  formatAddend,
  formatClock,
  formatInterval,
  formatSigned,
  formatTenths,
} from '../phrase';
import { createAnswer, type Equation, type Extract, type Problem, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createLine, createMark, createPoint, type Shape } from '../shapes';

const COLUMN_INTERVAL_MINUTES = 6 * MINUTES_PER_HOUR;

/** Two columns of the table: a time or height at the standard port, and its difference. */
type Differences = readonly [TableEntry, TableEntry];

interface SecondaryTide {
  standard: TableTide;
  timeDifferences: Differences;
  /** At neaps, then at springs. */
  heightDifferences: Differences;
}

interface SecondaryPortInput {
  standardPortId: TermId;
  secondaryPortId: TermId;
  highWater: SecondaryTide;
  lowWater: SecondaryTide;
  hasLowWater: boolean;
}

/** Level 1 lies midway between the columns. Level 3 also asks for low water. */
export function drawSecondaryPortInput(
  level: ProblemLevel,
  { drawNumber, drawSign, drawItem }: Sampler,
): SecondaryPortInput {
  const [timeSign, heightSign] = [drawSign(), drawSign()];
  const drawFraction = () => (level === 1 ? 0.5 : drawNumber(0.3, 0.7, 0.01));
  const [timeFraction, springFraction] = [drawFraction(), drawFraction()];

  function drawTide(
    columnMinutes: number,
    neapsM: number,
    springsM: number,
    lagMinutes = 0,
  ): SecondaryTide {
    const differenceMinutes = drawNumber(40, 70, 2);
    const differenceM = drawNumber(0.2, 0.3, 0.1);
    return {
      standard: {
        timeMinutes:
          columnMinutes + Math.round(timeFraction * COLUMN_INTERVAL_MINUTES) + lagMinutes,
        heightM: roundDecimal(neapsM + springFraction * (springsM - neapsM), 1),
      },
      timeDifferences: [
        [columnMinutes, timeSign * differenceMinutes],
        [
          columnMinutes + COLUMN_INTERVAL_MINUTES,
          timeSign * (differenceMinutes + drawSign() * drawNumber(24, 36, 2)),
        ],
      ],
      heightDifferences: [
        [neapsM, heightSign * differenceM],
        [
          springsM,
          heightSign * (differenceM + drawNumber(0.2, springsM > neapsM ? 0.6 : 0.2, 0.2)),
        ],
      ],
    };
  }

  const columnMinutes = drawNumber(1, 5) * MINUTES_PER_HOUR;
  const highNeapsM = drawNumber(3.8, 4.8, 0.2);
  return {
    standardPortId: drawItem(STANDARD_PORTS),
    secondaryPortId: drawItem(['khorLulu', 'khorAnbar']),
    highWater: drawTide(columnMinutes, highNeapsM, highNeapsM + drawNumber(1, 1.4, 0.2)),
    lowWater: drawTide(
      columnMinutes + COLUMN_INTERVAL_MINUTES,
      drawNumber(1.8, 2.2, 0.2),
      drawNumber(0.6, 1, 0.2),
      drawNumber(5, 20),
    ),
    hasLowWater: level === 3,
  };
}

type TideName = 'highWater' | 'lowWater';

const formatTimeDifference = (minutes: number) => formatSigned(minutes, formatClock);
const formatHeightDifference = (heightM: number) => formatSigned(heightM, formatTenths);

function buildDifferenceTable(name: TideName, tide: SecondaryTide, portId: TermId): Extract {
  const levelNames = name === 'highWater' ? ['MHWN', 'MHWS'] : ['MLWN', 'MLWS'];
  return {
    title: [{ termId: portId }, '·', { termId: name }],
    columns: ['atStandardPort', 'difference'],
    rows: [
      ...tide.timeDifferences.map(([timeMinutes, differenceMinutes]) => [
        `${formatClock(timeMinutes)} / ${formatClock(timeMinutes + 2 * COLUMN_INTERVAL_MINUTES)}`,
        formatTimeDifference(differenceMinutes),
      ]),
      ...tide.heightDifferences.map(([heightM, differenceM], index) => [
        [getItemAt(levelNames, index), describeMetres(heightM)],
        { figure: formatHeightDifference(differenceM), unit: 'm' as const },
      ]),
    ],
  };
}

interface Interpolation {
  titleId: TermId;
  differences: Differences;
  argument: number;
  formatArgument(argument: number): string;
  formatDifference(difference: number): string;
  /** The graph's box in the unit square. */
  box: { left: number; bottom: number; height: number };
}

const GRAPH_WIDTH = 0.36;

/** Interpolates one difference, as an equation and as a small graph. */
function buildInterpolation({
  titleId,
  differences,
  argument,
  formatArgument,
  formatDifference,
  box,
}: Interpolation) {
  const [first, second] = differences;
  const fraction = interpolateEntries([first[0], 0], [second[0], 1], argument);
  const difference = interpolateEntries(first, second, argument);
  const getPoint = (across: number, up: number) =>
    createPoint(box.left + across * GRAPH_WIDTH, box.bottom + up * box.height);
  const getLinePoint = (across: number) =>
    getPoint(across, 0.2 + 0.4 * (second[1] > first[1] ? across : 1 - across));
  const axes: Shape[] = [
    createMark('ink', 'none', getPoint(0.5, 1.04), { termId: titleId }),
    createLine('guide', [getLinePoint(0), getPoint(0, 0), getPoint(1, 0), getLinePoint(1)]),
    createLine('primary', [getLinePoint(0), getLinePoint(1)]),
    ...differences.flatMap((entry, index) => [
      createMark(
        'guide',
        'none',
        createPoint(getPoint(index, 0).east, box.bottom - 0.06),
        formatArgument(entry[0]),
      ),
      createMark('primary', 'dot', getLinePoint(index), formatDifference(entry[1])),
    ]),
  ];
  const reading = [
    createLine('accent', [getPoint(fraction, 0), getLinePoint(fraction)]),
    createMark('accent', 'fix', getLinePoint(fraction), formatDifference(difference)),
  ];
  const equation: Equation = [
    formatDifference(first[1]),
    `+ ${formatDecimal(fraction, 2)} × (${formatDifference(second[1] - first[1])})`,
    formatDifference(difference),
  ];
  return {
    difference,
    nearestDifference: (fraction <= 0.5 ? first : second)[1],
    axes,
    reading,
    equation,
  };
}

function solveTide(name: TideName, tide: SecondaryTide, bottom: number, height: number) {
  const { timeMinutes, heightM } = tide.standard;
  const [timeName, heightName] = [`${name}Time`, `${name}Height`] as const;
  const time = buildInterpolation({
    titleId: timeName,
    differences: tide.timeDifferences,
    argument: timeMinutes,
    formatArgument: formatClock,
    formatDifference: formatTimeDifference,
    box: { left: 0.05, bottom, height },
  });
  const level = buildInterpolation({
    titleId: heightName,
    differences: tide.heightDifferences,
    argument: heightM,
    formatArgument: formatTenths,
    formatDifference: formatHeightDifference,
    box: { left: 0.6, bottom, height },
  });
  // Each difference is rounded before it is applied, so that the working adds up as it is shown.
  const [addedMinutes, addedM] = [
    roundDecimal(time.difference, 0),
    roundDecimal(level.difference, 1),
  ];
  const steps: Step[] = [
    {
      id: timeName,
      equations: [
        time.equation,
        [
          formatClock(timeMinutes),
          formatAddend(addedMinutes, formatInterval),
          formatClock(timeMinutes + addedMinutes),
        ],
      ],
      shapes: time.reading,
      answers: [createAnswer(timeName, 'clock', timeMinutes + addedMinutes, 3)],
      mistakes: [
        { id: 'differenceReversed', values: { [timeName]: timeMinutes - addedMinutes } },
        {
          id: 'interpolationOmitted',
          values: { [timeName]: timeMinutes + time.nearestDifference },
        },
      ],
    },
    {
      id: heightName,
      equations: [
        level.equation,
        [
          formatTenths(heightM),
          formatAddend(addedM, formatTenths),
          describeMetres(heightM + addedM),
        ],
      ],
      shapes: level.reading,
      answers: [createAnswer(heightName, 'height', heightM + addedM, 0.1)],
      mistakes: [{ id: 'differenceReversed', values: { [heightName]: heightM - addedM } }],
    },
  ];
  return { steps, axes: [...time.axes, ...level.axes] };
}

export function buildSecondaryPortProblem(input: SecondaryPortInput): Problem {
  const { standardPortId, secondaryPortId, highWater, lowWater } = input;
  const names: TideName[] = input.hasLowWater ? ['highWater', 'lowWater'] : ['highWater'];
  const rowHeight = 1 / names.length;
  const solutions = names.map((name, index) =>
    solveTide(
      name,
      input[name],
      0.05 + (names.length - 1 - index) * (rowHeight + 0.06),
      rowHeight - 0.12,
    ),
  );
  return {
    taskId: 'secondaryPort',
    backdrop: 'graph',
    givens: [
      ['secondaryPort', { termId: secondaryPortId }],
      ['standardPort', { termId: standardPortId }],
    ],
    extracts: [
      buildTideTable({
        portId: standardPortId,
        tides: [highWater.standard, lowWater.standard],
        startIndex: 0,
      }),
      ...names.map(name => buildDifferenceTable(name, input[name], secondaryPortId)),
    ],
    shapes: solutions.flatMap(solution => solution.axes),
    steps: solutions.flatMap(solution => solution.steps),
  };
}
