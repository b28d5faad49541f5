import { renderToStaticMarkup } from 'react-dom/server';
import { COLORS_BY_THEME, type ThemeName } from '../../src/styles/colors';
import { ThemeContext } from '../../src/styles/theme';
import { listDrawings, type Drawing } from './drawings';

const SVG_PATTERN = /<svg[^>]* viewBox="0 0 ([\d.]+) ([\d.]+)"[^>]*>(.*)<\/svg>/s;

function renderSvg({ key, element }: Drawing, themeName: ThemeName) {
  const theme = { name: themeName, colors: COLORS_BY_THEME[themeName], textScale: 1 };
  const markup = renderToStaticMarkup(<ThemeContext value={theme}>{element}</ThemeContext>);
  const match = SVG_PATTERN.exec(markup);
  if (!match) throw new Error(`Drawing "${key}" renders no Svg with a viewBox at the origin`);
  const [, width, height, content] = match;
  return {
    aspectRatio: Number(width) / Number(height),
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`,
  };
}

/** Returns each drawing as an SVG document for each theme. */
export function renderDrawings() {
  return listDrawings().map(drawing => {
    const { aspectRatio, svg } = renderSvg(drawing, 'light');
    const svgByTheme: Record<ThemeName, string> = {
      light: svg,
      dark: renderSvg(drawing, 'dark').svg,
      night: renderSvg(drawing, 'night').svg,
    };
    return { key: drawing.key, widthPx: drawing.widthPx, aspectRatio, svgByTheme };
  });
}
