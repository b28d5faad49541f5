import type { Category } from '../../domain/category';
import type { ThumbnailKind } from '../../domain/thumbnail';

/** The `Thumbnail` that stands for each category. */
export const CATEGORY_PICTURES: Record<Category, { kind: ThumbnailKind; id: string }> = {
  steering: { kind: 'rule', id: 'rule-15' },
  lights: { kind: 'rule', id: 'rule-23' },
  sounds: { kind: 'rule', id: 'rule-35' },
  general: { kind: 'rule', id: 'rule-1' },
  buoyage: { kind: 'topic', id: 'buoys' },
  flags: { kind: 'topic', id: 'flags' },
  distress: { kind: 'topic', id: 'distress' },
  navigation: { kind: 'trainer', id: 'problems' },
};
