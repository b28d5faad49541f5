import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** A lower age is worded without a number. */
const MIN_COUNTED_AGE_MS = 5 * SECOND_MS;

/** Returns the time and a formatter of ages, which advance every second while `isEnabled`. */
export function useAgeText(isEnabled: boolean) {
  const { t } = useTranslation('ownPosition');
  const { language } = useLanguage();
  const nowMs = useNowMs(SECOND_MS, isEnabled);

  function formatAge(timeMs: number): string {
    const ageMs = nowMs - timeMs;
    if (ageMs < MIN_COUNTED_AGE_MS) return t('shortAge');
    const smallestUnit = ageMs < MINUTE_MS ? 'second' : 'minute';
    return formatTimeSpan(ageMs, language, { smallestUnit, grammaticalCase: 'genitive' });
  }

  return { nowMs, formatAge };
}
