import { formatDecimal } from '../../text/formatNumbers';
import { MINUTES_PER_HOUR } from '../../time';
import {
  describeKnots,
  describeMiles,
  formatAddend,
  formatClock,
  formatInterval,
  formatSigned,
  formatTenths,
  MINUTES_PER_DAY,
  type Phrase,
} from '../phrase';
import { createAnswer, type Equation, type Problem } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createLine, createMark, createPoint, type Shape } from '../shapes';

const ETA_TOLERANCE_MINUTES = 3;

interface EtaInput {
  /** Zone time, in minutes after the midnight that starts 1 March. */
  departureMinutes: number;
  distanceNm: number;
  speedKn: number;
  /** Zone time minus UTC. */
  startOffsetHours: number;
  endOffsetHours: number;
  /** States each zone by its description, whose sign is opposite to its offset. */
  hasZoneDescriptions: boolean;
}

/** Level 1 stays east of Greenwich, level 2 crosses it, and level 3 crosses the date line. */
export function drawEtaInput(level: ProblemLevel, { drawNumber, drawSign }: Sampler): EtaInput {
  const [firstOffsetHours, secondOffsetHours] = (
    {
      1: [drawNumber(3, 4), drawNumber(7, 8)],
      2: [drawNumber(1, 2), drawNumber(-4, -3)],
      3: [drawNumber(9, 10), drawNumber(-10, -9)],
    } as const
  )[level];
  const isReversed = drawSign() < 0;
  return {
    departureMinutes: drawNumber(
      2 * MINUTES_PER_DAY,
      10 * MINUTES_PER_DAY,
      level === 1 ? MINUTES_PER_HOUR : 6,
    ),
    distanceNm: drawNumber(3600, 4600, level === 1 ? 50 : 1),
    speedKn: drawNumber(13, 21, level === 1 ? 1 : 0.5),
    startOffsetHours: isReversed ? secondOffsetHours : firstOffsetHours,
    endOffsetHours: isReversed ? firstOffsetHours : secondOffsetHours,
    hasZoneDescriptions: level > 1,
  };
}

function splitTime(timeMinutes: number) {
  return {
    arrivalDay: Math.floor(timeMinutes / MINUTES_PER_DAY) + 1,
    arrivalTime: timeMinutes % MINUTES_PER_DAY,
  };
}

/** The colon keeps a time after a month from reading as a year. */
function describeTime(timeMinutes: number): Phrase {
  return [
    String(splitTime(timeMinutes).arrivalDay),
    { termId: 'march' },
    formatClock(timeMinutes, 'minutes'),
  ];
}

/** Formats for an equation, as 17d 1651. */
function formatDayTime(timeMinutes: number): string {
  return `${splitTime(timeMinutes).arrivalDay}d ${formatClock(timeMinutes)}`;
}

function buildZoneEquation(timeMinutes: number, addedHours: number): Equation {
  return [
    formatDayTime(timeMinutes),
    formatAddend(addedHours, hourCount => `${hourCount}h`),
    describeTime(timeMinutes + addedHours * MINUTES_PER_HOUR),
  ];
}

/** The heights of the three clocks' time lines in the unit square. */
const TIME_LINES = { start: 0.85, utc: 0.48, end: 0.11 };

function buildTimeLine(north: number, name: string): Shape[] {
  return [
    createLine('guide', [createPoint(0.16, north), createPoint(1, north)]),
    createMark('guide', 'none', createPoint(0.05, north), name),
  ];
}

export function buildEtaProblem(input: EtaInput): Problem | null {
  const { departureMinutes, distanceNm, speedKn, startOffsetHours, endOffsetHours } = input;
  const passageMinutes = Math.round((distanceNm / speedKn) * MINUTES_PER_HOUR);
  const departureUtcMinutes = departureMinutes - startOffsetHours * MINUTES_PER_HOUR;
  const arrivalUtcMinutes = departureUtcMinutes + passageMinutes;
  const arrivalMinutes = arrivalUtcMinutes + endOffsetHours * MINUTES_PER_HOUR;
  const zoneChangeMinutes = (endOffsetHours - startOffsetHours) * MINUTES_PER_HOUR;
  const { arrivalDay, arrivalTime } = splitTime(arrivalMinutes);
  // Near midnight, a time within the tolerance could fall on another date.
  if (Math.min(arrivalTime, MINUTES_PER_DAY - arrivalTime) <= ETA_TOLERANCE_MINUTES) return null;

  const passageText = `${Math.floor(passageMinutes / MINUTES_PER_DAY)}d ${formatInterval(passageMinutes % MINUTES_PER_DAY)}`;
  const formatZone = (offsetHours: number) =>
    input.hasZoneDescriptions
      ? `ZD ${formatSigned(-offsetHours)}`
      : `UTC${formatSigned(offsetHours)}`;
  const [departure, departureUtc] = [
    createPoint(0.26, TIME_LINES.start),
    createPoint(0.26, TIME_LINES.utc),
  ];
  const [arrivalUtc, arrival] = [
    createPoint(0.88, TIME_LINES.utc),
    createPoint(0.88, TIME_LINES.end),
  ];
  return {
    taskId: 'eta',
    backdrop: 'graph',
    givens: [
      ['departureTime', describeTime(departureMinutes)],
      ['distance', describeMiles(distanceNm, 0)],
      ['shipSpeed', describeKnots(speedKn)],
      ['startZone', formatZone(startOffsetHours)],
      ['endZone', formatZone(endOffsetHours)],
    ],
    shapes: [
      ...buildTimeLine(TIME_LINES.start, formatZone(startOffsetHours)),
      ...buildTimeLine(TIME_LINES.utc, 'UTC'),
      ...buildTimeLine(TIME_LINES.end, formatZone(endOffsetHours)),
      createMark('ink', 'fix', departure, describeTime(departureMinutes)),
    ],
    steps: [
      {
        id: 'departureUtc',
        equations: [buildZoneEquation(departureMinutes, -startOffsetHours)],
        shapes: [
          createLine('secondary', [departure, departureUtc], { arrowCount: 1 }),
          createMark('secondary', 'dot', departureUtc, describeTime(departureUtcMinutes)),
        ],
        mistakes: [
          { id: 'zoneReversed', values: splitTime(arrivalMinutes - 2 * zoneChangeMinutes) },
        ],
      },
      {
        id: 'passageTime',
        equations: [
          [
            String(distanceNm),
            `÷ ${formatTenths(speedKn)}`,
            { figure: formatDecimal(distanceNm / speedKn, 2), unit: 'hour' },
          ],
          [formatDayTime(departureUtcMinutes), `+ ${passageText}`, describeTime(arrivalUtcMinutes)],
        ],
        shapes: [
          createLine('primary', [departureUtc, arrivalUtc], { arrowCount: 1, label: passageText }),
          createMark('primary', 'dot', arrivalUtc, describeTime(arrivalUtcMinutes)),
        ],
      },
      {
        id: 'arrivalZone',
        equations: [buildZoneEquation(arrivalUtcMinutes, endOffsetHours)],
        shapes: [
          createLine('accent', [arrivalUtc, arrival], { arrowCount: 1 }),
          createMark('accent', 'fix', arrival, describeTime(arrivalMinutes)),
        ],
        answers: [
          createAnswer('arrivalDay', 'day', arrivalDay, 0),
          createAnswer('arrivalTime', 'clock', arrivalTime, ETA_TOLERANCE_MINUTES),
        ],
        mistakes: [{ id: 'zoneOmitted', values: splitTime(arrivalMinutes - zoneChangeMinutes) }],
      },
    ],
  };
}
