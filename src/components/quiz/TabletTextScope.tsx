import type { ReactNode } from 'react';
import { ThemeContext, useTheme } from '../../styles/theme';
import { useWindowClass } from '../frame/pane';

export const TABLET_TEXT_SCALE = 1.3;

export function useIsTablet(): boolean {
  const { isWide, isShort } = useWindowClass();
  return isWide && !isShort;
}

/** On a tablet, enlarges the text of a short exercise, which would leave most of the page empty. */
export function TabletTextScope({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const isEnlarged = useIsTablet() && theme.textScale < TABLET_TEXT_SCALE;
  return (
    <ThemeContext value={isEnlarged ? { ...theme, textScale: TABLET_TEXT_SCALE } : theme}>
      {children}
    </ThemeContext>
  );
}
