import { SPACING } from '../../../../styles/metrics';
import type { SceneScale } from './sceneScale';

/** The height axis's labels take this share of `labelWidth`, with their margin. */
const HEIGHT_AXIS_FRACTION = 0.75;
/** The padding beside a label's text, as a share of its width. It may leave the screen. */
const PADDING_FRACTION = 0.1;

export interface ScrollingLabel {
  centerMs: number;
  width: number;
  /** The fixed label that is level with this one. */
  obstacle: 'heightAxis' | 'timeBadge' | null;
}

/** Tells whether all the text of `label` is on the screen and clear of its obstacle. */
export function isLabelInView(label: ScrollingLabel, shownMs: number, scale: SceneScale): boolean {
  const { cursorX, unitsPerMs, labelWidth } = scale;
  const { centerMs, width, obstacle } = label;
  const offset = (centerMs - shownMs) * unitsPerMs;
  const left = cursorX + offset - width / 2;
  const minLeft = scale.left + (obstacle === 'heightAxis' ? labelWidth * HEIGHT_AXIS_FRACTION : 0);
  const minDistance = obstacle === 'timeBadge' ? (width + labelWidth) / 2 + SPACING.xs : 0;
  const textRight = left + width * (1 - PADDING_FRACTION);
  return left >= minLeft && textRight <= scale.width && Math.abs(offset) >= minDistance;
}
