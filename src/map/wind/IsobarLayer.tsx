import { useMemo } from 'react';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { loadSkia } from '../skia';
import {
  createIsobarScene,
  drawIsobarScene,
  ISOBAR_FONT_SIZE,
  type IsobarLayout,
} from './isobarScene';

/** Isobars with their values, and the highs and lows. */
export function IsobarLayer({ layout }: { layout: IsobarLayout }) {
  const { useFont } = loadSkia();
  const { skia, palette } = useMapContext();
  const font = useFont(
    require('../../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf'),
    ISOBAR_FONT_SIZE,
  );
  const scene = useMemo(
    () => font && createIsobarScene(skia, layout, { font, palette }),
    [font, layout, palette, skia],
  );
  return scene && <MapLayer scene={scene} drawScene={drawIsobarScene} />;
}
