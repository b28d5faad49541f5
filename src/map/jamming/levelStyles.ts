import type { JammingLevel } from '../../domain/jamming/jammingCells';

interface LevelStyle {
  fillOpacity: number;
  /** The size of the solid core as a fraction of the cell, which shows the level without colour. */
  coreScale: number;
}

export const LEVEL_STYLES: Record<JammingLevel, LevelStyle> = {
  unobserved: { fillOpacity: 0, coreScale: 0 },
  low: { fillOpacity: 0.16, coreScale: 0.14 },
  medium: { fillOpacity: 0.34, coreScale: 0.38 },
  high: { fillOpacity: 0.4, coreScale: 0.66 },
};
