import type { z } from 'zod';
import type { languageSchema } from './languageSchema';

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = z.infer<typeof languageSchema>;
export type Direction = 'ltr' | 'rtl';

/** A record with `<Field>En` and `<Field>Ar` properties. */
export type Bilingual<Field extends string> = Record<`${Field}${'En' | 'Ar'}`, string>;

export const LANGUAGE_SUFFIXES = { en: 'En', ar: 'Ar' } as const;

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function getOtherLanguage(language: Language): Language {
  return language === 'ar' ? 'en' : 'ar';
}

/** Returns `record.titleAr` for field `title` and language `ar`. */
export function getLocalizedText<Field extends string>(
  record: Bilingual<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  return record[`${field}${LANGUAGE_SUFFIXES[language]}`];
}
