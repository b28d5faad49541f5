import type { Language } from '../domain/language';
import type { Route } from '../domain/passages/passage';
import { getTranslator } from './getTranslator';

/** Returns the passage's name, or else its two ends. */
export function formatPassageTitle({ name, waypoints }: Route, language: Language): string {
  const t = getTranslator(language).getFixedT(null, 'passages');
  const from = waypoints[0]?.name;
  const to = waypoints.length > 1 && waypoints.at(-1)?.name;
  return name.trim() || (from && to ? t('fromTo', { from, to }) : t('untitled'));
}
