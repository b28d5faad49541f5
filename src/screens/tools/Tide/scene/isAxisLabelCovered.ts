import { sliceCurve } from '../../../../domain/tides/tideCurve';
import { joinDayCurves, type TideDay } from '../../../../domain/tides/tideDay';
import { SPACING } from '../../../../styles/metrics';
import type { ExtremeLabel } from './layOutExtremeLabels';
import { getViewRange, type SceneScale } from './sceneScale';

export interface AxisSurroundings {
  scale: SceneScale;
  days: readonly TideDay[];
  extremeLabels: readonly ExtremeLabel[];
  /** Null during a scroll. */
  restingMs: number | null;
}

/** Tells whether the curve or a turn's label rests on a label of the height axis, `width` wide with its margin. */
export function isAxisLabelCovered(
  { bottomY, width }: { bottomY: number; width: number },
  { scale, days, extremeLabels, restingMs }: AxisSurroundings,
): boolean {
  if (restingMs === null) return false;
  const { left, labelWidth, labelHeight, unitsPerMs, getY } = scale;
  const startMs = getViewRange(restingMs, scale).startMs + left / unitsPerMs;
  const endMs = startMs + width / unitsPerMs;
  const overlapsLabel = (ys: number[]) =>
    bottomY > Math.min(...ys) && bottomY - labelHeight / 2 < Math.max(...ys);
  return (
    overlapsLabel(sliceCurve(joinDayCurves(days), { startMs, endMs }).heightsM.map(getY)) ||
    extremeLabels.some(
      ({ extreme, centerMs, top }) =>
        centerMs - (labelWidth / 2 + SPACING.sm) / unitsPerMs < endMs &&
        overlapsLabel([top - SPACING.xs, top + labelHeight + SPACING.xs, getY(extreme.heightM)]),
    )
  );
}
