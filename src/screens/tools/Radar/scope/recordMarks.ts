import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import {
  PAINT_STYLE_STROKE,
  recordPicture,
  STROKE_JOIN_ROUND,
  type SkiaApi,
} from '../../../../components/diagrams/skia';
import type { RadarColors } from '../../../../styles/radarColors';
import { STALE_OPACITY } from '../targetStyles';
import { buildTargetLayers, type TargetLayer } from './buildTargetLayers';
import type { PackedTargets } from './packTargets';
import type { ScopeView } from './scopeView';

const SYMBOL_STROKE_WIDTH = 1.4;

export interface MarkScene {
  /** All that lies below the targets. */
  underlay: SkPicture;
  targets: PackedTargets;
  view: ScopeView;
  vectorMinutes: number;
  colors: RadarColors;
}

function drawLayer(skia: SkiaApi, canvas: SkCanvas, layer: TargetLayer, color: string): void {
  'worklet';
  const fillPaint = skia.Paint();
  fillPaint.setColor(skia.Color(color));
  const strokePaint = fillPaint.copy();
  strokePaint.setStyle(PAINT_STYLE_STROKE);
  strokePaint.setStrokeWidth(SYMBOL_STROKE_WIDTH);
  strokePaint.setStrokeJoin(STROKE_JOIN_ROUND);
  if (layer.isStale) strokePaint.setAlphaf(STALE_OPACITY);
  const drawPath = (pathData: string, isFilled: boolean) => {
    const path = pathData === '' ? null : skia.Path.MakeFromSVGString(pathData);
    if (!path) return;
    if (isFilled) canvas.drawPath(path, fillPaint);
    canvas.drawPath(path, strokePaint);
    path.dispose();
  };
  drawPath(layer.outlines, false);
  drawPath(layer.vessels, !layer.isStale);
}

export function recordMarks(skia: SkiaApi, scene: MarkScene | null): SkPicture {
  'worklet';
  return recordPicture(skia, canvas => {
    if (!scene) return;
    canvas.drawPicture(scene.underlay);
    for (const layer of buildTargetLayers(scene.targets, scene.view, scene.vectorMinutes)) {
      drawLayer(skia, canvas, layer, scene.colors[layer.colorName]);
    }
  });
}
