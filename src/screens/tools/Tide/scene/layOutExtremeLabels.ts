import { getItemAt } from '../../../../domain/arrays';
import { sliceCurve, type TideCurve } from '../../../../domain/tides/tideCurve';
import { joinDayCurves, type TideDay } from '../../../../domain/tides/tideDay';
import type { TideExtreme } from '../../../../domain/tides/tideExtremes';
import { containsTime } from '../../../../domain/timeZones';
import { SPACING } from '../../../../styles/metrics';
import { getViewRange, LABEL_GAP, type SceneScale } from './sceneScale';

const ALL_TIME = { startMs: -Infinity, endMs: Infinity };

export interface ExtremeLabel {
  extreme: TideExtreme;
  /** The time on which the label is centred. */
  centerMs: number;
  top: number;
}

function getLabelSpanMs({ labelWidth, unitsPerMs }: SceneScale): number {
  return (labelWidth + SPACING.xs) / unitsPerMs;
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

/** Moves the spaced `timesMs` between `minMs` and `maxMs`, and keeps them `spacingMs` apart. */
function clampTimes(timesMs: number[], spacingMs: number, minMs: number, maxMs: number): number[] {
  return timesMs.map((timeMs, index) =>
    Math.min(
      Math.max(timeMs, minMs + index * spacingMs),
      maxMs - (timesMs.length - 1 - index) * spacingMs,
    ),
  );
}

function createLabel(
  extreme: TideExtreme,
  centerMs: number,
  curve: TideCurve,
  scale: SceneScale,
): ExtremeLabel {
  const halfSpanMs = getLabelSpanMs(scale) / 2;
  const span = { startMs: centerMs - halfSpanMs, endMs: centerMs + halfSpanMs };
  const heightsM = [extreme.heightM, ...sliceCurve(curve, span).heightsM];
  const top =
    extreme.kind === 'high'
      ? scale.getY(Math.max(...heightsM)) - LABEL_GAP - scale.labelHeight
      : scale.getY(Math.min(...heightsM)) + LABEL_GAP;
  return { extreme, centerMs, top };
}

/**
 * Puts a label above each high water and below each low, clear of the curve and of the others. With
 * the cursor resting at `restingMs`, it labels the turns in view and keeps each label on the screen.
 */
export function layOutExtremeLabels(
  days: readonly TideDay[],
  scale: SceneScale,
  restingMs: number | null,
): ExtremeLabel[] {
  const curve = joinDayCurves(days);
  const spanMs = getLabelSpanMs(scale);
  const view = restingMs === null ? ALL_TIME : getViewRange(restingMs, scale);
  const minMs = view.startMs + scale.left / scale.unitsPerMs + spanMs / 2;
  const maxMs = view.endMs - (scale.width - scale.right) / scale.unitsPerMs - spanMs / 2;

  return (['high', 'low'] as const).flatMap(kind => {
    const extremes = days
      .flatMap(day => day.extremes)
      .filter(extreme => extreme.kind === kind && containsTime(view, extreme.timeMs));
    const timesMs = extremes.map(extreme => extreme.timeMs);
    return clampTimes(spreadTimes(timesMs, spanMs), spanMs, minMs, maxMs).map((centerMs, index) =>
      createLabel(getItemAt(extremes, index), centerMs, curve, scale),
    );
  });
}
