import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { HOUR_MS } from '../../../domain/time';
import { useChosenPosition } from '../../../hooks/usePosition';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { PositionBanner } from '../../shared/position/PositionBanner';
import { PositionSourcePill } from '../../shared/position/PositionSourcePill';
import { ManOverboardButton } from '../shared/ManOverboardButton';
import { useCoarsePosition } from '../shared/useCoarsePosition';
import { useMinuteMs } from '../shared/useMinuteMs';
import { ChoosePortButton } from './ChoosePortButton';
import { PurposeNotice } from './PurposeNotice';
import { SeaBanner } from './SeaBanner';
import { TileGrid } from './TileGrid';
import { ToolLinks } from './ToolLinks';
import { useLocalWeather } from './useLocalWeather';

/** An older forecast is shown with its age, as is one that could not be refreshed. */
const MAX_FRESH_AGE_MS = 12 * HOUR_MS;

export function ToolsHomeScreen() {
  const { t } = useTranslation(['shell', 'location']);
  const chosenPosition = useChosenPosition();
  const { position, location } = chosenPosition;
  const coarsePosition = useCoarsePosition(position);
  const nowMs = useMinuteMs();
  const weather = useLocalWeather(coarsePosition, nowMs);
  const isForecastDated =
    weather && (weather.isCached || nowMs - weather.fetchedAtMs > MAX_FRESH_AGE_MS);
  const noPositionKey =
    location.status === 'searching' ? 'location:searching.title' : 'location:noPosition';

  return (
    <Screen
      isTabHome
      title={t('shell:tab.ToolsTab')}
      subtitle={position ? formatPosition(position) : t(noPositionKey)}
      actions={<ManOverboardButton shape="pill" />}
      banner={
        <SeaBanner weather={weather}>
          {position ? <PositionSourcePill {...chosenPosition} /> : <ChoosePortButton />}
        </SeaBanner>
      }
    >
      <PositionBanner {...chosenPosition} />
      <PurposeNotice />
      {isForecastDated && <DataAgeLabel data={weather} />}
      <TileGrid position={coarsePosition} weather={weather} nowMs={nowMs} />
      <ToolLinks />
      {weather && <AttributionLink attribution={weather.attribution} />}
    </Screen>
  );
}
