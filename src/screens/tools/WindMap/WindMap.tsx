import { memo, useState } from 'react';
import { RoundButton } from '../../../components/common/RoundButton';
import { useHasSidePanel, useHasTwoColumns } from '../../../components/frame/pane';
import { getItemAt } from '../../../domain/arrays';
import type { Position } from '../../../domain/geodesy/position';
import { HOUR_MS } from '../../../domain/time';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import type { Weather } from '../../../hooks/feeds/useWeather';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import type { MapCamera } from '../../../map/useMapCamera';
import { LocatedMap } from '../../shared/map/LocatedMap';
import { LayerLegend } from './LayerLegend';
import { LayerSwitch } from './LayerSwitch';
import { MapOptionsSheet, type MapOptions } from './MapOptionsSheet';
import { usePlayhead } from './playhead';
import { TimelinePanel } from './TimelinePanel';
import { WeatherChart } from './WeatherChart';

interface WindMapProps {
  title: string;
  weather: Weather;
  camera: MapCamera;
}

export const WindMap = memo(function WindMap({ title, weather, camera }: WindMapProps) {
  const { t } = useTranslation('wind');
  const isMeteogramPinned = useHasTwoColumns();
  const hasSidePanel = useHasSidePanel();
  const [layer, setLayer] = useState<WeatherLayer>('wind');
  const [options, setOptions] = useState<MapOptions>({ hasTrails: true, passageId: null });
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [selection, setSelection] = useState<Position | null>(null);
  const playhead = usePlayhead(weather);
  const passages = useAppSelector(state => state.passages);
  const passage = options.passageId === null ? undefined : passages[options.passageId];
  const pickerSources = { weather, playhead, selection, passage };

  function changeOptions(nextOptions: MapOptions) {
    setOptions(nextOptions);
    const nextPassage = nextOptions.passageId !== null && passages[nextOptions.passageId];
    if (!nextPassage || nextPassage === passage) return;
    setSelection(null);
    playhead.selectTime(Math.floor(nextPassage.departAtMs / HOUR_MS) * HOUR_MS);
    camera.centerOn(getItemAt(nextPassage.waypoints, 0));
  }

  return (
    <>
      <LocatedMap
        title={title}
        camera={camera}
        onSelect={setSelection}
        renderMap={mapProps => (
          <WeatherChart
            {...mapProps}
            {...pickerSources}
            layer={layer}
            prefersTrails={options.hasTrails}
            onSelect={setSelection}
          />
        )}
        toolbar={<LayerSwitch layer={layer} onChange={setLayer} />}
        legend={<LayerLegend layer={layer} />}
        buttons={
          <RoundButton
            icon="layers-outline"
            label={t('options')}
            onPress={() => setAreOptionsVisible(true)}
          />
        }
      >
        <TimelinePanel
          {...pickerSources}
          hasSidePanel={hasSidePanel}
          onCloseMeteogram={isMeteogramPinned ? undefined : () => setSelection(null)}
        />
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
});
