import { z } from 'zod';
import type { Bilingual } from './language';
import type { Citation } from './rules/citations';

export const studyItemRefSchema = z.object({
  type: z.enum([
    'rule',
    'term',
    'vessel',
    'shape',
    'signal',
    'buoy',
    'flag',
    'distress',
    'lifeSaving',
    'chapter',
    'tool',
  ]),
  id: z.string(),
});

/** Identifies anything that can be bookmarked, found by search or linked from a rule. */
export type StudyItemRef = z.infer<typeof studyItemRefSchema>;
export type StudyItemType = StudyItemRef['type'];

export function getStudyItemKey({ type, id }: StudyItemRef): string {
  return `${type}:${id}`;
}

/** A searchable piece of an item. `anchor` locates it there: for a rule, a paragraph label. */
export type StudyExcerpt = Bilingual<'text'> & { anchor?: string };

export interface StudyItem extends StudyItemRef, Bilingual<'title'> {
  /** The paragraph that prescribes or defines the item. */
  citation?: Citation;
  excerpts: StudyExcerpt[];
}
