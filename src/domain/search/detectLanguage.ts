import type { Language } from '../language';
import { containsArabic } from '../text/isolateLatinRuns';

/** Decides by the script of `query`. One without letters takes `fallbackLanguage`. */
export function detectLanguage(query: string, fallbackLanguage: Language): Language {
  if (containsArabic(query)) return 'ar';
  return /[a-z]/i.test(query) ? 'en' : fallbackLanguage;
}
