import dayjs from 'dayjs';
import { memo } from 'react';
import { FORECAST_DAY_COUNT } from '../../../../../protocol/feeds/weather';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { ListGroup } from '../../../../components/common/ListGroup';
import { Pill } from '../../../../components/common/Pill';
import { Section } from '../../../../components/common/Section';
import { useMountedRange } from '../../../../components/common/useMountedRange';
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

/** What a phone shows without scrolling, and the rest. */
const PAGE_BLOCKS = { blockCount: 2, initialIndex: 0, blockHeight: 950 };

interface OutlookSectionProps {
  forecast: Forecast;
  /** The start of the present hour. */
  startMs: number;
  /** The number of charts that a phone shows without scrolling. */
  initialChartCount?: number;
}

function DaySection({ forecast, startMs }: OutlookSectionProps) {
  const { t } = useTranslation('seaState');
  const days = listDaySummaries(forecast, startMs, FORECAST_DAY_COUNT);
  if (days.length === 0) return null;
  return (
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
  );
}

/** Memoized, because the screen renders on each fix. */
export const OutlookSection = memo(function OutlookSection({
  forecast,
  startMs,
  initialChartCount,
}: OutlookSectionProps) {
  const { t } = useTranslation('seaState');
  const { language } = useLanguage();
  const units = useAppSelector(state => state.preferences.units);
  const isComplete = useMountedRange(PAGE_BLOCKS).endIndex > 1;
  const chartCount = isComplete ? undefined : initialChartCount;
  const summary = summarizeForecast(forecast, { startMs, endMs: startMs + DAY_MS });

  return (
    <>
      <Section
        title={t('outlook')}
        accessory={<Pill tone="neutral" label={formatUtcOffset(dayjs(startMs).utcOffset())} />}
      >
        <Card>
          <AppText>
            {summary ? describeForecastSummary(summary, language, units) : t('partial')}
          </AppText>
          {chartCount !== 0 && (
            <HourlyCharts forecast={forecast} startMs={startMs} isWindOnly={chartCount === 1} />
          )}
        </Card>
      </Section>
      {isComplete && <DaySection forecast={forecast} startMs={startMs} />}
    </>
  );
});
