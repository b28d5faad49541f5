import type { Language } from '../domain/language';
import { useLanguage } from '../i18n/useLanguage';
import { useAppSelector } from './useStore';

/** A cadet whose exam is in English can have questions in English and explanations in Arabic. */
export function useQuestionLanguages(): { questionLanguage: Language; answerLanguage: Language } {
  const { language } = useLanguage();
  const isBilingual = useAppSelector(state => state.preferences.isBilingual);
  return isBilingual
    ? { questionLanguage: 'en', answerLanguage: 'ar' }
    : { questionLanguage: language, answerLanguage: language };
}
