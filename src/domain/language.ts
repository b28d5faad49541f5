import { z } from 'zod';

export const LANGUAGES = ['en', 'ar'] as const;
export const languageSchema = z.enum(LANGUAGES);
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

/** Returns the schema shape of non-empty `<field>En` and `<field>Ar` strings for each field. */
export function defineBilingualFields<Field extends string>(...fields: Field[]) {
  const entries = fields.flatMap(field => [
    [`${field}En`, z.string().min(1)],
    [`${field}Ar`, z.string().min(1)],
  ]);
  return Object.fromEntries(entries) as Record<keyof Bilingual<Field>, z.ZodString>;
}
