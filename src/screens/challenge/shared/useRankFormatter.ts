import { formatEnglishOrdinal } from '../../../domain/text/formatNumbers';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** Returns a function that formats a rank, such as "2nd of 12". */
export function useRankFormatter(): (rank: number, playerCount: number) => string {
  const { t } = useTranslation('challenge');
  const { language } = useLanguage();
  return (rank, playerCount) =>
    t('rankOf', { rank: language === 'en' ? formatEnglishOrdinal(rank) : rank, playerCount });
}
