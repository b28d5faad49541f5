import type { SkPicture } from '@shopify/react-native-skia';
import { buildCirclePath, type Point } from '../../../../components/diagrams/polarGeometry';
import { drawGroupShape } from '../../../../components/diagrams/recordShapes';
import {
  CLIP_OP_INTERSECT,
  createStrokePaint,
  recordPicture,
  type SkiaApi,
} from '../../../../components/diagrams/skia';
import { buildGradientBand } from '../../../../components/diagrams/vectorShape';
import { getItemAt } from '../../../../domain/arrays';
import { buildPath } from '../../../../map/drawing';
import type { Colors } from '../../../../styles/colors';

interface Trace {
  /** The unbroken parts of the line. */
  runs: Point[][];
  /** The latest sample, at the end of the time axis. */
  endPoint: Point;
  radiusY: number;
  peakY: number;
  baselineY: number;
}

/** Records the line with the area below it, the alarm radius and the latest sample. */
export function recordTrace(skia: SkiaApi, trace: Trace, colors: Colors): SkPicture {
  const { runs, endPoint, radiusY, peakY, baselineY } = trace;
  const color = colors.headerHighlight;
  const line = buildPath(skia, builder => runs.forEach(points => builder.addPoly(points, false)));
  const area = buildPath(skia, builder =>
    runs.forEach(points => {
      builder.addPoly(points, false).lineTo(getItemAt(points, points.length - 1).x, baselineY);
      builder.lineTo(getItemAt(points, 0).x, baselineY).close();
    }),
  );
  const areaBox = { y: peakY, width: endPoint.x, height: baselineY - peakY };
  const areaFill = buildGradientBand(
    'area',
    areaBox,
    [0.3, 0].map(opacity => ({ color, opacity })),
  );
  const radiusLine = {
    d: `M0 ${radiusY}H${endPoint.x}`,
    stroke: colors.success,
    strokeDasharray: [4, 3],
  };
  const endDot = {
    d: buildCirclePath(endPoint, 4),
    fill: colors.accent,
    stroke: colors.text,
    strokeWidth: 1.5,
  };

  return recordPicture(skia, canvas => {
    canvas.save();
    canvas.clipPath(area, CLIP_OP_INTERSECT, true);
    drawGroupShape(skia, canvas, { shapes: [areaFill] });
    canvas.restore();
    drawGroupShape(skia, canvas, { shapes: [radiusLine] });
    canvas.drawPath(line, createStrokePaint(skia, color, 1.5));
    drawGroupShape(skia, canvas, { shapes: [endDot] });
  });
}
