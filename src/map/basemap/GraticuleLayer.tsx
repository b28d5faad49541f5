import { useMemo } from 'react';
import { createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import { computeGraticule } from '../../domain/map/graticule';
import { projectPosition, unprojectPoint } from '../../domain/map/mercator';
import { toScreenPoint, type Viewport } from '../../domain/map/viewport';
import type { MapPalette } from '../../styles/mapColors';
import type { MapFrame } from '../drawing';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import type { MapLabel } from './mapLabel';

const LINE_WIDTH = 0.75;
const LINE_OPACITY = 0.3;

/** Returns one label for each line that `GraticuleLayer` draws. Pass them to the map. */
export function listGraticuleLabels(viewport: Viewport): MapLabel[] {
  const center = unprojectPoint(viewport);
  const { parallels, meridians } = computeGraticule(viewport);
  return [
    ...parallels.map(({ angleDeg, text }): MapLabel => ({
      ...center,
      lat: angleDeg,
      text,
      kind: 'parallel',
    })),
    ...meridians.map(({ angleDeg, text }): MapLabel => ({
      ...center,
      lon: angleDeg,
      text,
      kind: 'meridian',
    })),
  ];
}

function createGraticuleScene(skia: SkiaApi, viewport: Viewport, palette: MapPalette) {
  const paint = createStrokePaint(skia, palette.waterLabel ?? palette.label, LINE_WIDTH);
  paint.setAlphaf(LINE_OPACITY);
  const lines = listGraticuleLabels(viewport).map(label => ({
    point: projectPosition(label),
    isParallel: label.kind === 'parallel',
  }));
  return { lines, paint };
}

function drawGraticuleScene(
  { canvas, viewport }: MapFrame,
  { lines, paint }: ReturnType<typeof createGraticuleScene>,
): void {
  'worklet';
  for (const { point, isParallel } of lines) {
    const { x, y } = toScreenPoint(viewport, point);
    if (isParallel) canvas.drawLine(0, y, viewport.width, y, paint);
    else canvas.drawLine(x, 0, x, viewport.height, paint);
  }
}

export function GraticuleLayer() {
  const { skia, palette, coarseViewport } = useMapContext();
  const scene = useMemo(
    () => createGraticuleScene(skia, coarseViewport, palette),
    [coarseViewport, palette, skia],
  );
  useMapLayer('graticule', scene, drawGraticuleScene);
  return null;
}
