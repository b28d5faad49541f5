import type { WeatherGrid } from '../../../domain/weather/weatherGrid';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useMapContext } from '../../../map/MapContext';
import { BarbLayer } from '../../../map/wind/BarbLayer';
import type { FlowSymbol } from '../../../map/wind/barbScene';
import { FieldLayer } from '../../../map/wind/FieldLayer';
import { ParticleLayer } from '../../../map/wind/ParticleLayer';
import { getWeatherRaster } from './getWeatherRaster';
import { PLAYBACK_STEP_MS, useShownTime, type Playhead } from './playhead';

interface WeatherLayersProps {
  grids: readonly WeatherGrid[];
  layer: WeatherLayer;
  playhead: Playhead;
  /** How the direction is drawn. */
  motion: 'trails' | FlowSymbol;
  isActive: boolean;
}

/** The colours and the flow of `layer` at the shown hour. */
export function WeatherLayers({ grids, layer, playhead, motion, isActive }: WeatherLayersProps) {
  const { coarseViewport } = useMapContext();
  const raster = getWeatherRaster(grids, coarseViewport, layer, useShownTime(playhead));
  return (
    <>
      <FieldLayer raster={raster} layer={layer} fadeMs={PLAYBACK_STEP_MS} />
      {motion === 'trails' ? (
        <ParticleLayer raster={raster} isRunning={isActive} />
      ) : (
        layer !== 'pressure' && <BarbLayer raster={raster} symbol={motion} />
      )}
    </>
  );
}
