import type { SkPaint, SkPath } from '@shopify/react-native-skia';
import type { Viewport } from '../domain/map/viewport';
import { applyViewportTransform, type MapFrame } from './drawing';

/** Paths in the screen coordinates of `viewport`. They move and scale with the map. */
export interface PathScene {
  viewport: Viewport;
  shapes: { path: SkPath; paint: SkPaint }[];
}

export function drawPathScene(frame: MapFrame, { viewport, shapes }: PathScene): void {
  'worklet';
  applyViewportTransform(frame, viewport);
  for (const { path, paint } of shapes) frame.canvas.drawPath(path, paint);
}
