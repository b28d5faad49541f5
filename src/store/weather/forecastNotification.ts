import { getDirection } from '../../domain/language';
import { isolateLatinRuns, RIGHT_TO_LEFT_MARK } from '../../domain/text/isolateLatinRuns';
import type { TimeRange } from '../../domain/timeZones';
import { listHourlyConditions, summarizeConditions } from '../../domain/weather/conditions';
import { describeForecastLocation, describeForecastSummary } from '../../i18n/describeForecast';
import { formatDate } from '../../i18n/formatDate';
import { getTranslator } from '../../i18n/getTranslator';
import type { AppNotification } from '../../services/notifications/Notifications';
import type { ForecastEntry } from '../feeds/fetchWeather';
import type { Preferences, ForecastLocation } from '../preferences/preferencesSchema';

export const FORECAST_NOTIFICATION_ID = 'daily-forecast';

/**
 * The trigger repeats its text until it is rewritten. So text with figures names their date and
 * never says "today", and text without figures has no date.
 */
export function buildForecastNotification(
  { language, units }: Preferences,
  location: ForecastLocation,
  period: TimeRange,
  entry: ForecastEntry | undefined,
): AppNotification {
  const t = getTranslator(language).getFixedT(null, 'dailyForecast');
  const locationName = describeForecastLocation(location, language);
  const summary = entry && summarizeConditions(listHourlyConditions(entry.payload, period));
  const applyDirection = (text: string) =>
    getDirection(language) === 'rtl'
      ? RIGHT_TO_LEFT_MARK + isolateLatinRuns([text]).join('')
      : text;

  const heading = summary ? formatDate(period.startMs, 'weekdayDate', language) : t('title');
  const body = summary
    ? t('bodyWithFigures', {
        startTime: formatDate(period.startMs, 'time', language),
        summary: describeForecastSummary(summary, language, units),
        updateTime: formatDate(entry.fetchedAtMs, 'dateTime', language),
      })
    : t('bodyWithoutFigures');
  return {
    id: FORECAST_NOTIFICATION_ID,
    channel: 'forecast',
    channelName: t('title'),
    title: applyDirection(`${heading} · ${locationName}`),
    body: applyDirection(body),
    routeName: 'DailyForecast',
  };
}
