import { MINUTE_MS } from '../../../domain/time';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';

export function useFormatMinutes(): (durationMinutes: number) => string {
  const { language } = useLanguage();
  return durationMinutes => formatTimeSpan(durationMinutes * MINUTE_MS, language);
}
