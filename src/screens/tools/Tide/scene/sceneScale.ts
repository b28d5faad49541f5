import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { createRange } from '../../../../domain/arrays';
import { toRadians } from '../../../../domain/geodesy/angles';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { DAY_MS } from '../../../../domain/time';
import type { TimeRange } from '../../../../domain/timeZones';
import { SPACING } from '../../../../styles/metrics';

/** The days predicted on each side of the week. */
export const SCENE_DAY_COUNTS = { before: 1, after: 2 };
export const LABEL_GAP = 9;
export const BADGE_HEIGHT = 32;
/** Each tile runs on beneath the next, so that no seam shows between them. */
export const TILE_OVERLAP_WIDTH = 1;

const AXIS_HEIGHT = 40;
const LABEL_SIZE = { width: 58, height: 36 };
/** The height's badge, as a multiple of a label's width, which follows the text size. */
const BADGE_WIDTH_RATIO = 1.6;
const CURSOR_WIDTH_FRACTION = 0.28;
const DAY_WIDTH_FRACTION = 0.9;
/** The rest of the plot is sky. */
const MAX_CURVE_HEIGHT_FRACTION = 0.5;
const MIN_CURVE_HEIGHT = 40;
const TICK_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10];
const MIN_TICK_SPACING = 42;

interface SceneScaleInput {
  area: PictureArea;
  days: readonly TideDay[];
  headlineHeight: number;
  labelScale: number;
}

/** Maps time and height to points. The height axis covers all of `days`, and the datum. */
export function createSceneScale({ area, days, headlineHeight, labelScale }: SceneScaleInput) {
  const { width, height, insets } = area;
  const labelWidth = LABEL_SIZE.width * labelScale;
  const labelHeight = LABEL_SIZE.height * labelScale;
  const lowestM = Math.min(...days.map(day => day.minHeightM));
  const minM = Math.min(0, lowestM);
  const maxM = Math.max(0, ...days.map(day => day.maxHeightM));
  const top = insets.top + headlineHeight;
  const axisY = height - insets.bottom - AXIS_HEIGHT;
  const labelRowHeight = labelHeight + LABEL_GAP + SPACING.xs;
  const waterHeight = Math.max(
    MIN_CURVE_HEIGHT + labelRowHeight,
    Math.min(
      (axisY - top) * MAX_CURVE_HEIGHT_FRACTION + labelRowHeight,
      axisY - top - BADGE_HEIGHT - labelRowHeight,
    ),
  );
  // Both the datum and the label of the lowest water stay above the time axis.
  const unitsPerM = Math.min(
    waterHeight / (maxM - minM),
    (waterHeight - labelRowHeight) / (maxM - lowestM),
  );
  const crestY = axisY - waterHeight;
  const skyHeight = Math.max(SPACING.xl, crestY - top - BADGE_HEIGHT - SPACING.lg);
  return {
    width,
    height,
    top,
    left: insets.left,
    right: width - insets.right,
    crestY,
    axisY,
    labelWidth,
    labelHeight,
    minM,
    maxM,
    unitsPerM,
    unitsPerMs: (width * DAY_WIDTH_FRACTION) / DAY_MS,
    cursorX: insets.left + width * CURSOR_WIDTH_FRACTION,
    getY: (heightM: number) => crestY + (maxM - heightM) * unitsPerM,
    /** The horizon is at the highest water, and the zenith just below the cursor's badge. */
    getSkyY: (altitudeDeg: number) => crestY - skyHeight * Math.sin(toRadians(altitudeDeg)),
  };
}

export type SceneScale = ReturnType<typeof createSceneScale>;

/** Returns the times across the screen with the cursor at `cursorMs`. */
export function getViewRange(cursorMs: number, scale: SceneScale): TimeRange {
  const startMs = cursorMs - scale.cursorX / scale.unitsPerMs;
  return { startMs, endMs: startMs + scale.width / scale.unitsPerMs };
}

/** The scene is drawn in tiles as wide as the screen. Tile 0 fills it with the cursor at `anchorMs`. */
export function getTileRange(tileIndex: number, anchorMs: number, scale: SceneScale): TimeRange {
  return getViewRange(anchorMs + (tileIndex * scale.width) / scale.unitsPerMs, scale);
}

/** Returns the first and last tile that can be in view while the cursor is within `cursorRange`. */
export function findTilesInView(cursorRange: TimeRange, anchorMs: number, scale: SceneScale) {
  const countTiles = (timeMs: number) => ((timeMs - anchorMs) * scale.unitsPerMs) / scale.width;
  return {
    firstIndex: Math.floor(countTiles(cursorRange.startMs)),
    lastIndex: Math.ceil(countTiles(cursorRange.endMs)),
  };
}

export function listDaysInRange(days: readonly TideDay[], range: TimeRange): TideDay[] {
  return days.filter(day => day.endMs > range.startMs && day.startMs < range.endMs);
}

/** Tells whether a label of the time axis is all on the screen, and clear of the cursor's badge. */
export function isTickClear(
  { centerMs, width }: { centerMs: number; width: number },
  cursorMs: number,
  { cursorX, unitsPerMs, labelWidth, left, right }: SceneScale,
): boolean {
  const x = cursorX + (centerMs - cursorMs) * unitsPerMs;
  const isClearOfBadge = Math.abs(x - cursorX) >= (width + labelWidth) / 2 + SPACING.xs;
  return isClearOfBadge && x - width / 2 >= left && x + width / 2 <= right;
}

/** Tells whether a mark at the top of the sky is clear of the height's badge. */
export function isSkyMarkClear(
  { centerMs, width }: { centerMs: number; width: number },
  cursorMs: number,
  { unitsPerMs, labelWidth }: SceneScale,
): boolean {
  return Math.abs(centerMs - cursorMs) * unitsPerMs >= (width + labelWidth * BADGE_WIDTH_RATIO) / 2;
}

/** Returns heights that are round in the user's unit, and the precision that all their labels share. */
export function listHeightTicks({ minM, maxM, unitsPerM }: SceneScale, displayUnitsPerM: number) {
  const minStep = (MIN_TICK_SPACING / unitsPerM) * displayUnitsPerM;
  const step = TICK_STEPS.find(candidate => candidate >= minStep) ?? Math.ceil(minStep);
  const stepM = step / displayUnitsPerM;
  const firstIndex = Math.ceil(minM / stepM);
  return {
    heightsM: createRange(Math.floor(maxM / stepM) - firstIndex + 1).map(
      index => (firstIndex + index) * stepM,
    ),
    fractionDigitCount: Number.isInteger(step) ? 0 : 1,
  };
}
