import { useMemo } from 'react';
import type { ProjectedCell } from '../../domain/jamming/jammingCells';
import { JAMMING_COLORS } from '../../styles/jammingColors';
import { useTheme } from '../../styles/theme';
import { useMapContext } from '../MapContext';
import { drawPathScene } from '../pathScene';
import { useMapLayer } from '../useMapLayer';
import { createJammingScene } from './jammingScene';

export function JammingLayer({ cells }: { cells: readonly ProjectedCell[] }) {
  const { skia, coarseViewport } = useMapContext();
  const colors = JAMMING_COLORS[useTheme().name];
  const scene = useMemo(
    () => createJammingScene(skia, cells, coarseViewport, colors),
    [cells, coarseViewport, colors, skia],
  );
  useMapLayer('jamming', scene, drawPathScene);
  return null;
}
