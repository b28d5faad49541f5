import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import type { Point } from '../../../../../components/diagrams/polarGeometry';

export interface Placement extends Point {
  angleDeg?: number;
  scaleX?: number;
  scaleY?: number;
}

/** Saves the canvas, and moves its origin to `placement`. */
export function pushPlacement(canvas: SkCanvas, placement: Placement): void {
  'worklet';
  canvas.save();
  canvas.translate(placement.x, placement.y);
  canvas.rotate(placement.angleDeg ?? 0, 0, 0);
  canvas.scale(placement.scaleX ?? 1, placement.scaleY ?? 1);
}

export function drawPicture(canvas: SkCanvas, picture: SkPicture, placement: Placement): void {
  'worklet';
  pushPlacement(canvas, placement);
  canvas.drawPicture(picture);
  canvas.restore();
}
