import { useMemo } from 'react';
import type { WindRaster } from '../../domain/wind/windRaster';
import { useTheme } from '../../styles/theme';
import { WIND_COLOR_SCALES } from '../../styles/windColors';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
import { createColorTable, createSpeedScene, drawSpeedScene } from './speedScene';

export function SpeedLayer({ raster }: { raster: WindRaster }) {
  const { skia } = useMapContext();
  const stops = WIND_COLOR_SCALES[useTheme().name];
  const colorTable = useMemo(() => createColorTable(skia, stops), [skia, stops]);
  const scene = useMemo(
    () => createSpeedScene(skia, raster, colorTable),
    [colorTable, raster, skia],
  );
  return <MapLayer scene={scene} drawScene={drawSpeedScene} />;
}
