import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { getViewportBounds } from '../../../domain/map/viewport';
import {
  findRegion,
  listRegionsInView,
  WEATHER_REGIONS,
  type WeatherRegion,
} from '../../../domain/weather/weatherRegions';
import { useWeather } from '../../../hooks/feeds/useWeather';
import { buildRegionRequest } from '../../../store/weather/weatherRequest';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { useLocatedCamera, type LocatedCamera } from '../../shared/map/useLocatedCamera';
import { WindMap } from './WindMap';

const INITIAL_RADIUS_DEG = 3.5;

/** Returns the regions that have been in view. Without a position, the map opens on the Gulf. */
function useViewedRegions({ own, camera: { coarseViewport } }: LocatedCamera): WeatherRegion[] {
  const [regions, setRegions] = useState<WeatherRegion[]>(['world']);
  const regionsInView = coarseViewport
    ? listRegionsInView(getViewportBounds(coarseViewport))
    : [own.position ? findRegion(own.position) : 'gulf'];
  const union = WEATHER_REGIONS.filter(
    region => regions.includes(region) || regionsInView.includes(region),
  );
  if (union.length > regions.length) setRegions(union);
  return union;
}

export function WindMapScreen() {
  const { t } = useTranslation('tools');
  const locatedCamera = useLocatedCamera(INITIAL_RADIUS_DEG);
  const feed = useWeather(buildRegionRequest(useViewedRegions(locatedCamera)));
  const title = t('tool.WindMap');
  if (feed.data) return <WindMap title={title} weather={feed.data} {...locatedCamera} />;
  return (
    <Screen title={title}>
      <FeedStatus feed={feed} subject="wind" />
    </Screen>
  );
}
