import { memo } from 'react';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { useObservable } from '../../../components/common/useObservable';
import type { Position } from '../../../domain/geodesy/position';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useTranslation } from '../../../i18n/useTranslation';
import { OwnShipLayer } from '../../../map/route/OwnShipLayer';
import { RouteLayer } from '../../../map/route/RouteLayer';
import { BarbLayer } from '../../../map/wind/BarbLayer';
import { FieldLayer } from '../../../map/wind/FieldLayer';
import { IsobarLayer } from '../../../map/wind/IsobarLayer';
import { ParticleLayer } from '../../../map/wind/ParticleLayer';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { WEATHER_MAP_PALETTES } from '../../../styles/weatherColors';
import type { FramedMapProps } from '../../shared/map/LocatedMap';
import { PositionMap } from '../../shared/map/PositionMap';
import { getWeatherRaster } from './getWeatherRaster';
import { Picker } from './Picker';
import { usePassageLayout } from './usePassageLayout';
import { usePicker, type PickerSources } from './usePicker';
import { usePressureChart } from './usePressureChart';
import { PLAYBACK_STEP_MS } from './useTimeline';

interface WeatherChartProps extends FramedMapProps, PickerSources {
  layer: WeatherLayer;
  prefersTrails: boolean;
  onSelect(selection: Position | null): void;
}

/** The map below the layer switch, with the picker. */
export const WeatherChart = memo(function WeatherChart(props: WeatherChartProps) {
  const { camera, insets: frameInsets, weather, selection, passage, layer } = props;
  const { t } = useTranslation('wind');
  const isActive = useIsScreenActive();
  const isMotionReduced = useIsMotionReduced();
  const { timeline, plannedShip, position, forecast } = usePicker(props);
  const { timeMs } = timeline;
  const viewport = useObservable(camera.coarseViewport);
  const route = usePassageLayout(passage, viewport);
  const raster = viewport && getWeatherRaster(weather.grids, viewport, layer, timeMs);
  const { segments, centers, labels } = usePressureChart(layer === 'pressure' ? raster : null);
  const markerPoints = [
    ...(centers ?? []),
    ...(route?.layout.waypointHandles.map(({ point }) => point) ?? []),
  ];
  const insets = { ...frameInsets, top: frameInsets.top + MIN_TOUCH_SIZE };
  const hasTrails = props.prefersTrails && !isMotionReduced;
  const symbol = layer === 'waves' ? 'arrow' : 'barb';
  const hasSymbols = !hasTrails && layer !== 'pressure';
  const motion = hasTrails ? 'trails' : symbol;

  return (
    <>
      <PositionMap
        camera={camera}
        insets={insets}
        description={t(`description.${layer === 'pressure' ? layer : motion}`, {
          layer: t(`layer.${layer}`),
        })}
        palettes={WEATHER_MAP_PALETTES}
        selection={selection}
        onPressPosition={props.onPressPosition}
        labels={labels}
        markerPoints={markerPoints}
        lines={route?.layout.lines}
      >
        {raster && <FieldLayer raster={raster} layer={layer} fadeMs={PLAYBACK_STEP_MS} />}
        {raster && hasTrails && <ParticleLayer raster={raster} isRunning={isActive} />}
        {raster && hasSymbols && <BarbLayer raster={raster} symbol={symbol} />}
        {route && plannedShip && (
          <>
            <RouteLayer {...route} />
            <OwnShipLayer
              {...plannedShip.position}
              cogDeg={plannedShip.courseDeg}
              accuracyM={0}
              isUncertain={false}
            />
          </>
        )}
        {segments && <IsobarLayer segments={segments} centers={centers} />}
      </PositionMap>
      {position && (
        <Picker
          {...{ position, forecast, layer, timeMs, insets, camera }}
          onPress={() => props.onSelect(selection ? null : position)}
        />
      )}
    </>
  );
});
