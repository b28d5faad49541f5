import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Card } from '../../../../components/common/Card';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ReadingRow } from '../../../../components/common/ReadingRow';
import { computeSkyDay } from '../../../../domain/celestial/computeSkyDay';
import type { ClockZone } from '../../../../domain/clockZone';
import type { Position } from '../../../../domain/geodesy/position';
import { MINUTE_MS } from '../../../../domain/time';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BodySection } from './BodySection';
import { DayStepper } from './DayStepper';
import { MoonPhaseCard } from './MoonPhaseCard';
import { SkyPanel } from './SkyPanel';
import { TwilightSection } from './TwilightSection';

/** With its share of the rows above the chart. */
const SECTION_HEIGHT = 430;

interface DayReportProps {
  position: Position;
  date: string;
  zone: ClockZone;
  onChangeDate(date: string): void;
}

export const DayReport = memo(function DayReport({
  position,
  date,
  zone,
  onChangeDate,
}: DayReportProps) {
  const { t } = useTranslation('celestial');
  const skyDay = useMemo(() => computeSkyDay(position, date, zone), [position, date, zone]);
  const { sunDay, moonDay, range } = skyDay;
  const { language } = useLanguage();
  const daylightMs = Math.round(sunDay.daylightMs / MINUTE_MS) * MINUTE_MS;
  return (
    <BlockList blockHeight={SECTION_HEIGHT}>
      <Card style={styles.chartCard}>
        <DayStepper date={date} onChange={onChangeDate} />
        <SkyPanel skyDay={skyDay} zone={zone} />
      </Card>
      <BodySection body="sun" day={sunDay} zone={zone}>
        <ListGroup>
          <ReadingRow label={t('daylight')} value={formatTimeSpan(daylightMs, language)} />
        </ListGroup>
      </BodySection>
      <TwilightSection twilights={sunDay.twilights} zone={zone} />
      <BodySection body="moon" day={moonDay} zone={zone}>
        <MoonPhaseCard range={range} zone={zone} isSouthUp={position.lat < 0} />
      </BodySection>
      <AppText variant="caption" color="muted">
        {t('eventsNote')}
      </AppText>
    </BlockList>
  );
});

const styles = StyleSheet.create({
  chartCard: { overflow: 'hidden', gap: 0, padding: 0 },
});
