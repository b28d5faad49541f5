import type { TFunction } from 'i18next';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';

export function formatElapsedTime(elapsedMs: number, t: TFunction<'anchor'>): string {
  if (elapsedMs < MINUTE_MS) {
    return t('duration.seconds', { seconds: Math.max(0, Math.floor(elapsedMs / SECOND_MS)) });
  }
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
  return hours > 0 ? t('duration.hours', { hours, minutes }) : t('duration.minutes', { minutes });
}
