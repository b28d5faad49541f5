import type { Language } from '../../../domain/language';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanguage } from '../../../i18n/useLanguage';

export function useOralLanguages(): { questionLanguage: Language; answerLanguage: Language } {
  const { language } = useLanguage();
  const isBilingual = useAppSelector(state => state.preferences.oral.isBilingual);
  return isBilingual
    ? { questionLanguage: 'en', answerLanguage: 'ar' }
    : { questionLanguage: language, answerLanguage: language };
}
