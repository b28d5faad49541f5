import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { createStrokePaint, type SkiaApi } from '../../../../components/diagrams/skia';
import { buildPath } from '../../../../map/drawing';

const MAX_SEGMENT_COUNT = 6;
const MIN_SEGMENT_LENGTH = 5;
const CORNER_RADIUS = 6;

/** Draws the swing track through `points`, oldest first. It fades with age. */
export function drawTrack(skia: SkiaApi, canvas: SkCanvas, points: Point[], color: string): void {
  const segmentLength = Math.max(MIN_SEGMENT_LENGTH, Math.ceil(points.length / MAX_SEGMENT_COUNT));
  const paint = createStrokePaint(skia, color, 1);
  paint.setPathEffect(skia.PathEffect.MakeCorner(CORNER_RADIUS));
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += segmentLength) {
    const segment = points.slice(startIndex, startIndex + segmentLength + 1);
    const recency = (startIndex + segment.length) / points.length;
    const path = buildPath(skia, builder => builder.addPoly(segment, false));
    paint.setAlphaf(0.14 + 0.81 * recency ** 3);
    paint.setStrokeWidth(1 + recency);
    canvas.drawPath(path, paint);
    path.dispose();
  }
}
