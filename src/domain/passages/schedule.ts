import type { Position } from '../geodesy/position';
import { HOUR_MS, MINUTE_MS } from '../time';
import { computeSailing, interpolateLeg, type Leg } from './legs';

/** Its times are offsets from the departure, so that one schedule serves any departure. */
export interface ScheduledLeg extends Leg {
  speedKn: number;
  /** After any stay at the leg's start. */
  startOffsetMs: number;
  endOffsetMs: number;
}

/** Each leg is sailed at `overrideSpeedKn`, or else at its own speed, or else at `defaultSpeedKn`. */
export function scheduleLegs(
  legs: readonly Leg[],
  defaultSpeedKn: number,
  overrideSpeedKn?: number,
): ScheduledLeg[] {
  let endOffsetMs = 0;
  return legs.map(({ start, end, courseDeg, distanceNm, startNm, endNm }, index) => {
    const speedKn = overrideSpeedKn ?? end.speedKn ?? defaultSpeedKn;
    const startOffsetMs = index === 0 ? 0 : endOffsetMs + (start.stayMs ?? 0);
    endOffsetMs = startOffsetMs + (distanceNm / speedKn) * HOUR_MS;
    return {
      start,
      end,
      courseDeg,
      distanceNm,
      startNm,
      endNm,
      speedKn,
      startOffsetMs,
      endOffsetMs,
    };
  });
}

export function roundToMinute(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns the time of arrival at the end of `leg`, a whole number of minutes after the departure. */
export function computeEtaMs(departAtMs: number, leg: ScheduledLeg | undefined): number {
  return departAtMs + roundToMinute(leg?.endOffsetMs ?? 0);
}

/** Returns where the schedule has the ship `offsetMs` after its departure, or null outside it. */
export function findScheduledPosition(
  legs: readonly ScheduledLeg[],
  offsetMs: number,
): { position: Position; courseDeg: number | null } | null {
  const leg = legs.find(({ endOffsetMs }) => offsetMs <= endOffsetMs);
  if (!leg || offsetMs < 0) return null;
  const sailedMs = Math.max(offsetMs - leg.startOffsetMs, 0);
  const position = interpolateLeg(leg, sailedMs / (leg.endOffsetMs - leg.startOffsetMs || 1));
  return { position, courseDeg: computeSailing(position, leg.end).courseDeg };
}
