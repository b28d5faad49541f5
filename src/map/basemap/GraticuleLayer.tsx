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
  const { parallels, meridians } = computeGraticule(viewport);
  return {
    parallelYs: Float64Array.from(
      parallels,
      ({ angleDeg }) => projectPosition({ lat: angleDeg, lon: 0 }).y,
    ),
    meridianXs: Float64Array.from(
      meridians,
      ({ angleDeg }) => projectPosition({ lat: 0, lon: angleDeg }).x,
    ),
    paint,
  };
}

function drawGraticuleScene(
  { canvas, viewport }: MapFrame,
  { parallelYs, meridianXs, paint }: ReturnType<typeof createGraticuleScene>,
): void {
  'worklet';
  for (const parallelY of parallelYs) {
    const { y } = toScreenPoint(viewport, { x: 0, y: parallelY });
    canvas.drawLine(0, y, viewport.width, y, paint);
  }
  for (const meridianX of meridianXs) {
    const { x } = toScreenPoint(viewport, { x: meridianX, y: 0 });
    canvas.drawLine(x, 0, x, viewport.height, paint);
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
