import { useMemo } from 'react';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import {
  createIsobarScene,
  drawIsobarScene,
  ISOBAR_FONT_SIZE,
  type PressureChart,
} from './isobarScene';

/** Isobars, highs and lows. The isobars' values are among the map's labels. */
export function IsobarLayer({ segments, centers }: PressureChart) {
  const { useFont } = loadSkia();
  const { skia, palette, coarseViewport } = useMapContext();
  const font = useFont(
    require('../../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf'),
    ISOBAR_FONT_SIZE,
  );
  const scene = useMemo(
    () => font && createIsobarScene(skia, { segments, centers }, coarseViewport, { font, palette }),
    [centers, coarseViewport, font, palette, segments, skia],
  );
  return scene && <MapLayer scene={scene} drawScene={drawIsobarScene} />;
}
