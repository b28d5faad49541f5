import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { createRange } from '../../../../domain/arrays';
import { toRadians } from '../../../../domain/geodesy/angles';
import type { TideDay } from '../../../../domain/tides/tideDay';
import { DAY_MS } from '../../../../domain/time';
import { SPACING } from '../../../../styles/metrics';

/** The days drawn on each side of the cursor's. */
export const SCENE_DAY_COUNTS = { before: 1, after: 2 };
export const LABEL_GAP = 9;
export const BADGE_HEIGHT = 32;

const AXIS_HEIGHT = 40;
const LABEL_SIZE = { width: 58, height: 36 };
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

export function getDaysAround(dayIndex: number) {
  return {
    firstIndex: dayIndex - SCENE_DAY_COUNTS.before,
    lastIndex: dayIndex + SCENE_DAY_COUNTS.after,
  };
}

/** Returns the first and last of `days` that are on the screen with the cursor at `shownMs`. */
export function findDaysInView(days: readonly TideDay[], shownMs: number, scale: SceneScale) {
  const getTimeMs = (x: number) => shownMs + (x - scale.cursorX) / scale.unitsPerMs;
  return {
    firstIndex: days.findIndex(day => day.endMs > getTimeMs(0)),
    lastIndex: days.findIndex(day => day.endMs > getTimeMs(scale.width)),
  };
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
