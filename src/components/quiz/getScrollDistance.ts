import { SPACING } from '../../styles/metrics';

export interface VerticalSpan {
  top: number;
  bottom: number;
}

const MAX_MARGIN = SPACING.sm;

function getHeight({ top, bottom }: VerticalSpan): number {
  return bottom - top;
}

/**
 * Returns the scroll distance that brings both spans into `viewport`, or `primary` alone if both do
 * not fit. It is 0 if they are in view. Of a span taller than `viewport`, the top is shown.
 */
export function getScrollDistance(
  viewport: VerticalSpan,
  primary: VerticalSpan,
  secondary: VerticalSpan,
): number {
  const union = {
    top: Math.min(primary.top, secondary.top),
    bottom: Math.max(primary.bottom, secondary.bottom),
  };
  const target = getHeight(union) <= getHeight(viewport) ? union : primary;
  const spareHeight = getHeight(viewport) - getHeight(target);
  if (spareHeight < 0) return target.top - viewport.top;
  const margin = Math.min(MAX_MARGIN, spareHeight / 2);
  if (target.top < viewport.top) return target.top - viewport.top - margin;
  return target.bottom > viewport.bottom ? target.bottom - viewport.bottom + margin : 0;
}
