import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';

/** Returns the time and a formatter of ages, which advance every second while `isEnabled`. */
export function useAgeText(isEnabled: boolean) {
  const { language } = useLanguage();
  const nowMs = useNowMs(SECOND_MS, isEnabled);

  function formatAge(timeMs: number): string {
    const ageMs = Math.max(0, nowMs - timeMs);
    const smallestUnit = ageMs < MINUTE_MS ? 'second' : 'minute';
    return formatTimeSpan(ageMs, language, { smallestUnit, grammaticalCase: 'genitive' });
  }

  return { nowMs, formatAge };
}
