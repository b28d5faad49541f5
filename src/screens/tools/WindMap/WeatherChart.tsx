import { memo } from 'react';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { useObservedValue } from '../../../components/common/useObservable';
import type { Position } from '../../../domain/geodesy/position';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useTranslation } from '../../../i18n/useTranslation';
import { OwnShipLayer } from '../../../map/route/OwnShipLayer';
import { RouteLayer } from '../../../map/route/RouteLayer';
import { IsobarLayer } from '../../../map/wind/IsobarLayer';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';
import { WEATHER_MAP_PALETTES } from '../../../styles/weatherColors';
import type { FramedMapProps } from '../../shared/map/LocatedMap';
import { PositionMap } from '../../shared/map/PositionMap';
import { Picker } from './Picker';
import { usePassageLayout } from './usePassageLayout';
import { usePicker, type PickerSources } from './usePicker';
import { usePressureChart } from './usePressureChart';
import { WeatherLayers } from './WeatherLayers';

interface WeatherChartProps extends FramedMapProps, PickerSources {
  layer: WeatherLayer;
  prefersTrails: boolean;
  onSelect(selection: Position | null): void;
}

/** The map below the layer switch, with the picker. */
export const WeatherChart = memo(function WeatherChart(props: WeatherChartProps) {
  const { camera, insets: frameInsets, weather, playhead, selection, passage, layer } = props;
  const { t } = useTranslation('wind');
  const isMotionReduced = useIsMotionReduced();
  const { plannedShip, position, forecast } = usePicker(props);
  // Only a passage and the pressure chart move the map's labels. Otherwise a pan renders just the layers.
  const viewport = useObservedValue(camera.coarseViewport, coarseViewport =>
    passage || layer === 'pressure' ? coarseViewport : null,
  );
  const route = usePassageLayout(passage, viewport);
  const { segments, centers, labels } = usePressureChart(
    weather.grids,
    layer === 'pressure' ? viewport : null,
    playhead,
  );
  const markerPoints = [
    ...centers,
    ...(route?.layout.waypointHandles.map(({ point }) => point) ?? []),
  ];
  const insets = { ...frameInsets, top: frameInsets.top + MIN_TOUCH_SIZE };
  const symbol = layer === 'waves' ? 'arrow' : 'barb';
  const motion = props.prefersTrails && !isMotionReduced ? 'trails' : symbol;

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
        <WeatherLayers grids={weather.grids} {...{ layer, playhead, camera, motion }} />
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
          {...{ position, centers, forecast, layer, playhead, insets, camera }}
          onPress={() => props.onSelect(selection ? null : position)}
        />
      )}
    </>
  );
});
