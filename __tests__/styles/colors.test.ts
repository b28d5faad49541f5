import { COLORS_BY_THEME, TONE_COLORS } from '../../src/styles/colors';

const TEXT_PAIRS = [
  ...['text', 'muted', 'primary', 'success', 'warning', 'danger'].flatMap(foreground => [
    [foreground, 'page'],
    [foreground, 'card'],
  ]),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['primary', 'raised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onCaution', 'caution'],
  ['onEmergency', 'emergency'],
  ['onHeaderMuted', 'header'],
  ['onHeaderMuted', 'headerPanel'],
  ['onSlateMuted', 'slate'],
  ['onControl', 'control'],
  ['onControl', 'headerControl'],
];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(COLORS_BY_THEME))('text meets 4.5:1 in the %s theme', (_name, colors) => {
  expect(
    TEXT_PAIRS.filter(
      ([foreground, background]) => computeContrast(colors[foreground], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
