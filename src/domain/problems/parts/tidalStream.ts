import { createRange, getItemAt } from '../../arrays';
import { normalizeBearing } from '../../geodesy/angles';
import { formatBearing, formatDecimal, roundDecimal } from '../../text/formatNumbers';
import { interpolateEntries } from '../../tides/tideTable';
import { MINUTES_PER_HOUR } from '../../time';
import {
  describeKnots,
  describeMetres,
  formatClock,
  formatSigned,
  formatTenths,
  formatTrueBearing,
} from '../phrase';
import { EMPTY_PART, type ProblemPart } from '../problem';
import type { Sampler } from '../sampler';
import { formatPeriod } from './chartVectors';

const DIAMOND_ROW_COUNT = 4;

export interface Stream {
  setDeg: number;
  rateKn: number;
}

interface DiamondRow {
  /** Hours after high water. */
  hourOffset: number;
  setDeg: number;
  springRateKn: number;
  neapRateKn: number;
}

/** A passage of one hour, centred on the row `rowIndex`. */
interface Diamond {
  rows: DiamondRow[];
  rowIndex: number;
  highWaterMinutes: number;
  rangeM: number;
  springRangeM: number;
  neapRangeM: number;
}

export type StreamInput = Stream | Diamond;

/** Draws a stream that sets across `trackDeg`. */
export function drawStream(trackDeg: number, { drawNumber, drawSign }: Sampler): Stream {
  return {
    setDeg: normalizeBearing(trackDeg + drawSign() * drawNumber(45, 135, 5)),
    rateKn: drawNumber(1.5, 3.2, 0.1),
  };
}

/** Without `isInterpolated`, the day's range is that of springs or of neaps. */
export function drawDiamond(trackDeg: number, isInterpolated: boolean, sampler: Sampler): Diamond {
  const { drawNumber, drawItem } = sampler;
  const { setDeg } = drawStream(trackDeg, sampler);
  const peakRateKn = drawNumber(3, 4.4, 0.1);
  const firstHourOffset = drawItem([-5, -4, 1, 2]);
  const neapRangeM = drawNumber(1.8, 2.6, 0.1);
  const springRangeM = 2 * neapRangeM;
  return {
    rows: createRange(DIAMOND_ROW_COUNT).map(index => {
      const hourOffset = firstHourOffset + index;
      // The stream is slack at high water, and again about 6.2 hours from it.
      const rateKn = peakRateKn * Math.abs(Math.sin((Math.PI * hourOffset) / 6.2));
      return {
        hourOffset,
        setDeg: normalizeBearing(setDeg + 6 * index - drawNumber(7, 11)),
        springRateKn: roundDecimal(rateKn, 1),
        neapRateKn: roundDecimal(rateKn / 2, 1),
      };
    }),
    rowIndex: drawNumber(1, DIAMOND_ROW_COUNT - 2),
    highWaterMinutes: drawNumber(7 * MINUTES_PER_HOUR, 17 * MINUTES_PER_HOUR, 5),
    rangeM: isInterpolated
      ? drawNumber(neapRangeM + 0.5, springRangeM - 0.5, 0.1)
      : drawItem([neapRangeM, springRangeM]),
    springRangeM,
    neapRangeM,
  };
}

function formatTidalHour(hourOffset: number): string {
  return `HW ${formatSigned(hourOffset)}`;
}

export function buildStreamPart(input: StreamInput): ProblemPart & Stream {
  if ('setDeg' in input) {
    return {
      ...EMPTY_PART,
      ...input,
      givens: [['streamSets', [formatTrueBearing(input.setDeg), '·', describeKnots(input.rateKn)]]],
    };
  }
  const { rows, highWaterMinutes, rangeM, springRangeM, neapRangeM } = input;
  const { hourOffset, setDeg, springRateKn, neapRateKn } = getItemAt(rows, input.rowIndex);
  const springFraction = interpolateEntries([neapRangeM, 0], [springRangeM, 1], rangeM);
  const rateKn = roundDecimal(neapRateKn + springFraction * (springRateKn - neapRateKn), 1);
  const middleMinutes = highWaterMinutes + hourOffset * MINUTES_PER_HOUR;
  return {
    setDeg,
    rateKn,
    givens: [
      ['period', formatPeriod(middleMinutes - MINUTES_PER_HOUR / 2, MINUTES_PER_HOUR)],
      ['highWater', formatClock(highWaterMinutes)],
      ['rangeToday', describeMetres(rangeM)],
      ['springRange', describeMetres(springRangeM)],
      ['neapRange', describeMetres(neapRangeM)],
    ],
    extracts: [
      {
        title: { termId: 'tidalDiamond' },
        columns: ['tidalHour', 'set', 'springRate', 'neapRate'],
        rows: rows.map(row => [
          formatTidalHour(row.hourOffset),
          formatBearing(row.setDeg),
          describeKnots(row.springRateKn),
          describeKnots(row.neapRateKn),
        ]),
      },
    ],
    steps: [
      {
        id: 'diamond',
        equations: [
          [
            formatClock(middleMinutes),
            `− ${formatClock(highWaterMinutes)}`,
            formatTidalHour(hourOffset),
          ],
          [
            formatTenths(neapRateKn),
            `+ ${formatDecimal(springFraction, 2)} × ${formatTenths(springRateKn - neapRateKn)}`,
            describeKnots(rateKn),
          ],
        ],
      },
    ],
  };
}
