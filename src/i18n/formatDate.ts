import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/ar';
import updateLocale from 'dayjs/plugin/updateLocale';
import { CLOCK_PATTERNS } from '../domain/clockZone';
import type { Language } from '../domain/language';

dayjs.extend(updateLocale);
// The locale misspells Monday with a hamza.
dayjs.updateLocale('ar', {
  weekdays: ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'],
});

const TIME_PATTERN = CLOCK_PATTERNS.minutes;
const DATE_PATTERNS = {
  date: { en: 'D MMM YYYY', ar: 'D MMMM YYYY' },
  dateTime: { en: `D MMM, ${TIME_PATTERN}`, ar: `D MMMM، ${TIME_PATTERN}` },
  dayMonth: { en: 'D MMM', ar: 'D MMMM' },
  month: { en: 'MMM', ar: 'MMMM' },
  monthYear: { en: 'MMMM YYYY', ar: 'MMMM YYYY' },
  weekday: { en: 'ddd', ar: 'dddd' },
  weekdayDate: { en: 'ddd D MMM', ar: 'dddd D MMMM' },
  weekdayTime: { en: `ddd ${TIME_PATTERN}`, ar: `dddd ${TIME_PATTERN}` },
  time: { en: TIME_PATTERN, ar: TIME_PATTERN },
};

/** Formats with Western digits, in the device's zone unless `value` is a dayjs with an offset. */
export function formatDate(
  value: ConfigType,
  style: keyof typeof DATE_PATTERNS,
  language: Language,
): string {
  return dayjs(value).locale(language).format(DATE_PATTERNS[style][language]);
}
