import { z } from 'zod';

export const CATEGORIES = [
  'steering',
  'lights',
  'sounds',
  'general',
  'buoyage',
  'flags',
  'distress',
  'navigation',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
