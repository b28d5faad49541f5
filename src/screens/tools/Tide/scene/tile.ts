import { weakMapMemoize } from '@reduxjs/toolkit';
import { computeSkyOutline } from '../../../../domain/celestial/skyOutline';
import type { Port } from '../../../../domain/tides/port';
import type { TideDay } from '../../../../domain/tides/tideDay';
import type { TimeRange } from '../../../../domain/timeZones';
import type { SceneScale } from './sceneScale';

/** The part of `days` that lies in `range`, drawn as wide as the screen. */
export interface SceneTile {
  port: Port;
  days: readonly TideDay[];
  range: TimeRange;
  scale: SceneScale;
}

/** Several tiles and the cursor draw each day's sky. */
export const getSkyOutline = weakMapMemoize(computeSkyOutline);

export function getTileX(timeMs: number, { range, scale }: SceneTile): number {
  return (timeMs - range.startMs) * scale.unitsPerMs;
}
