import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Point } from '../../../domain/map/mercator';
import type { Rect, Size } from '../../../domain/map/viewport';
import { RADIUS } from '../../../styles/metrics';

export const POLE_WIDTH = 2;
const MIN_POLE_LENGTH = 6;
const MAX_POLE_LENGTH = 44;
/** The pole starts at the edge of the position's marker. */
const MARKER_RADIUS = 9;
const CORNER_RADIUS = RADIUS.md;
/** A high's or a low's letter and its pressure lie within this of its point. */
const CENTER_EXTENT = 20;

export type PickerRects = Record<'flag' | 'pole', Rect>;

function coversCenter({ x, y, width, height }: Rect, center: Point): boolean {
  'worklet';
  return (
    Math.abs(x + width / 2 - center.x) < width / 2 + CENTER_EXTENT &&
    Math.abs(y + height / 2 - center.y) < height / 2 + CENTER_EXTENT
  );
}

/**
 * Lays out the flag above `anchor`, inside the map's `margins`. With too little clearance, the pole is
 * shortened, and then the flag moves below `anchor`. It changes sides to uncover the pressure `centers`.
 */
export function layOutPicker(
  anchor: Point,
  { width, height }: Size,
  mapSize: Size,
  margins: EdgeInsets,
  centers: readonly Point[],
): PickerRects {
  'worklet';
  const clearanceAbove = anchor.y - MARKER_RADIUS - height - margins.top;
  const clearanceBelow = mapSize.height - margins.bottom - anchor.y - MARKER_RADIUS - height;
  const maxFlagX = Math.max(margins.left, mapSize.width - margins.right - width);
  // The flag stays on its pole, so it leaves the view with its position.
  const minPoleFlagX = anchor.x + CORNER_RADIUS - width;
  const maxPoleFlagX = anchor.x - CORNER_RADIUS;
  const rightX = Math.max(minPoleFlagX, Math.min(maxFlagX, maxPoleFlagX));
  const leftX = Math.min(rightX, Math.max(margins.left, minPoleFlagX));

  function layOutSide(isAbove: boolean, x: number): PickerRects {
    const clearance = isAbove ? clearanceAbove : clearanceBelow;
    const poleLength = Math.max(MIN_POLE_LENGTH, Math.min(clearance, MAX_POLE_LENGTH));
    const poleY = isAbove ? anchor.y - MARKER_RADIUS - poleLength : anchor.y + MARKER_RADIUS;
    return {
      pole: { x: anchor.x - POLE_WIDTH / 2, y: poleY, width: POLE_WIDTH, height: poleLength },
      flag: { x, y: isAbove ? poleY - height : poleY + poleLength, width, height },
    };
  }

  const prefersAbove = clearanceAbove >= Math.min(MIN_POLE_LENGTH, clearanceBelow);
  const fitsBothSides = Math.min(clearanceAbove, clearanceBelow) >= MIN_POLE_LENGTH;
  for (const isAbove of fitsBothSides ? [true, false] : [prefersAbove]) {
    for (const x of [rightX, leftX]) {
      const rects = layOutSide(isAbove, x);
      if (!centers.some(center => coversCenter(rects.flag, center))) return rects;
    }
  }
  return layOutSide(prefersAbove, rightX);
}
