import { useMemo, type ReactNode } from 'react';
import { COLORS_BY_THEME } from '../../styles/colors';
import { ThemeContext, useTheme } from '../../styles/theme';

/** `inherit` keeps the palette of the parent, which by default is the user's theme. */
export type Palette = 'dark' | 'light' | 'inherit';

interface PaletteScopeProps {
  palette: Palette;
  children: ReactNode;
}

/** Renders its children in `palette` whatever the theme, except that the night theme stays red. */
export function PaletteScope({ palette, children }: PaletteScopeProps) {
  const { name: parentName, textScale } = useTheme();
  const name = palette === 'inherit' || parentName === 'night' ? parentName : palette;
  const theme = useMemo(
    () => ({ name, colors: COLORS_BY_THEME[name], textScale }),
    [name, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
