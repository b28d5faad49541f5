import type { ReactNode } from 'react';
import { Screen } from '../../../components/common/Screen';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { HOUR_MS } from '../../../domain/time';
import { useChosenPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { PositionBanner, selectDoubtfulPosition } from '../../shared/position/PositionBanner';
import { SourcePill } from '../../shared/position/PositionSourcePill';
import { summarizeSource } from '../../shared/position/useSourceLabel';
import { ManOverboardButton } from '../shared/ManOverboardButton';
import { useMinuteMs } from '../shared/useMinuteMs';
import { ChoosePortButton } from './ChoosePortButton';
import { LocalWeatherProvider, useLocalWeather } from './LocalWeather';
import { PurposeNotice } from './PurposeNotice';
import { SeaBanner } from './SeaBanner';
import { TileGrid } from './TileGrid';
import { ToolLinks } from './ToolLinks';

/** An older forecast is shown with its age, as is one that could not be refreshed. */
const MAX_FRESH_AGE_MS = 12 * HOUR_MS;

function PositionControl() {
  const summary = useChosenPositionSelector(chosen => chosen.position && summarizeSource(chosen));
  return summary ? <SourcePill {...summary} /> : <ChoosePortButton />;
}

function PositionWarning() {
  const position = useChosenPositionSelector(selectDoubtfulPosition);
  return position && <PositionBanner {...position} />;
}

function ForecastAge() {
  const weather = useLocalWeather();
  const nowMs = useMinuteMs();
  const isDated = weather && (weather.isCached || nowMs - weather.fetchedAtMs > MAX_FRESH_AGE_MS);
  return isDated && <DataAgeLabel data={weather} />;
}

function ForecastCredit() {
  const weather = useLocalWeather();
  return weather && <AttributionLink attribution={weather.attribution} />;
}

/** Renders when the position's text changes, without rendering its children again. */
function HomeFrame({ banner, children }: { banner: ReactNode; children: ReactNode }) {
  const { t } = useTranslation(['shell', 'location']);
  const { positionText, isSearching } = useChosenPositionSelector(({ position, location }) => ({
    positionText: position && formatPosition(position),
    isSearching: !position && location.status === 'searching',
  }));
  return (
    <Screen
      isTabHome
      title={t('shell:tab.ToolsTab')}
      subtitle={positionText ?? t(isSearching ? 'location:searching.title' : 'location:noPosition')}
      actions={<ManOverboardButton shape="pill" />}
      banner={banner}
    >
      {children}
    </Screen>
  );
}

export function ToolsHomeScreen() {
  return (
    <LocalWeatherProvider>
      <HomeFrame
        banner={
          <SeaBanner>
            <PositionControl />
          </SeaBanner>
        }
      >
        <PositionWarning />
        <PurposeNotice />
        <ForecastAge />
        <TileGrid />
        <ToolLinks />
        <ForecastCredit />
      </HomeFrame>
    </LocalWeatherProvider>
  );
}
