import { getDirection } from '../../domain/language';
import { isolateLatinRuns, RIGHT_TO_LEFT_MARK } from '../../domain/text/isolateLatinRuns';
import { listDaySummaries, type Forecast } from '../../domain/weather/conditions';
import { describeForecastLocation, describeForecastSummary } from '../../i18n/describeForecast';
import { formatDate } from '../../i18n/formatDate';
import { getTranslator } from '../../i18n/getTranslator';
import type { AppNotification } from '../../services/notifications/Notifications';
import type { Preferences, ForecastLocation } from '../preferences/preferencesSchema';

export const FORECAST_NOTIFICATION_ID = 'daily-forecast';

const OUTLOOK_DAY_COUNT = 3;

/**
 * The trigger repeats its text until it is rewritten. So each line names its date and never says
 * "today".
 */
export function buildForecastNotification(
  { language, units }: Preferences,
  location: ForecastLocation,
  deliveryMs: number,
  forecast: Forecast | undefined,
): AppNotification {
  const t = getTranslator(language).getFixedT(null, 'dailyForecast');
  const locationName = describeForecastLocation(location, language);
  const days = forecast ? listDaySummaries(forecast, deliveryMs, OUTLOOK_DAY_COUNT) : [];
  const applyDirection = (text: string) =>
    getDirection(language) === 'rtl'
      ? RIGHT_TO_LEFT_MARK + isolateLatinRuns([text]).join('')
      : text;

  const dayLines = days.map(day =>
    t('day', {
      date: formatDate(day.startMs, 'weekdayDate', language),
      summary: describeForecastSummary(day, language, units),
    }),
  );
  const lines =
    forecast && days.length > 0
      ? [
          ...dayLines,
          t('updated', { time: formatDate(forecast.fetchedAtMs, 'dateTime', language) }),
        ]
      : [t('bodyWithoutFigures')];
  return {
    id: FORECAST_NOTIFICATION_ID,
    channel: 'forecast',
    channelName: t('title'),
    title: applyDirection(`${t('title')} · ${locationName}`),
    body: lines.map(applyDirection).join('\n'),
    routeName: 'DailyForecast',
  };
}
