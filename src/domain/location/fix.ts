import { positionSchema, type Position } from '../geodesy/position';
import { convertUnits } from '../units/convertUnits';

/** Below this speed a receiver's course is mostly position noise. */
const MIN_SPEED_FOR_COURSE_KN = 0.5;

export interface Fix extends Position {
  accuracyM: number;
  /** Null when unknown. */
  sogKn: number | null;
  /** Null when unknown. */
  cogDeg: number | null;
  /** The time of receipt by the device's clock, which can differ from satellite time. */
  timeMs: number;
}

/** A platform's reading in degrees, metres and m/s. A negative measurement is unknown. */
interface ReceiverReading {
  latitude: number;
  longitude: number;
  accuracy: number;
  speed: number | null;
  heading: number | null;
}

function isKnown(measurement: number | null): measurement is number {
  return measurement !== null && measurement >= 0;
}

export function discardUnreliableCourse(
  cogDeg: number | null,
  sogKn: number | null,
): number | null {
  return sogKn !== null && sogKn >= MIN_SPEED_FOR_COURSE_KN ? cogDeg : null;
}

/** Returns null if `reading` has no valid position. */
export function createFix(reading: ReceiverReading, timeMs: number): Fix | null {
  const { latitude, longitude, accuracy, speed, heading } = reading;
  const position = positionSchema.safeParse({ lat: latitude, lon: longitude }).data;
  if (!position || !isKnown(accuracy)) return null;
  const sogKn = isKnown(speed) ? convertUnits('speed', speed, 'mps', 'kn') : null;
  const cogDeg = isKnown(heading) ? discardUnreliableCourse(heading, sogKn) : null;
  return { ...position, accuracyM: accuracy, sogKn, cogDeg, timeMs };
}
