import { useTheme } from '../../styles/theme';
import { SCENE_COLORS } from '../../styles/vesselColors';

/** Returns a `Seascape`'s top and bottom colours. The night theme has none, and stays black. */
export function useSeascapeEdgeColors(timeOfDay: keyof typeof SCENE_COLORS) {
  const { zenith, nearSea } = SCENE_COLORS[timeOfDay];
  return useTheme().name === 'night' ? undefined : { top: zenith, bottom: nearSea };
}
