import { SPACING } from '../../../../styles/metrics';
import type { SceneScale } from './sceneScale';

/** The height axis's labels take this share of `labelWidth`, with their margin. */
const HEIGHT_AXIS_FRACTION = 0.75;

export interface ScrollingLabel {
  kind: 'extreme' | 'tick';
  centerMs: number;
  width: number;
}

/** Tells whether all of `label` is on the screen, clear of the height axis and the time's badge. */
export function isLabelInView(label: ScrollingLabel, shownMs: number, scale: SceneScale): boolean {
  const { cursorX, unitsPerMs, labelWidth } = scale;
  const offset = (label.centerMs - shownMs) * unitsPerMs;
  const left = cursorX + offset - label.width / 2;
  if (left + label.width > scale.width) return false;
  if (label.kind === 'extreme') return left >= scale.left + labelWidth * HEIGHT_AXIS_FRACTION;
  return left >= 0 && Math.abs(offset) >= (label.width + labelWidth) / 2 + SPACING.xs;
}
