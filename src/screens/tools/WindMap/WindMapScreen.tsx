import { useState, useSyncExternalStore } from 'react';
import { Screen } from '../../../components/common/Screen';
import type { Position } from '../../../domain/geodesy/position';
import { getViewportBounds } from '../../../domain/map/viewport';
import {
  findRegion,
  listRegionsInView,
  WEATHER_REGIONS,
  type WeatherRegion,
} from '../../../domain/weather/weatherRegions';
import { useWeather } from '../../../hooks/feeds/useWeather';
import { useTranslation } from '../../../i18n/useTranslation';
import type { MapCamera } from '../../../map/useMapCamera';
import { buildRegionRequest } from '../../../store/weather/weatherRequest';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { useLocatedCamera } from '../../shared/map/useLocatedCamera';
import { WindMap } from './WindMap';

const INITIAL_RADIUS_DEG = 3.5;

/** Returns the regions that have been in view. Without a position, the map opens on the Gulf. */
function useViewedRegions(
  { coarseViewport }: MapCamera,
  position: Position | null,
): WeatherRegion[] {
  const [regions, setRegions] = useState<WeatherRegion[]>(['world']);
  const newRegion = useSyncExternalStore(coarseViewport.subscribe, () => {
    const viewport = coarseViewport.get();
    const regionsInView: WeatherRegion[] = viewport
      ? listRegionsInView(getViewportBounds(viewport))
      : [position ? findRegion(position) : 'gulf'];
    return regionsInView.find(region => !regions.includes(region));
  });
  if (newRegion) setRegions([...regions, newRegion]);
  return WEATHER_REGIONS.filter(region => regions.includes(region));
}

export function WindMapScreen() {
  const { t } = useTranslation('tools');
  const { camera, initialPosition } = useLocatedCamera(INITIAL_RADIUS_DEG);
  const feed = useWeather(buildRegionRequest(useViewedRegions(camera, initialPosition)));
  const title = t('tool.WindMap');
  if (feed.data) return <WindMap title={title} weather={feed.data} camera={camera} />;
  return (
    <Screen title={title}>
      <FeedStatus feed={feed} subject="wind" />
    </Screen>
  );
}
