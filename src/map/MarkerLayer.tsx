import { useMemo } from 'react';
import { createFillPaint, createStrokePaint, type SkiaApi } from '../components/diagrams/skia';
import type { Position } from '../domain/geodesy/position';
import { projectPosition } from '../domain/map/mercator';
import { toScreenPoint } from '../domain/map/viewport';
import type { MapPalette } from '../styles/mapColors';
import type { MapFrame } from './drawing';
import { useMapContext } from './MapContext';
import { useMapLayer } from './useMapLayer';

/** A dot for the user's position, or a ring around a selected one. */
type MarkerKind = 'ownPosition' | 'selection';

const GLOW_OPACITY = 0.3;

function createMarkerScene(
  skia: SkiaApi,
  position: Position,
  kind: MarkerKind,
  palette: MapPalette,
) {
  const glowPaint = createFillPaint(skia, palette.ownPosition);
  glowPaint.setAlphaf(GLOW_OPACITY);
  const circles =
    kind === 'ownPosition'
      ? [
          { radius: 16, paint: glowPaint },
          { radius: 8, paint: createFillPaint(skia, palette.halo) },
          { radius: 6, paint: createFillPaint(skia, palette.ownPosition) },
        ]
      : [
          { radius: 11, paint: createStrokePaint(skia, palette.halo, 5) },
          { radius: 11, paint: createStrokePaint(skia, palette.label, 2.5) },
          { radius: 2, paint: createFillPaint(skia, palette.label) },
        ];
  return { point: projectPosition(position), circles };
}

function drawMarkerScene(
  { canvas, viewport }: MapFrame,
  scene: ReturnType<typeof createMarkerScene>,
): void {
  'worklet';
  const { x, y } = toScreenPoint(viewport, scene.point);
  for (const { radius, paint } of scene.circles) canvas.drawCircle(x, y, radius, paint);
}

interface MarkerLayerProps {
  kind: MarkerKind;
  position: Position;
}

export function MarkerLayer({ kind, position: { lat, lon } }: MarkerLayerProps) {
  const { skia, palette } = useMapContext();
  const scene = useMemo(
    () => createMarkerScene(skia, { lat, lon }, kind, palette),
    [kind, lat, lon, palette, skia],
  );
  useMapLayer(kind, scene, drawMarkerScene);
  return null;
}
