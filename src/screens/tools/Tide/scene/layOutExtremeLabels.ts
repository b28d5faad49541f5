import { getItemAt } from '../../../../domain/arrays';
import { sliceCurve } from '../../../../domain/tides/tideCurve';
import { joinDayCurves, type TideDay } from '../../../../domain/tides/tideDay';
import type { TideExtreme } from '../../../../domain/tides/tideExtremes';
import { SPACING } from '../../../../styles/metrics';
import { LABEL_GAP, type SceneScale } from './sceneScale';

export interface ExtremeLabel {
  extreme: TideExtreme;
  /** The time on which the label is centred. */
  centerMs: number;
  top: number;
}

/** Moves the ascending `timesMs` apart, until each is `spacingMs` from the next. */
function spreadTimes(timesMs: readonly number[], spacingMs: number): number[] {
  let previousMs = -Infinity;
  return timesMs.map((timeMs, index) => {
    const overlapMs = Math.max(0, timeMs + spacingMs - (timesMs[index + 1] ?? Infinity));
    previousMs = Math.max(timeMs - overlapMs / 2, previousMs + spacingMs);
    return previousMs;
  });
}

/** Puts a label above each high water and below each low, clear of the curve and of the others. */
export function layOutExtremeLabels(days: readonly TideDay[], scale: SceneScale): ExtremeLabel[] {
  const curve = joinDayCurves(days);
  const spanMs = (scale.labelWidth + SPACING.xs) / scale.unitsPerMs;

  return (['high', 'low'] as const).flatMap(kind => {
    const extremes = days.flatMap(day => day.extremes).filter(extreme => extreme.kind === kind);
    const timesMs = extremes.map(extreme => extreme.timeMs);
    return spreadTimes(timesMs, spanMs).map((centerMs, index) => {
      const extreme = getItemAt(extremes, index);
      const span = { startMs: centerMs - spanMs / 2, endMs: centerMs + spanMs / 2 };
      const heightsM = [extreme.heightM, ...sliceCurve(curve, span).heightsM];
      const top =
        kind === 'high'
          ? scale.getY(Math.max(...heightsM)) - LABEL_GAP - scale.labelHeight
          : scale.getY(Math.min(...heightsM)) + LABEL_GAP;
      return { extreme, centerMs, top };
    });
  });
}
