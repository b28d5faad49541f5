import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { useHasSidePanel, useHasTwoColumns } from '../../../components/frame/pane';
import { getItemAt } from '../../../domain/arrays';
import type { Position } from '../../../domain/geodesy/position';
import { projectPosition } from '../../../domain/map/mercator';
import { HOUR_MS } from '../../../domain/time';
import { sampleForecast } from '../../../domain/weather/sampleForecast';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import type { Weather } from '../../../hooks/feeds/useWeather';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppSelector } from '../../../hooks/useStore';
import { OwnShipLayer } from '../../../map/route/OwnShipLayer';
import { PassageLayer } from '../../../map/route/PassageLayer';
import { BarbLayer } from '../../../map/wind/BarbLayer';
import { FieldLayer } from '../../../map/wind/FieldLayer';
import { IsobarLayer } from '../../../map/wind/IsobarLayer';
import { ParticleLayer } from '../../../map/wind/ParticleLayer';
import { WEATHER_MAP_PALETTES } from '../../../styles/weatherColors';
import { LocatedMap } from '../../shared/map/LocatedMap';
import type { LocatedCamera } from '../../shared/map/useLocatedCamera';
import { useRoundedPosition } from '../../shared/map/useRoundedPosition';
import { OutlookSection } from '../shared/outlook/OutlookSection';
import { LayerLegend } from './LayerLegend';
import { LayerSwitch } from './LayerSwitch';
import { MapOptionsSheet, type MapOptions } from './MapOptionsSheet';
import { Picker } from './Picker';
import { TimelinePanel } from './TimelinePanel';
import { usePlannedShip } from './usePlannedShip';
import { usePressureChart } from './usePressureChart';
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
  const isMeteogramPinned = useHasTwoColumns();
  const hasSidePanel = useHasSidePanel();
  const [layer, setLayer] = useState<WeatherLayer>('wind');
  const [options, setOptions] = useState<MapOptions>({ hasTrails: true, passageId: null });
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [selection, setSelection] = useState<Position | null>(null);
  const timeline = useTimeline(weather);
  const { timeMs } = timeline;
  const { coarseViewport } = camera;

  const raster = useWeatherRaster(weather.grids, coarseViewport, layer, timeMs);
  const { segments, centers, labels } = usePressureChart(layer === 'pressure' ? raster : null);
  const passages = useAppSelector(state => state.passages);
  const passage = options.passageId === null ? undefined : passages[options.passageId];
  const ship = usePlannedShip(passage, timeMs);
  const markerPoints = useMemo(() => {
    const ends = passage ? [...passage.waypoints.slice(0, 1), ...passage.waypoints.slice(-1)] : [];
    return [...(centers ?? []), ...ends.map(projectPosition)];
  }, [centers, passage]);
  const position = selection ?? ship?.position ?? own.position;
  const sampledPosition = useRoundedPosition(position);
  const forecast = useMemo(
    () => (sampledPosition ? sampleForecast(weather, sampledPosition) : undefined),
    [sampledPosition, weather],
  );
  // A planned ship moves at each step of playback, which is too often to redraw the outlook.
  const hasOutlook = hasSidePanel && !timeline.isExpired && position !== ship?.position;
  const hasTrails = options.hasTrails && !isMotionReduced;
  const symbol = layer === 'waves' ? 'arrow' : 'barb';
  const hasSymbols = !hasTrails && layer !== 'pressure';
  const motion = hasTrails ? 'trails' : symbol;

  function changeOptions(nextOptions: MapOptions) {
    setOptions(nextOptions);
    const nextPassage = nextOptions.passageId !== null && passages[nextOptions.passageId];
    if (!nextPassage || nextPassage === passage) return;
    setSelection(null);
    timeline.selectTime(Math.floor(nextPassage.departAtMs / HOUR_MS) * HOUR_MS);
    camera.centerOn(getItemAt(nextPassage.waypoints, 0));
  }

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
        labels={labels}
        markerPoints={markerPoints}
        overlay={
          passage &&
          ship && (
            <>
              <PassageLayer waypoints={passage.waypoints} />
              <OwnShipLayer
                {...ship.position}
                cogDeg={ship.courseDeg}
                accuracyM={0}
                isUncertain={false}
              />
            </>
          )
        }
        renderCallout={insets =>
          position && (
            <Picker
              {...{ position, forecast, layer, timeMs, insets }}
              camera={camera}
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
          <>
            <TimelinePanel
              {...{ weather, timeline, forecast }}
              position={isMeteogramPinned ? position : selection}
              onCloseMeteogram={isMeteogramPinned ? undefined : () => setSelection(null)}
            />
            {hasOutlook && forecast && (
              <OutlookSection forecast={forecast} startMs={weather.presentHourMs} />
            )}
          </>
        }
      >
        {segments && <IsobarLayer segments={segments} centers={centers} />}
      </LocatedMap>
      <MapOptionsSheet
        weather={weather}
        options={options}
        onChange={changeOptions}
        isVisible={areOptionsVisible}
        onClose={() => setAreOptionsVisible(false)}
      />
    </>
  );
}
