import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import { studyFigureSchema } from '../studyFigure';
import { oralTopicSchema } from './oralSession';

const keyPointSchema = z.strictObject({
  /** Permanent and unique among all cards, because missed points are stored by id. */
  id: z.string().min(1),
  ...defineBilingualFields('text'),
  citation: z.string().min(1),
});

const followUpSchema = z.strictObject({
  ...defineBilingualFields('question'),
  points: z.array(keyPointSchema).min(1).max(6),
});

export const oralCardSchema = z.strictObject({
  id: z.string().min(1),
  topic: oralTopicSchema,
  /** The book chapter that teaches the answers. */
  chapterId: z.string().min(1).optional(),
  ...defineBilingualFields('situation'),
  figure: studyFigureSchema.optional(),
  followUps: z.array(followUpSchema).min(3).max(6),
});

export type KeyPoint = z.infer<typeof keyPointSchema>;
export type FollowUp = z.infer<typeof followUpSchema>;
export type OralCard = z.infer<typeof oralCardSchema>;

/** What selection and counts need, without loading a card's text. */
export type OralCardSummary = Pick<OralCard, 'id' | 'topic'>;

/** Returns "lights-024" for "lights-024-b". */
export function getPointCardId(pointId: string): string {
  return pointId.slice(0, pointId.lastIndexOf('-'));
}

export function listKeyPoints(card: OralCard): KeyPoint[] {
  return card.followUps.flatMap(followUp => followUp.points);
}
