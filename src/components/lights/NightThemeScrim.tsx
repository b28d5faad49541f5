import { Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { NIGHT_SCRIM_OPACITY } from '../../styles/vesselColors';

/** Dims a daylight scene in the night theme, to keep night vision. */
export function NightThemeScrim(size: { width: number; height: number }) {
  const { name: themeName, colors } = useTheme();
  return (
    themeName === 'night' && (
      <Rect {...size} fill={colors.scrim} fillOpacity={NIGHT_SCRIM_OPACITY} />
    )
  );
}
