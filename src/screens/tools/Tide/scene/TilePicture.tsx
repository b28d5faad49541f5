import { memo } from 'react';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import { useTheme } from '../../../../styles/theme';
import type { SceneTile } from './tile';
import { buildSkyShapes, buildWaterShapes } from './tileShapes';

/** A tile's water under its sky. */
export const TilePicture = memo(function TilePicture(tile: SceneTile) {
  const { name } = useTheme();
  return <ShapeCanvas shapes={[...buildSkyShapes(tile, name), ...buildWaterShapes(tile, name)]} />;
});
