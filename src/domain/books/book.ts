import { z } from 'zod';
import type { Bilingual } from '../language';
import { defineBilingualFields } from '../languageSchema';

export const bookSchema = z.strictObject({
  id: z.enum([
    'handbook',
    'charts',
    'celestial',
    'bridge',
    'handling',
    'regulations',
    'weather',
    'pilotage',
  ]),
  order: z.int().positive(),
  ...defineBilingualFields('title', 'summary'),
});

export type Book = z.infer<typeof bookSchema>;
export type BookId = Book['id'];

/** What a list of chapters needs, without loading their text. */
export interface Chapter extends Bilingual<'title'> {
  /** `<book>-<slug>`. It omits the file's number, so that chapters can be reordered. */
  id: string;
  bookId: BookId;
  order: number;
  readingMinutes: number;
}
