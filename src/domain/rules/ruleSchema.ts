import { z } from 'zod';
import { categorySchema } from '../categorySchema';
import { defineBilingualFields } from '../languageSchema';
import { RULE_PARTS } from './rule';

const tableSchema = z.array(z.array(z.string()));

const paragraphSchema = z.strictObject({
  label: z.string().regex(/^\d*(\([a-z]+\))*$/),
  headingEn: z.string().optional(),
  headingAr: z.string().optional(),
  textEn: z.string(),
  textAr: z.string(),
  tableEn: tableSchema.optional(),
  tableAr: tableSchema.optional(),
});

export const ruleSchema = z.strictObject({
  id: z.string().regex(/^(rule|annex)-\d+$/),
  number: z.int().positive(),
  part: z.enum(RULE_PARTS),
  section: z.enum(['I', 'II', 'III']).optional(),
  category: categorySchema,
  ...defineBilingualFields('title', 'summary', 'plain', 'example', 'mistake'),
  paragraphs: z.array(paragraphSchema).min(1),
});
