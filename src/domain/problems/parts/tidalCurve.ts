import { createRange, getItemAt } from '../../arrays';
import { formatDecimal, roundDecimal } from '../../text/formatNumbers';
import {
  computeCurveHeight,
  getTideRangeM,
  interpolateEntries,
  type TableTide,
  type TidePair,
} from '../../tides/tideTable';
import { MINUTES_PER_HOUR } from '../../time';
import type { TermId } from '../messageIds';
import { describeMetres, formatClock, formatInterval, formatSigned, formatTenths } from '../phrase';
import { createAnswer, type Equation, type Extract, type Step } from '../problem';
import type { Sampler } from '../sampler';
import {
  createArea,
  createLine,
  createMark,
  createPoint,
  listCurvePoints,
  type Shape,
} from '../shapes';

export const STANDARD_PORTS = ['portSadaf', 'portMarjan', 'portNawras'] as const;
export const CURVE_TOLERANCE_M = 0.2;
const GRAPH_BOX = { left: 0.07, bottom: 0.06, top: 1 };

/** One day of an invented port's table. The problem lies between `tides[startIndex]` and the next. */
export interface TideDay {
  portId: TermId;
  tides: TableTide[];
  startIndex: number;
}

export function drawTideDay(tideCount: 2 | 4, { drawNumber, drawItem }: Sampler): TideDay {
  const highParity = drawNumber(0, 1);
  const [lowM, highM] = [drawNumber(0.6, 1.4, 0.1), drawNumber(4.2, 6.4, 0.1)];
  let timeMinutes = drawNumber(20, tideCount === 4 ? 240 : 900);
  const tides = createRange(tideCount).map(index => {
    if (index > 0) timeMinutes += drawNumber(362, 385);
    return {
      timeMinutes,
      heightM: roundDecimal((index % 2 === highParity ? highM : lowM) + drawNumber(0, 0.3, 0.1), 1),
    };
  });
  return { portId: drawItem(STANDARD_PORTS), tides, startIndex: drawNumber(0, tideCount - 2) };
}

export function getTidePair({ tides, startIndex }: TideDay): TidePair {
  const [first, second] = [getItemAt(tides, startIndex), getItemAt(tides, startIndex + 1)];
  return first.heightM > second.heightM
    ? { highWater: first, lowWater: second }
    : { highWater: second, lowWater: first };
}

/** Draws a time 1 to 5 hours from high water, in multiples of `stepMinutes`. */
export function drawCurveTimeMinutes(
  day: TideDay,
  stepMinutes: number,
  { drawNumber }: Sampler,
): number {
  const { highWater, lowWater } = getTidePair(day);
  const intervalMinutes = drawNumber(MINUTES_PER_HOUR, 5 * MINUTES_PER_HOUR, stepMinutes);
  return (
    highWater.timeMinutes +
    Math.sign(lowWater.timeMinutes - highWater.timeMinutes) * intervalMinutes
  );
}

export function buildTideTable(day: TideDay, timeColumn: TermId = 'time'): Extract {
  const { highWater, lowWater } = getTidePair(day);
  const meanLevelM = (highWater.heightM + lowWater.heightM) / 2;
  return {
    title: [{ termId: 'tideTable' }, { termId: day.portId }],
    columns: ['tide', timeColumn, 'height'],
    rows: day.tides.map(({ timeMinutes, heightM }) => [
      { termId: heightM > meanLevelM ? 'highWater' : 'lowWater' },
      formatClock(timeMinutes),
      describeMetres(heightM),
    ]),
  };
}

