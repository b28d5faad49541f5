import type { Size } from '../../domain/map/viewport';
import type { Theme } from '../../styles/theme';
import { buildRectPath, type PathShape } from '../diagrams/vectorShape';

const SCRIM_OPACITY = 0.55;

/** Returns what dims a daylight scene in the night theme, to keep night vision. */
export function listNightScrimShapes(
  { width, height }: Size,
  { name, colors }: Theme,
): PathShape[] {
  if (name !== 'night') return [];
  const d = buildRectPath({ x: 0, y: 0, width, height });
  return [{ d, fill: colors.scrim, fillOpacity: SCRIM_OPACITY }];
}
