import { useMemo, type ReactNode } from 'react';
import { G } from 'react-native-svg';
import type { Shape } from '../../domain/problems/shapes';
import { Diagram } from '../diagrams/Diagram';
import type { Point } from '../diagrams/polarGeometry';
import { ShapeGroup } from './ShapeGroup';
import { useShapeLabels, type ShapeLabelOptions } from './useShapeLabels';

export interface ConstructionProgress {
  /** The layers that are drawn after the first, which is always shown. */
  drawnCount: number;
  /** The index of the emphasised layer, counted like `drawnCount` from the second. */
  highlightedIndex?: number;
}

interface ConstructionViewProps extends ConstructionProgress, ShapeLabelOptions {
  /** The given shapes, then those of each step. Labels keep clear of layers yet to be drawn. */
  layers: readonly (readonly Shape[])[];
  backgroundColor: string;
  description: string;
  /** Returns SVG elements. `isFree` tells whether a square is clear of every line and label. */
  renderBackdrop(isFree: (center: Point, side: number) => boolean): ReactNode;
}

/** Fills `area` with a construction whose layers draw themselves as they are added. */
export function ConstructionView({
  area,
  projection,
  layers,
  drawnCount,
  highlightedIndex,
  colors,
  backgroundColor,
  description,
  formatPhrase,
  renderBackdrop,
}: ConstructionViewProps) {
  const allShapes = useMemo(() => layers.flat(), [layers]);
  const { listLabels, isFree } = useShapeLabels(allShapes, {
    area,
    projection,
    colors,
    formatPhrase,
  });
  const drawnLayers = layers.slice(0, drawnCount + 1);
  const drawnShapes = drawnLayers.flat();
  return (
    <Diagram
      width={area.width}
      height={area.height}
      displayWidth={area.width}
      description={description}
      isTextSizeFixed
      style={{ backgroundColor }}
      labels={listLabels(drawnShapes)}
    >
      {renderBackdrop(isFree)}
      {drawnLayers.map((shapes, index) => (
        <G key={index} testID="construction-layer">
          <ShapeGroup
            shapes={shapes.filter(shape => shape.type !== 'mark')}
            projection={projection}
            colors={colors}
            isAnimated={index > 0}
            isHighlighted={index - 1 === highlightedIndex}
          />
        </G>
      ))}
      {/* No later line is drawn over a symbol. */}
      <ShapeGroup
        shapes={drawnShapes.filter(shape => shape.type === 'mark')}
        projection={projection}
        colors={colors}
      />
    </Diagram>
  );
}
