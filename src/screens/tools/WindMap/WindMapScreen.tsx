import { useState } from 'react';
import { Screen } from '../../../components/common/Screen';
import { useObservedValue } from '../../../components/common/useObservable';
import type { Position } from '../../../domain/geodesy/position';
import { computeBounds, projectPolyline } from '../../../domain/map/mercator';
import { getViewportBounds } from '../../../domain/map/viewport';
import {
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

/** Without a position, the map opens on the Gulf. */
function listInitialRegions(area: readonly Position[]): WeatherRegion[] {
  return area.length > 0 ? listRegionsInView(computeBounds(projectPolyline(area))) : ['gulf'];
}

/** Returns the regions that have been in view. */
function useViewedRegions(
  { coarseViewport }: MapCamera,
  initialArea: readonly Position[],
): WeatherRegion[] {
  const [regions, setRegions] = useState((): WeatherRegion[] => [
    'world',
    ...listInitialRegions(initialArea),
  ]);
  const newRegion = useObservedValue(coarseViewport, viewport => {
    const regionsInView = viewport
      ? listRegionsInView(getViewportBounds(viewport))
      : listInitialRegions(initialArea);
    return regionsInView.find(region => !regions.includes(region));
  });
  if (newRegion) setRegions([...regions, newRegion]);
  return WEATHER_REGIONS.filter(region => regions.includes(region));
}

export function WindMapScreen() {
  const { t } = useTranslation('tools');
  const { camera, initialArea } = useLocatedCamera(INITIAL_RADIUS_DEG);
  const feed = useWeather(buildRegionRequest(useViewedRegions(camera, initialArea)));
  const title = t('tool.WindMap');
  if (feed.data) return <WindMap title={title} weather={feed.data} camera={camera} />;
  return (
    <Screen title={title}>
      <FeedStatus feed={feed} subject="wind" />
    </Screen>
  );
}
