import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import type { Position } from '../../../domain/geodesy/position';
import { sampleForecast } from '../../../domain/weather/sampleForecast';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import type { Weather } from '../../../hooks/feeds/useWeather';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { BarbLayer } from '../../../map/wind/BarbLayer';
import { FieldLayer } from '../../../map/wind/FieldLayer';
import { IsobarLayer } from '../../../map/wind/IsobarLayer';
import { layOutIsobars } from '../../../map/wind/isobarScene';
import { ParticleLayer } from '../../../map/wind/ParticleLayer';
import { WEATHER_MAP_PALETTES } from '../../../styles/weatherColors';
import { LocatedMap } from '../../shared/map/LocatedMap';
import type { LocatedCamera } from '../../shared/map/useLocatedCamera';
import { LayerLegend } from './LayerLegend';
import { LayerSwitch } from './LayerSwitch';
import { MapOptionsSheet, type MapOptions } from './MapOptionsSheet';
import { Picker } from './Picker';
import { TimelinePanel } from './TimelinePanel';
import { PLAYBACK_STEP_MS, useTimeline } from './useTimeline';
import { useWeatherRaster } from './useWeatherRaster';

interface WindMapProps extends LocatedCamera {
  title: string;
  weather: Weather;
}

export function WindMap({ title, weather, own, camera }: WindMapProps) {
  const { t } = useTranslation('wind');
  const isActive = useIsScreenActive();
  const isMotionReduced = useIsMotionReduced();
  const [layer, setLayer] = useState<WeatherLayer>('wind');
  const [options, setOptions] = useState<MapOptions>({ hasTrails: true, passageId: null });
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [selection, setSelection] = useState<Position | null>(null);
  const timeline = useTimeline(weather);
  const { timeMs } = timeline;
  const { coarseViewport } = camera;

  const raster = useWeatherRaster(weather.grids, coarseViewport, layer, timeMs);
  const isobars = useMemo(
    () =>
      layer === 'pressure' && raster && coarseViewport
        ? layOutIsobars(raster, coarseViewport)
        : null,
    [coarseViewport, layer, raster],
  );
  const position = selection ?? own.position;
  const forecast = useMemo(
    () => (position ? sampleForecast(weather, position) : undefined),
    [position, weather],
  );
  const hasTrails = options.hasTrails && !isMotionReduced;
  const symbol = layer === 'waves' ? 'arrow' : 'barb';
  const hasSymbols = !hasTrails && layer !== 'pressure';
  const motion = hasTrails ? 'trails' : symbol;

  return (
    <>
      <LocatedMap
        title={title}
        own={own}
        camera={camera}
        description={t(`description.${layer === 'pressure' ? layer : motion}`, {
          layer: t(`layer.${layer}`),
        })}
        palettes={WEATHER_MAP_PALETTES}
        selection={selection}
        onSelect={setSelection}
        underlay={
          raster && (
            <>
              <FieldLayer raster={raster} layer={layer} fadeMs={PLAYBACK_STEP_MS} />
              {hasTrails && <ParticleLayer raster={raster} isRunning={isActive} />}
              {hasSymbols && <BarbLayer raster={raster} symbol={symbol} />}
            </>
          )
        }
        toolbar={<LayerSwitch layer={layer} onChange={setLayer} />}
        legend={<LayerLegend layer={layer} />}
        renderCallout={insets =>
          position && (
            <Picker
              {...{ position, forecast, layer, timeMs, insets }}
              viewport={camera.viewport}
              onPress={() => setSelection(selection ? null : position)}
            />
          )
        }
        buttons={
          <RoundButton
            icon="layers-outline"
            label={t('options')}
            onPress={() => setAreOptionsVisible(true)}
          />
        }
        panel={
          <TimelinePanel
            {...{ weather, timeline, forecast, selection }}
            onCloseMeteogram={() => setSelection(null)}
          />
        }
      >
        {isobars && <IsobarLayer layout={isobars} />}
      </LocatedMap>
      <MapOptionsSheet
        weather={weather}
        options={options}
        onChange={setOptions}
        isVisible={areOptionsVisible}
        onClose={() => setAreOptionsVisible(false)}
      />
    </>
  );
}
