import { z } from 'zod';
import { LANGUAGES, Bilingual } from './language';

export const languageSchema = z.enum(LANGUAGES);

/** Returns the schema shape of non-empty `<field>En` and `<field>Ar` strings for each field. */
export function defineBilingualFields<Field extends string>(...fields: Field[]) {
  const entries = fields.flatMap(field => [
    [`${field}En`, z.string().min(1)],
    [`${field}Ar`, z.string().min(1)],
  ]);
  return Object.fromEntries(entries) as Record<keyof Bilingual<Field>, z.ZodString>;
}
