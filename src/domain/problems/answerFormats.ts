import { formatDegreesMinutes } from '../celestial/formatAngles';
import { formatBearing, formatDecimal, roundDecimal } from '../text/formatNumbers';
import { formatClock, MINUTES_PER_DAY, type Measure } from './phrase';

type AnswerSide = 'north' | 'south' | 'east' | 'west' | 'towards' | 'away' | 'starboard' | 'port';

export interface AnswerFormat {
  /** A value in `clock` notation is minutes after midnight; in `degreesMinutes`, degrees. */
  notation: 'decimal' | 'bearing' | 'angle' | 'degreesMinutes' | 'clock';
  /** The largest magnitude that can be typed. */
  max: number;
  fractionDigitCount?: number;
  unit?: Measure['unit'];
  /** The letter that follows a bearing. */
  reference?: 'T' | '(C)';
  /** Values that differ by this much are equal. */
  period?: number;
  sides?: readonly [positive: AnswerSide, negative: AnswerSide];
}

const BEARING = { notation: 'bearing', max: 360, period: 360, reference: 'T' } as const;
const DISTANCE = { notation: 'decimal', max: 99_999, unit: 'mile' } as const;

export const ANSWER_FORMATS = {
  trueBearing: BEARING,
  azimuth: { ...BEARING, fractionDigitCount: 1 },
  compassBearing: { ...BEARING, reference: '(C)' },
  eastWest: { notation: 'angle', max: 180, fractionDigitCount: 1, sides: ['east', 'west'] },
  aspect: { notation: 'angle', max: 180, period: 360, sides: ['starboard', 'port'] },
  shortDistance: { ...DISTANCE, fractionDigitCount: 2 },
  distance: { ...DISTANCE, fractionDigitCount: 1 },
  longDistance: DISTANCE,
  northing: { ...DISTANCE, fractionDigitCount: 1, sides: ['north', 'south'] },
  easting: { ...DISTANCE, fractionDigitCount: 1, sides: ['east', 'west'] },
  intercept: { ...DISTANCE, fractionDigitCount: 1, sides: ['towards', 'away'] },
  speed: { notation: 'decimal', max: 99, fractionDigitCount: 1, unit: 'kn' },
  height: { notation: 'decimal', max: 999, fractionDigitCount: 1, unit: 'm' },
  duration: { notation: 'decimal', max: 999, unit: 'minute' },
  day: { notation: 'decimal', max: 31 },
  clock: { notation: 'clock', max: MINUTES_PER_DAY, period: MINUTES_PER_DAY },
  altitude: { notation: 'degreesMinutes', max: 90 },
  latitude: { notation: 'degreesMinutes', max: 90, sides: ['north', 'south'] },
  longitude: { notation: 'degreesMinutes', max: 180, period: 360, sides: ['east', 'west'] },
} as const satisfies Record<string, AnswerFormat>;

/** Rounds `value` to the precision at which `format` displays it. */
export function roundAnswer(
  value: number,
  { notation, fractionDigitCount = 0 }: AnswerFormat,
): number {
  return notation === 'degreesMinutes'
    ? roundDecimal(value * 60, 1) / 60
    : roundDecimal(value, fractionDigitCount);
}

/** Returns undefined for a format without sides, and for 0 and half a period, which have none. */
export function getAnswerSide(value: number, { sides, period = Infinity }: AnswerFormat) {
  return value % (period / 2) === 0 ? undefined : sides?.[value > 0 ? 0 : 1];
}

/** Formats without unit or side. A value that is finer than `format` keeps one more digit. */
export function formatAnswerMagnitude(value: number, format: AnswerFormat): string {
  const magnitude = Math.abs(value);
  const digitCount =
    (format.fractionDigitCount ?? 0) + Number(roundAnswer(value, format) !== value);
  switch (format.notation) {
    case 'decimal':
      return formatDecimal(magnitude, digitCount);
    case 'bearing':
      return formatBearing(value, digitCount === 0 ? 0 : 1);
    case 'angle':
      return `${formatDecimal(magnitude, digitCount)}°`;
    case 'degreesMinutes':
      return formatDegreesMinutes(magnitude);
    case 'clock':
      return formatClock(value);
  }
}
