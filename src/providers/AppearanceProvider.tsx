import { useCallback, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageScope } from '../components/common/LanguageScope';
import type { Language } from '../domain/language';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { SetLanguageContext } from '../i18n/useLanguage';
import { updatePreferences } from '../store/preferences/preferencesSlice';
import { COLORS_BY_THEME } from '../styles/colors';
import { layout } from '../styles/layout';
import { ThemeContext, type Theme } from '../styles/theme';

/** Applies the language, theme and text size settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.preferences.language);
  const preference = useAppSelector(state => state.preferences.theme);
  const textScale = useAppSelector(state => state.preferences.textScale);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = preference === 'system' ? systemThemeName : preference;

  const theme = useMemo(
    (): Theme => ({ name, colors: COLORS_BY_THEME[name], textScale }),
    [name, textScale],
  );
  const setLanguage = useCallback(
    (nextLanguage: Language) => dispatch(updatePreferences({ language: nextLanguage })),
    [dispatch],
  );

  return (
    <ThemeContext value={theme}>
      <SetLanguageContext value={setLanguage}>
        <LanguageScope language={language} style={layout.fill}>
          {children}
        </LanguageScope>
      </SetLanguageContext>
    </ThemeContext>
  );
}
