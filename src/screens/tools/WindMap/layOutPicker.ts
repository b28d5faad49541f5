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

export type PickerRects = Record<'flag' | 'pole', Rect>;

/**
 * Lays out the flag above `anchor`, inside the map's `margins`. With too little clearance, the pole is
 * shortened, and then the flag moves below `anchor`.
 */
export function layOutPicker(
  anchor: Point,
  { width, height }: Size,
  mapSize: Size,
  margins: EdgeInsets,
): PickerRects {
  'worklet';
  const clearanceAbove = anchor.y - MARKER_RADIUS - height - margins.top;
  const clearanceBelow = mapSize.height - margins.bottom - anchor.y - MARKER_RADIUS - height;
  const isAbove = clearanceAbove >= Math.min(MIN_POLE_LENGTH, clearanceBelow);
  const clearance = isAbove ? clearanceAbove : clearanceBelow;
  const poleLength = Math.max(MIN_POLE_LENGTH, Math.min(clearance, MAX_POLE_LENGTH));
  const poleY = isAbove ? anchor.y - MARKER_RADIUS - poleLength : anchor.y + MARKER_RADIUS;
  const maxFlagX = Math.max(margins.left, mapSize.width - margins.right - width);
  return {
    pole: { x: anchor.x - POLE_WIDTH / 2, y: poleY, width: POLE_WIDTH, height: poleLength },
    flag: {
      // The flag stays on its pole, so it leaves the view with its position.
      x: Math.max(anchor.x + CORNER_RADIUS - width, Math.min(maxFlagX, anchor.x - CORNER_RADIUS)),
      y: isAbove ? poleY - height : poleY + poleLength,
      width,
      height,
    },
  };
}
