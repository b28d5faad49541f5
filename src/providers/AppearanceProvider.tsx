import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { LanguageScope } from '../components/common/LanguageScope';
import { IsMotionReducedContext } from '../components/common/useIsMotionReduced';
import type { Language } from '../domain/language';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { SetLanguageContext } from '../i18n/useLanguage';
import { updatePreferences } from '../store/preferences/preferencesSlice';
import { COLORS_BY_THEME } from '../styles/colors';
import { layout } from '../styles/layout';
import { ThemeContext, type Theme } from '../styles/theme';

function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Applies the language, theme, text size and Reduce Motion settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.preferences.language);
  const preference = useAppSelector(state => state.preferences.theme);
  const textScale = useAppSelector(state => state.preferences.textScale);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = preference === 'system' ? systemThemeName : preference;
  const isMotionReduced = useReduceMotionSetting();

  const theme: Theme = { name, colors: COLORS_BY_THEME[name], textScale };
  const setLanguage = (nextLanguage: Language) =>
    dispatch(updatePreferences({ language: nextLanguage }));

  return (
    <ThemeContext value={theme}>
      <IsMotionReducedContext value={isMotionReduced}>
        <SetLanguageContext value={setLanguage}>
          <LanguageScope language={language} style={layout.fill}>
            {children}
          </LanguageScope>
        </SetLanguageContext>
      </IsMotionReducedContext>
    </ThemeContext>
  );
}
