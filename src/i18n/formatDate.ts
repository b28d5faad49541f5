import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/ar';
import type { Language } from '../domain/language';

const DATE_PATTERNS = {
  date: { en: 'D MMM YYYY', ar: 'D MMMM YYYY' },
  dateTime: { en: 'D MMM, HH:mm', ar: 'D MMMM، HH:mm' },
  dayMonth: { en: 'D MMM', ar: 'D MMMM' },
  month: { en: 'MMM', ar: 'MMMM' },
  weekday: { en: 'ddd', ar: 'dddd' },
  weekdayDate: { en: 'ddd D MMM', ar: 'dddd D MMMM' },
  weekdayTime: { en: 'ddd HH:mm', ar: 'dddd HH:mm' },
  time: { en: 'HH:mm', ar: 'HH:mm' },
};

/** Formats with Western digits, in the device's zone unless `value` is a dayjs with an offset. */
export function formatDate(
  value: ConfigType,
  style: keyof typeof DATE_PATTERNS,
  language: Language,
): string {
  return dayjs(value).locale(language).format(DATE_PATTERNS[style][language]);
}
