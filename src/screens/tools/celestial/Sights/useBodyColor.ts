import { getItemAt } from '../../../../domain/arrays';
import { getBodyId, type CelestialBody } from '../../../../domain/celestial/body';
import { SIGHT_COLORS } from '../../../../styles/sightColors';
import { useTheme } from '../../../../styles/theme';

/** A body's colour follows from its index in `coloredBodyIds`. Any other body is grey. */
export function useBodyColor(coloredBodyIds: readonly string[]): (body: CelestialBody) => string {
  const { name, colors } = useTheme();
  const palette = SIGHT_COLORS[name];
  return body => {
    const index = coloredBodyIds.indexOf(getBodyId(body));
    return index < 0 ? colors.muted : getItemAt(palette, index % palette.length);
  };
}
