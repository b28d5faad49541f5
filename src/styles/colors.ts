const lightColors = {
  page: '#FFFFFF',
  card: '#F3F6FA',
  /** A surface on top of a card, such as the selected segment. */
  raised: '#FFFFFF',
  border: '#DDE3EB',
  /** The unfilled part of a bar, ring or slider. */
  track: '#DDE3EB',
  scrim: '#0F172A',
  text: '#16202C',
  muted: '#5B6776',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  tint: '#E3F0FC',
  /** The one thing to touch or watch in a diagram. It does not carry text. */
  accent: '#FF5722',
  success: '#23702A',
  successTint: '#E8F5E9',
  warning: '#B43E00',
  warningTint: '#FFEDE0',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  neutralTint: '#E6EAF0',
  /** A banner that must be seen over a chart or a scope. */
  caution: '#FFC247',
  onCaution: '#16202C',
  /** The streak's flame and the winner's trophy, on a dark ground. */
  award: '#FFC247',
  /** The ground of the man-overboard button. */
  emergency: '#D32F2F',
  onEmergency: '#FFFFFF',
  header: '#1565C0',
  headerPanel: '#0D47A1',
  headerHighlight: '#5CE1F0',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#DCEBFB',
  /** A round control over a picture. */
  control: '#FFFFFF',
  /** A round control in an inner screen's header. */
  headerControl: '#E3F0FC',
  onControl: '#1565C0',
  /** The ground of instruments and readouts. */
  slate: '#0F172A',
  onSlate: '#E2E8F0',
  onSlateMuted: '#94A3B8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#0F172A',
  card: '#1B263B',
  raised: '#2B3A55',
  border: '#2B3A55',
  track: '#33435F',
  scrim: '#000000',
  text: '#F1F5F9',
  muted: '#9FB0C5',
  primary: '#64B5F6',
  onPrimary: '#0B1B33',
  tint: '#1E3A5F',
  accent: '#FF7043',
  success: '#81C784',
  successTint: '#173423',
  warning: '#FFAB70',
  warningTint: '#42230F',
  danger: '#FF8A80',
  dangerTint: '#431A1D',
  neutralTint: '#2B3A55',
  caution: '#FFC247',
  onCaution: '#16202C',
  award: '#FFC247',
  emergency: '#D32F2F',
  onEmergency: '#FFFFFF',
  header: '#13203A',
  headerPanel: '#0A1222',
  headerHighlight: '#5CE1F0',
  onHeader: '#F1F5F9',
  onHeaderMuted: '#C3D0E0',
  control: '#1B263B',
  headerControl: '#27436B',
  onControl: '#F1F5F9',
  slate: '#080E1C',
  onSlate: '#E2E8F0',
  onSlateMuted: '#94A3B8',
};

/** Red on black, to keep night vision on a darkened bridge. */
const nightColors: Colors = {
  page: '#000000',
  card: '#160504',
  raised: '#330B08',
  border: '#45100C',
  track: '#45100C',
  scrim: '#000000',
  text: '#FF5A4D',
  muted: '#E5483B',
  primary: '#FF5A4D',
  onPrimary: '#000000',
  tint: '#330B08',
  accent: '#FF7A6B',
  success: '#FF5A4D',
  successTint: '#240705',
  warning: '#FF7A5C',
  warningTint: '#330B08',
  danger: '#FF7A6B',
  dangerTint: '#330B08',
  neutralTint: '#240705',
  caution: '#45100C',
  onCaution: '#FF7A6B',
  award: '#FF5A4D',
  emergency: '#E5483B',
  onEmergency: '#000000',
  header: '#160504',
  headerPanel: '#000000',
  headerHighlight: '#FF5A4D',
  onHeader: '#FF5A4D',
  onHeaderMuted: '#E5483B',
  control: '#160504',
  headerControl: '#240705',
  onControl: '#FF5A4D',
  slate: '#0C0202',
  onSlate: '#FF5A4D',
  onSlateMuted: '#E5483B',
};

export const COLORS_BY_THEME = { light: lightColors, dark: darkColors, night: nightColors };

export type ThemeName = keyof typeof COLORS_BY_THEME;

/** The colours of the app icon and launch screen, the same in every theme. */
export const BRAND_COLORS = {
  navy: '#0B2545',
  red: '#F0413A',
  green: '#1FC16B',
  white: '#FFF6DC',
};

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'tint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'muted', background: 'neutralTint' },
};
