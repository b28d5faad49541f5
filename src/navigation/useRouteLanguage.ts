import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useState } from 'react';
import type { Language } from '../domain/language';
import { useLanguage } from '../i18n/useLanguage';

/** The app's language at the stack's latest back swipe, which shows a route before it has focus. */
export const SwipeLanguageContext = createContext<Language | null>(null);

/** Returns the app's language. A hidden route keeps its previous one, and so does not render. */
export function useRouteLanguage(): Language {
  const { language } = useLanguage();
  const [routeLanguage, setRouteLanguage] = useState(language);
  const swipeLanguage = use(SwipeLanguageContext);
  const canBeVisible = useIsFocused() || swipeLanguage === language;
  if (canBeVisible && routeLanguage !== language) setRouteLanguage(language);
  return routeLanguage;
}
