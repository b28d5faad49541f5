import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Card } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Pill } from '../../../../components/common/Pill';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { Screen } from '../../../../components/common/Screen';
import { useIsTablet } from '../../../../components/quiz/TabletTextScope';
import { computeSkyDay } from '../../../../domain/celestial/computeSkyDay';
import { isDateSupported } from '../../../../domain/celestial/observation';
import { getClockDate } from '../../../../domain/clockZone';
import { MINUTE_MS } from '../../../../domain/time';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useNowMs } from '../../../../hooks/useNowMs';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { DateTimeRow } from '../../../shared/DateTimeRow';
import { ChosenPositionRows } from '../../shared/ChosenPositionRows';
import { UnsupportedDateNotice } from '../shared/UnsupportedDateNotice';
import { useSkyView } from '../shared/useSkyView';
import { ZoneRow } from '../shared/ZoneRow';
import { BodySection } from './BodySection';
import { DayStepper } from './DayStepper';
import { MoonPhaseCard } from './MoonPhaseCard';
import { SkyPanel } from './SkyPanel';
import { TwilightSection } from './TwilightSection';

/** With its share of the chart above it. */
const SECTION_HEIGHT = 285;
/** That of the card down to its slider. In a low window, the readings below it scroll. */
const FIGURE_ASPECT_RATIO = 1.03;

function DaylightRow({ daylightMs }: { daylightMs: number }) {
  const { t } = useTranslation('celestial');
  const { language } = useLanguage();
  const roundedMs = Math.round(daylightMs / MINUTE_MS) * MINUTE_MS;
  return (
    <ListGroup>
      <ReadingRow label={t('daylight')} value={formatTimeSpan(roundedMs, language)} />
    </ListGroup>
  );
}

export function SunAndMoonScreen() {
  const { t } = useTranslation(['celestial', 'sights', 'starFix']);
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const nowMs = useNowMs(MINUTE_MS);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { position, zone, isPort } = useSkyView();
  const date = selectedDate ?? getClockDate(nowMs, zone);
  const skyDay = useMemo(
    () => (position && isDateSupported(date) ? computeSkyDay(position, date, zone) : null),
    [position, date, zone],
  );

  const moonCard = skyDay && (
    <MoonPhaseCard range={skyDay.range} zone={zone} isSouthUp={skyDay.position.lat < 0} />
  );
  // A tablet's picture column has room for the Moon below the chart.
  const chart = skyDay && (
    <>
      <Card style={styles.chartCard}>
        <DayStepper date={date} onChange={setSelectedDate} />
        <SkyPanel skyDay={skyDay} zone={zone} />
      </Card>
      {isTablet && moonCard}
    </>
  );

  return (
    <Screen title={t('title')} figure={chart} figureAspectRatio={FIGURE_ASPECT_RATIO}>
      <BlockList blockHeight={SECTION_HEIGHT}>
        <ChosenPositionRows>
          <DateTimeRow mode="date" label={t('date')} value={date} onChange={setSelectedDate} />
        </ChosenPositionRows>
        {!isDateSupported(date) && <UnsupportedDateNotice />}
        <View style={layout.wrappedRow}>
          <Pill label={t('almanac')} onPress={() => navigation.navigate('Almanac', { date })} />
          <Pill label={t('starFix:title')} onPress={() => navigation.navigate('Sights')} />
          <Pill label={t('sights:compass')} onPress={() => navigation.navigate('CompassForm')} />
        </View>
        {skyDay && (
          <BodySection body="sun" day={skyDay.sunDay} zone={zone}>
            <DaylightRow daylightMs={skyDay.sunDay.daylightMs} />
          </BodySection>
        )}
        {!position && (
          <EmptyState icon="weather-sunset" title={t('noPosition')} message={t('noPositionHint')} />
        )}
        {skyDay && (
          <>
            <TwilightSection twilights={skyDay.sunDay.twilights} zone={zone} />
            <BodySection body="moon" day={skyDay.moonDay} zone={zone}>
              {!isTablet && moonCard}
            </BodySection>
            <AppText variant="caption" color="muted">
              {t('eventsNote')}
            </AppText>
            <ListGroup>
              <ZoneRow isPort={isPort} />
            </ListGroup>
          </>
        )}
      </BlockList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartCard: { overflow: 'hidden', gap: 0, padding: 0 },
});
