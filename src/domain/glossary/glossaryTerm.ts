import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

export const GLOSSARY_TOPICS = [
  'rules',
  'ship',
  'signals',
  'buoyage',
  'navigation',
  'celestial',
  'bridge',
  'weather',
  'law',
] as const;

export const glossaryTermSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  topic: z.enum(GLOSSARY_TOPICS),
  ...defineBilingualFields('term', 'definition'),
  citation: z.string().optional(),
  linkPhrasesEn: z.array(z.string().min(1)).optional(),
  linkPhrasesAr: z.array(z.string().min(1)).optional(),
});

export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
