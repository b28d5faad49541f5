import type { z } from 'zod';
import type { categorySchema } from './categorySchema';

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
export type Category = z.infer<typeof categorySchema>;
