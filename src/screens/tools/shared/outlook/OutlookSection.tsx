import dayjs from 'dayjs';
import { memo } from 'react';
import { FORECAST_DAY_COUNT } from '../../../../../protocol/feeds/weather';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Card } from '../../../../components/common/Card';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Pill } from '../../../../components/common/Pill';
import { Section } from '../../../../components/common/Section';
import { DAY_MS } from '../../../../domain/time';
import { formatUtcOffset } from '../../../../domain/timeZones';
import {
  listDaySummaries,
  summarizeForecast,
  type Forecast,
} from '../../../../domain/weather/conditions';
import { useAppSelector } from '../../../../hooks/useStore';
import { describeForecastSummary } from '../../../../i18n/describeForecast';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DayRow } from './DayRow';
import { HourlyCharts } from './HourlyCharts';

/** From the top of the page to the end of the hours. On a phone, the days are below the fold. */
const BLOCK_HEIGHT = 950;

interface OutlookSectionProps {
  forecast: Forecast;
  /** The start of the present hour. */
  startMs: number;
}

/** Memoized, because the screen renders on each fix. */
export const OutlookSection = memo(function OutlookSection({
  forecast,
  startMs,
}: OutlookSectionProps) {
  const { t } = useTranslation('seaState');
  const { language } = useLanguage();
  const units = useAppSelector(state => state.preferences.units);
  const summary = summarizeForecast(forecast, { startMs, endMs: startMs + DAY_MS });
  const days = listDaySummaries(forecast, startMs, FORECAST_DAY_COUNT);

  return (
    <BlockList blockHeight={BLOCK_HEIGHT}>
      <Section
        title={t('outlook')}
        accessory={<Pill tone="neutral" label={formatUtcOffset(dayjs(startMs).utcOffset())} />}
      >
        <Card>
          <AppText>
            {summary ? describeForecastSummary(summary, language, units) : t('partial')}
          </AppText>
          <HourlyCharts forecast={forecast} startMs={startMs} />
        </Card>
      </Section>
      {days.length > 0 && (
        <Section title={t('days')}>
          <ListGroup>
            {days.map(day => (
              <DayRow key={day.endMs} forecast={forecast} day={day} />
            ))}
          </ListGroup>
          <AppText variant="caption" color="muted">
            {t('daysHint')}
          </AppText>
        </Section>
      )}
    </BlockList>
  );
});
