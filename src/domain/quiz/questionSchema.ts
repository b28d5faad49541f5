import { z } from 'zod';
import { categorySchema } from '../categorySchema';
import { defineBilingualFields } from '../languageSchema';
import { studyFigureSchema } from '../studyFigure';
import { optionIndexSchema } from './optionIndexSchema';
import { OPTION_COUNT } from './question';

export const questionSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+-\d{3}$/),
  category: categorySchema,
  citation: z.string().min(1),
  /** The book chapter that teaches the answer. */
  chapterId: z.string().min(1).optional(),
  ...defineBilingualFields('prompt', 'explain'),
  figure: studyFigureSchema.optional(),
  options: z.array(z.strictObject(defineBilingualFields('text'))).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
});
