import type { Size } from '../../domain/map/viewport';
import { useTheme } from '../../styles/theme';
import { VectorShapes } from '../diagrams/VectorShapes';
import { listNightScrimShapes } from './listNightScrimShapes';

export function NightThemeScrim(size: Size) {
  return <VectorShapes shapes={listNightScrimShapes(size, useTheme())} />;
}
