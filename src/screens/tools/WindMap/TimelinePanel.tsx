import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Pill } from '../../../components/common/Pill';
import { useTextScale } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Forecast } from '../../../domain/weather/conditions';
import { listAxisDays } from '../../../domain/weather/timeline';
import { getOldestFetchMs } from '../../../domain/weather/weatherGrid';
import type { Weather } from '../../../hooks/feeds/useWeather';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { MAX_COMPACT_TEXT_SCALE } from '../../../styles/typography';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { GridSpacingLabel } from '../../shared/feeds/GridSpacingLabel';
import { SourceRow } from '../../shared/map/SourceRow';
import { OutlookSection } from '../shared/outlook/OutlookSection';
import { Meteogram } from './Meteogram';
import { TimelineControl } from './TimelineControl';
import { usePicker, type PickerSources } from './usePicker';

/** The column of the play button and the meteogram's row names, at 100% text. */
const LABEL_WIDTH = 48;
/** A narrower panel has a column for each day, and not for each half day. */
const MIN_HALF_DAY_PANE_WIDTH = 375;

function ForecastSource({
  weather,
  forecast,
}: {
  weather: Weather;
  forecast: Forecast | undefined;
}) {
  const fetchedAtMs = forecast?.fetchedAtMs ?? Math.min(...weather.grids.map(getOldestFetchMs));
  return (
    <SourceRow attribution={weather.attribution}>
      <DataAgeLabel data={{ fetchedAtMs, isCached: weather.isCached }} />
    </SourceRow>
  );
}

interface TimelinePanelProps extends PickerSources {
  hasSidePanel: boolean;
  /** Absent in a wide window, which always has room for the meteogram. */
  onCloseMeteogram?(): void;
}

/** The timeline, and below it on the same axis the meteogram of the selected position. */
export function TimelinePanel({ hasSidePanel, onCloseMeteogram, ...sources }: TimelinePanelProps) {
  const { weather, playhead, selection } = sources;
  const { plannedShip, position: pickerPosition, forecast } = usePicker(sources);
  const { startMs, endMs, isExpired } = playhead;
  const position = onCloseMeteogram ? selection : pickerPosition;
  // A planned ship moves at each step of playback, which is too often to redraw the outlook.
  const hasOutlook = hasSidePanel && !isExpired && pickerPosition !== plannedShip?.position;
  const { t } = useTranslation('wind');
  const textScale = Math.min(Math.max(1, useTextScale()), MAX_COMPACT_TEXT_SCALE);
  const hasHalfDays = usePane().width >= MIN_HALF_DAY_PANE_WIDTH * textScale;
  const units = { speed: useUnits('speed').symbol, height: useUnits('depth').symbol };
  const days = useMemo(
    () => listAxisDays({ startMs, endMs }, hasHalfDays),
    [endMs, hasHalfDays, startMs],
  );
  const axis = { days, labelWidth: LABEL_WIDTH * textScale };

  return (
    <>
      <View>
        {isExpired && <Pill tone="warning" icon="alert" label={t('expired')} />}
        <TimelineControl playhead={playhead} {...axis} />
        {!position && !forecast && (
          <AppText variant="caption" style={styles.hint}>
            {t('tapHint')}
          </AppText>
        )}
        {position && (
          <>
            <View style={styles.heading}>
              <View style={[layout.fill, styles.titles]}>
                <AppText variant="label" isCompact>
                  {formatPosition(position, 0)}
                </AppText>
                <AppText variant="micro" color="muted" isCompact>
                  {forecast ? t(hasHalfDays ? 'halfDayPeaks' : 'dayPeaks', units) : t('noForecast')}
                </AppText>
              </View>
              {onCloseMeteogram && (
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('closeMeteogram')}
                  onPress={onCloseMeteogram}
                />
              )}
            </View>
            {forecast && (
              <View style={layout.column}>
                <Meteogram {...{ forecast, startMs, endMs }} {...axis} />
                <GridSpacingLabel spacingDeg={forecast.gridSpacingDeg} />
              </View>
            )}
          </>
        )}
        <ForecastSource weather={weather} forecast={forecast} />
      </View>
      {hasOutlook && forecast && (
        <OutlookSection forecast={forecast} startMs={weather.presentHourMs} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
  },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
