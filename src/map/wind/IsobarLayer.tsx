import { useMemo } from 'react';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import {
  createIsobarScene,
  drawIsobarScene,
  ISOBAR_FONT_SIZE,
  type PressureChart,
} from './isobarScene';

/** Isobars, highs and lows. The isobars' values are among the map's labels. */
export function IsobarLayer({ segments, centers }: PressureChart) {
  const { skia, fonts, palette, coarseViewport } = useMapContext();
  const font = useMemo(() => fonts && skia.Font(fonts.semibold, ISOBAR_FONT_SIZE), [fonts, skia]);
  const scene = useMemo(
    () => font && createIsobarScene(skia, { segments, centers }, coarseViewport, { font, palette }),
    [centers, coarseViewport, font, palette, segments, skia],
  );
  useMapLayer('isobars', scene, drawIsobarScene);
  return null;
}
