import { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const SCRIM_OPACITY = 0.55;

/** Dims a daylight scene in the night theme, to keep night vision. */
export function NightThemeScrim(size: { width: number; height: number }) {
  const { name: themeName, colors } = useTheme();
  return (
    themeName === 'night' && <Rect {...size} fill={colors.scrim} fillOpacity={SCRIM_OPACITY} />
  );
}
