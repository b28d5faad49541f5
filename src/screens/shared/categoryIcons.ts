import type { IconName } from '../../components/common/Icon';
import type { Category } from '../../domain/category';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  steering: 'ship-wheel',
  lights: 'lightbulb-on-outline',
  sounds: 'bullhorn-outline',
  general: 'book-open-variant',
  buoyage: 'lighthouse',
  flags: 'flag-outline',
  distress: 'lifebuoy',
  navigation: 'compass-rose',
};