/** Draws the factor against the hours from high water, in the unit square up to `right`. */
export function buildCurveGraph(tides: TidePair, right = 1) {
  const { left, bottom, top } = GRAPH_BOX;
  const highMinutes = tides.highWater.timeMinutes;
  const startMinutes = Math.min(highMinutes, tides.lowWater.timeMinutes);
  const endMinutes = Math.max(highMinutes, tides.lowWater.timeMinutes);
  const getPoint = (timeMinutes: number, factor: number) =>
    createPoint(
      interpolateEntries([startMinutes, left], [endMinutes, right], timeMinutes),
      bottom + factor * (top - bottom),
    );
  const getCurvePoint = (timeMinutes: number) =>
    getPoint(timeMinutes, computeCurveHeight(tides, timeMinutes).factor);
  const curvePoints = listCurvePoints(fraction =>
    getCurvePoint(startMinutes + fraction * (endMinutes - startMinutes)),
  );

  const hourLines = createRange(7).flatMap(hourCount => {
    const hourOffset = highMinutes === startMinutes ? hourCount : -hourCount;
    const timeMinutes = highMinutes + hourOffset * MINUTES_PER_HOUR;
    return [
      createLine('guide', [getPoint(timeMinutes, 0), getPoint(timeMinutes, 1)]),
      createMark(
        'guide',
        'none',
        getPoint(timeMinutes, -0.07),
        hourCount === 0 ? 'HW' : formatSigned(hourOffset),
      ),
    ];
  });
  const factorLines = createRange(11).flatMap(tenthCount => {
    const start = getPoint(startMinutes, tenthCount / 10);
    const line = createLine('guide', [start, getPoint(endMinutes, tenthCount / 10)]);
    return tenthCount % 2 === 0
      ? [
          line,
          createMark(
            'guide',
            'none',
            createPoint(0.01, start.north),
            formatTenths(tenthCount / 10),
          ),
        ]
      : line;
  });

  return {
    getPoint,
    getCurvePoint,
    shapes: [
      createArea('sea', [getPoint(startMinutes, 0), ...curvePoints, getPoint(endMinutes, 0)]),
      ...hourLines,
      ...factorLines,
      createLine('primary', curvePoints),
    ],
    /** Joins the time axis to the curve. */
    buildTimeLine: (timeMinutes: number): Shape[] => [
      createLine('accent', [getPoint(timeMinutes, 0), getCurvePoint(timeMinutes)]),
      createMark('accent', 'dot', getPoint(timeMinutes, 0), formatClock(timeMinutes)),
    ],
    /** Joins the curve to the factor axis. */
    buildFactorLine(timeMinutes: number): Shape[] {
      const { factor } = computeCurveHeight(tides, timeMinutes);
      return [
        createLine('secondary', [getCurvePoint(timeMinutes), getPoint(startMinutes, factor)]),
        createMark('secondary', 'dot', getPoint(startMinutes, factor), formatDecimal(factor, 2)),
      ];
    },
  };
}

type CurveGraph = ReturnType<typeof buildCurveGraph>;

export function buildRangeEquation(tides: TidePair): Equation {
  return [
    formatTenths(tides.highWater.heightM),
    `− ${formatTenths(tides.lowWater.heightM)}`,
    describeMetres(getTideRangeM(tides)),
  ];
}

/** Returns the steps that read the height of tide at `timeMinutes`. The last has it as its answer. */
export function listHeightSteps(tides: TidePair, timeMinutes: number, graph: CurveGraph): Step[] {
  const { highWater, lowWater } = tides;
  const { factor, heightM } = computeCurveHeight(tides, timeMinutes);
  const rangeM = getTideRangeM(tides);
  const intervalText = formatSigned(timeMinutes - highWater.timeMinutes, formatInterval);
  return [
    {
      id: 'interval',
      equations: [
        [formatClock(timeMinutes), `− ${formatClock(highWater.timeMinutes)}`, intervalText],
      ],
      shapes: graph.buildTimeLine(timeMinutes),
    },
    {
      id: 'factor',
      equations: [['f', `(${intervalText})`, formatDecimal(factor, 2)]],
      shapes: graph.buildFactorLine(timeMinutes),
    },
    {
      id: 'tideHeight',
      equations: [
        buildRangeEquation(tides),
        [
          formatTenths(lowWater.heightM),
          `+ ${formatDecimal(factor, 2)} × ${formatTenths(rangeM)}`,
          describeMetres(heightM),
        ],
      ],
      shapes: [createMark('ink', 'fix', graph.getCurvePoint(timeMinutes), describeMetres(heightM))],
      answers: [createAnswer('tideHeight', 'height', heightM, CURVE_TOLERANCE_M)],
      mistakes: [
        { id: 'lowWaterOmitted', values: { tideHeight: factor * rangeM } },
        { id: 'factorFromHighWater', values: { tideHeight: highWater.heightM - factor * rangeM } },
      ],
    },
  ];
}
